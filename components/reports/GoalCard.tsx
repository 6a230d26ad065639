import { useState, type ReactElement } from 'react';

import { goalProgress, type Goal } from '@/src/domain/reports/goal';
import { nameKey } from '@/src/domain/text/words';
import type { RangeReport } from '@/src/types/reports';

import AppText from '../controls/AppText';
import PillGroup from '../controls/PillGroup';
import Stepper from '../controls/Stepper';
import TextField from '../controls/TextField';
import Card from '../layout/Card';
import BarChart from './BarChart';

type Props = { report: RangeReport };

const KINDS = [
    { value: 'activity', title: 'An activity' },
    { value: 'card', title: 'A card' },
] as const;

const TARGETS = {
    activity: { label: 'Target, % done', min: 5, max: 100, step: 5, usual: 80 },
    card: { label: 'Target, uses a week', min: 1, max: 200, step: 1, usual: 5 },
};

const OFFERED_AT_MOST = 12;

export default function GoalCard({ report }: Props): ReactElement {
    const [goal, setGoal] = useState<Goal>({ kind: 'activity', id: '', target: TARGETS.activity.usual });
    const [search, setSearch] = useState('');
    const choices =
        goal.kind === 'activity'
            ? report.activities.flatMap((row) =>
                  row.tally.expected ? { value: row.activityId, title: row.title } : [],
              )
            : report.talk.cards.map((card) => ({ value: card.cardId, title: card.label }));
    const offered = choices
        .filter(({ title }) => nameKey(title).includes(nameKey(search)))
        .slice(0, OFFERED_AT_MOST);
    const progress = goalProgress(report, goal);
    const { label, min, max, step } = TARGETS[goal.kind];

    function follow(kind: Goal['kind']): void {
        setGoal({ kind, id: '', target: TARGETS[kind].usual });
        setSearch('');
    }

    return (
        <Card title="Progress toward a target">
            <PillGroup label="Follow" hideLabel options={KINDS} value={goal.kind} onChange={follow} />
            {(choices.length > OFFERED_AT_MOST || !!search) && (
                <TextField label="Find by name" value={search} onChange={setSearch} />
            )}
            <PillGroup
                label="Which one"
                options={offered}
                value={goal.id}
                onChange={(id) => setGoal({ ...goal, id })}
                hint={offered.length ? undefined : 'Nothing like that was recorded on these dates.'}
            />
            {progress && (
                <>
                    <Stepper
                        {...{ label, min, max, step }}
                        value={goal.target}
                        onChange={(target) => setGoal({ ...goal, target })}
                    />
                    <BarChart series={progress.series} />
                    <AppText variant="label">For a progress note</AppText>
                    <AppText selectable>{progress.sentence}</AppText>
                    <AppText variant="small" color="quietInk">
                        The dashed line is the target. Select the sentence to copy it.
                    </AppText>
                </>
            )}
        </Card>
    );
}
