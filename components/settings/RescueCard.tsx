import { useEffect, useState, type ReactElement } from 'react';

import Button from '@/components/controls/Button';
import TextField from '@/components/controls/TextField';
import Card from '@/components/layout/Card';
import { messageOf } from '@/src/domain/text/words';
import { findRescue, type Rescue } from '@/src/services/backup/rescue';
import { tryPin } from '@/src/services/gate/pin';

import BackupCard from './BackupCard';

type Props = { onRestored: () => void };

/** Export and import for when damage keeps the app from starting. Otherwise it shows nothing. */
export default function RescueCard({ onRestored }: Props): ReactElement | null {
    const [rescue, setRescue] = useState<Rescue>('none');
    const [pin, setPin] = useState('');
    const [refusal, setRefusal] = useState<string>();
    useEffect(() => void findRescue().then(setRescue), []);

    async function unlock(): Promise<void> {
        const refused = await tryPin(pin).catch(messageOf);
        setPin('');
        setRefusal(refused);
        if (!refused) setRescue('open');
    }

    if (rescue === 'none') return null;
    if (rescue === 'open') return <BackupCard onImported={onRestored} />;
    return (
        <Card title="Recover the records">
            <TextField
                label="Caregiver PIN"
                value={pin}
                onChange={setPin}
                error={refusal}
                inputMode="numeric"
                secureTextEntry
            />
            <Button title="Open backup" onPress={() => void unlock()} />
        </Card>
    );
}
