import { useState, type ReactElement } from 'react';

import AppText from '@/components/controls/AppText';
import Button from '@/components/controls/Button';
import TextField from '@/components/controls/TextField';
import Card from '@/components/layout/Card';
import Dialog from '@/components/layout/Dialog';
import Row from '@/components/layout/Row';
import { nameKey } from '@/src/domain/text/words';
import { perform } from '@/src/state/notice';
import { startOver } from '@/src/state/start-over';

const WORD = 'DELETE';

export default function DeleteAllCard(): ReactElement {
    const [asking, setAsking] = useState(false);
    const [typed, setTyped] = useState('');
    const close = (): void => {
        setAsking(false);
        setTyped('');
    };
    const footer = (
        <>
            <Button
                title="Delete everything"
                kind="danger"
                disabled={nameKey(typed) !== nameKey(WORD)}
                onPress={() => void perform(startOver)}
            />
            <Button title="Cancel" kind="secondary" onPress={close} />
        </>
    );
    return (
        <Card title="Start over">
            <AppText color="quietInk">
                Removes every student, schedule, record and photo from this device, and the PIN.
            </AppText>
            <Row>
                <Button title="Delete all data" kind="danger" icon="trash" onPress={() => setAsking(true)} />
            </Row>
            {asking && (
                <Dialog title="Delete all data?" footer={footer} onClose={close}>
                    <AppText>
                        This cannot be undone. Export a backup first if you may need the records.
                    </AppText>
                    <TextField
                        label={`Type ${WORD} to confirm`}
                        value={typed}
                        onChange={setTyped}
                        autoCapitalize="characters"
                        autoCorrect={false}
                    />
                </Dialog>
            )}
        </Card>
    );
}
