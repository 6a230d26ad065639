import type { ReactElement } from 'react';

import { useNow } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { weeklyCountSeries, weeklyTallySeries } from '@/src/domain/reports/series';
import { formatGroup } from '@/src/domain/reports/details';
import {
    figuresOf,
    formatCoverage,
    formatHelp,
    formatPointsSum,
    formatShare,
    talkFacts,
} from '@/src/domain/reports/wording';
import { readRangeReport } from '@/src/services/reports/read';
import type { DateRange } from '@/src/types/time';

import Card from '../layout/Card';
import Columns from '../layout/Columns';
import EmptyState from '../layout/EmptyState';
import Stack from '../layout/Stack';
import ChartCard from './ChartCard';
import FactRow from './FactRow';
import Figures from './Figures';
import GoalCard from './GoalCard';
import Loading from './Loading';
import MoodsCard from './MoodsCard';
import PatternsCard from './PatternsCard';
import TopCards from './TopCards';

type Props = { studentId: string; range: DateRange };

export default function RangeResults({ studentId, range }: Props): ReactElement {
    const now = useNow();
    const report = useQuery((db) => readRangeReport(db, studentId, range, now));
    if (!report) return <Loading />;
    const { weeks, activities } = report;
    if (weeks.length === 0) {
        return (
            <EmptyState
                title="Nothing on these dates"
                message="Choose dates between the day that this student was added and today."
            />
        );
    }

    const groupings = [
        { title: 'By weekday', groups: report.byWeekday },
        { title: 'By rotation day', groups: report.byRotationDay },
        { title: 'Changed and usual days', groups: report.byChange },
    ].filter(({ groups }) => groups.length > 0);
    return (
        <>
            <Figures figures={figuresOf(report)} />
            <ChartCard
                series={weeklyTallySeries('Tasks done each week', weeks, (week) => week.tally)}
                facts={[formatCoverage(report), formatHelp(report)]}
            />
            <PatternsCard patterns={report.patterns} />
            <GoalCard key={studentId} report={report} />
            {groupings.length > 0 && (
                <Columns>
                    <Card title="By activity">
                        {activities.map(({ activityId, title, imageUri, tally }) => (
                            <FactRow
                                key={activityId}
                                title={title}
                                imageUri={imageUri}
                                value={formatShare(tally)}
                            />
                        ))}
                    </Card>
                    <Stack>
                        {groupings.map(({ title, groups }) => (
                            <Card key={title} title={title}>
                                {groups.map((group) => (
                                    <FactRow
                                        key={group.label}
                                        title={group.label}
                                        value={formatGroup(group)}
                                    />
                                ))}
                            </Card>
                        ))}
                    </Stack>
                </Columns>
            )}
            <ChartCard
                series={weeklyCountSeries('Messages each week', weeks, (week) => week.talk.messages)}
                facts={talkFacts(report)}
            />
            <ChartCard
                series={weeklyCountSeries('Points earned each week', weeks, (week) => week.points.earned)}
                facts={[formatPointsSum(report.points)]}
            />
            <Columns>
                <TopCards cards={report.talk.cards} />
                <MoodsCard moods={report.moods} />
            </Columns>
        </>
    );
}
