import { useState, type ReactElement } from 'react';

import type { Activity } from '@/src/types/plan';

import TextField from '../controls/TextField';
import Stack from '../layout/Stack';
import ActivityPills from './ActivityPills';

type Props = { onPick: (activity: Activity) => void };

/** Searches the activity library. */
export default function ActivityField({ onPick }: Props): ReactElement {
    const [text, setText] = useState('');
    return (
        <Stack gap="sm">
            <TextField label="Search activities" value={text} onChange={setText} />
            <ActivityPills text={text} onPick={onPick} />
        </Stack>
    );
}
