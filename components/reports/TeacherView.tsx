import type { ReactElement } from 'react';

import { useNav } from '@/hooks/useNav';
import { useNow } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { completionSeries, messageSeries, pointsSeries } from '@/src/domain/reports/series';
import { pointsFacts } from '@/src/domain/reports/details';
import { changeLines, formatCoverage, headlinesOf, talkFacts } from '@/src/domain/reports/wording';
import { readWeekReport } from '@/src/services/reports/read';
import type { LocalDate } from '@/src/types/time';

import AppText from '../controls/AppText';
import Columns from '../layout/Columns';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import ActivityGrid from './ActivityGrid';
import ChartCard from './ChartCard';
import Figures from './Figures';
import GapButtons from './GapButtons';
import Loading from './Loading';
import MoodsCard from './MoodsCard';
import PatternsCard from './PatternsCard';
import StaffNote from './StaffNote';
import TopCards from './TopCards';

type Props = { studentId: string; monday: LocalDate };

export default function TeacherView({ studentId, monday }: Props): ReactElement {
    const nav = useNav();
    const now = useNow();
    const report = useQuery((db) => readWeekReport(db, studentId, monday, now));
    if (!report) return <Loading />;

    const days = report.shownDays;
    const openDay = (date: LocalDate): void => nav.navigate('ReportDay', { studentId, date });
    return (
        <>
            <Figures figures={headlinesOf(report)} />
            <Columns>
                <Stack>
                    <ChartCard
                        series={completionSeries(days)}
                        plotHeight={140}
                        onPressBar={openDay}
                        facts={[formatCoverage(report), ...changeLines(days)]}
                    >
                        {report.coverage.unsettled > 0 && (
                            <Row wrap>
                                <GapButtons student={report.student} days={days} />
                            </Row>
                        )}
                        <AppText variant="smallStrong" color="labelInk">
                            Tap a day to see or correct it.
                        </AppText>
                    </ChartCard>
                    <PatternsCard patterns={report.patterns} />
                </Stack>
                <ActivityGrid report={report} />
            </Columns>
            <Columns>
                <Stack>
                    <ChartCard series={messageSeries(days)} facts={talkFacts(report)} />
                    <TopCards cards={report.talk.cards} />
                </Stack>
                <Stack>
                    <MoodsCard moods={report.moods} days={days} />
                    <ChartCard
                        series={pointsSeries(days)}
                        plotHeight={80}
                        facts={pointsFacts(report.points)}
                    />
                </Stack>
            </Columns>
            <StaffNote studentId={studentId} monday={monday} saved={report.staffNote} />
        </>
    );
}
