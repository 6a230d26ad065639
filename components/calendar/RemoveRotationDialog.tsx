import { useState, type ReactElement } from 'react';

import AppText from '@/components/controls/AppText';
import Button from '@/components/controls/Button';
import Dialog from '@/components/layout/Dialog';
import { useNow } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { removeRotation } from '@/src/services/calendar/edit';
import { readPreview } from '@/src/services/calendar/preview';
import { draftRemoval } from '@/src/services/calendar/rotations';
import { perform } from '@/src/state/notice';
import type { Rotation } from '@/src/types/calendar';

import EditPreview from './EditPreview';

type Props = { rotation: Rotation; title: string; onClose: () => void };

export default function RemoveRotationDialog({ rotation, title, onClose }: Props): ReactElement {
    const now = useNow();
    const [switchToday, setSwitchToday] = useState(true);
    const { id, studentId, startDate } = rotation;
    const preview = useQuery((db) =>
        readPreview(db, { now, studentId, from: startDate }, (draft) => draftRemoval(draft, id, switchToday)),
    );

    async function save(): Promise<void> {
        if (await perform(removeRotation(id, switchToday), 'Rotation removed')) onClose();
    }

    return (
        <Dialog
            title={title}
            onClose={onClose}
            footer={<Button title="Save" disabled={!preview?.result} onPress={save} />}
        >
            <AppText color="quietInk">
                Days that have passed stay as they were, and every schedule is kept.
            </AppText>
            <EditPreview preview={preview} switchToday={switchToday} onSwitchToday={setSwitchToday} />
        </Dialog>
    );
}
