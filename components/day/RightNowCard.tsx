import { useState, type ReactElement } from 'react';

import Pill from '@/components/controls/Pill';
import Card from '@/components/layout/Card';
import Stack from '@/components/layout/Stack';
import type { Standing } from '@/src/services/day/classroom';
import type { DayTask } from '@/src/types/day';

import GroupDoneDialog from './GroupDoneDialog';
import StandingRow from './StandingRow';

type Props = {
    standings: readonly Standing[];
    live: boolean;
    onDone: (standing: Standing, task: DayTask) => void;
};

export default function RightNowCard({ standings, live, onDone }: Props): ReactElement {
    const [grouping, setGrouping] = useState(false);
    const working = live ? standings.filter(({ here, current }) => here && current) : [];
    return (
        <Card
            label={live ? 'Right now' : 'The class'}
            action={working.length > 1 && <Pill title="Group Done" onPress={() => setGrouping(true)} />}
        >
            <Stack gap="sm">
                {standings.map((standing) => (
                    <StandingRow key={standing.student.id} standing={standing} live={live} onDone={onDone} />
                ))}
            </Stack>
            {grouping && <GroupDoneDialog standings={working} onClose={() => setGrouping(false)} />}
        </Card>
    );
}
