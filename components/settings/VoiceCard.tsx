import { useEffect, useState, type ReactElement } from 'react';

import { speaker } from '@/src/services/speech/current';
import { perform } from '@/src/state/notice';
import { setPreferences, usePreferences } from '@/src/state/preferences';
import { say } from '@/src/state/speech';
import type { Voice } from '@/src/types/device';

import AppText from '../controls/AppText';
import Button from '../controls/Button';
import PillGroup from '../controls/PillGroup';
import Card from '../layout/Card';
import Row from '../layout/Row';

const firstFew = 6;

export default function VoiceCard(): ReactElement {
    const voiceId = usePreferences((preferences) => preferences.voiceId);
    const [voices, setVoices] = useState<Voice[]>();
    const [showAll, setShowAll] = useState(false);
    useEffect(() => void speaker().voices().then(setVoices), []);

    function test(): void {
        say('I want snack', 1, ['symbol:i', 'symbol:want', 'symbol:snack']);
        void speaker().voices().then(setVoices);
    }

    async function choose(id: string | undefined): Promise<void> {
        if (await perform(setPreferences({ voiceId: id }))) test();
    }

    const all = voices ?? [];
    const shown = all.filter(({ id }, index) => showAll || index < firstFew || id === voiceId);
    const removed = !!voices && !!voiceId && !all.some(({ id }) => id === voiceId);
    return (
        <Card title="Voice">
            <AppText color="quietInk">
                {voices?.length === 0
                    ? 'This device has no offline voice, so words are shown large instead. Add a voice in the device’s speech settings, then test again.'
                    : 'Only voices on this device are offered, so a student’s words never leave it. Each student has their own speech rate.'}
            </AppText>
            {(all.length > 0 || removed) && (
                <PillGroup<string | undefined>
                    label="Speak with"
                    value={voiceId}
                    onChange={(id) => void choose(id)}
                    error={
                        removed ? 'The chosen voice is no longer on this device. Choose another.' : undefined
                    }
                    options={[
                        { value: undefined, title: 'Standard voice' },
                        ...shown.map(({ id, name, language }) => ({
                            value: id,
                            title: `${name} (${language})`,
                        })),
                    ]}
                />
            )}
            <Row wrap>
                <Button kind="secondary" icon="volume-high" title="Test voice" onPress={test} />
                {shown.length < all.length && (
                    <Button
                        kind="secondary"
                        title={`Show all ${all.length} voices`}
                        onPress={() => setShowAll(true)}
                    />
                )}
            </Row>
        </Card>
    );
}
