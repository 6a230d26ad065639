import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import StaffScreen from '@/components/layout/StaffScreen';
import SummaryCard from '@/components/layout/SummaryCard';
import Loading from '@/components/reports/Loading';
import SettleCard from '@/components/reports/SettleCard';
import Timeline from '@/components/reports/Timeline';
import { useNav, useRouteParams } from '@/hooks/useNav';
import { useNow } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { useStudents } from '@/hooks/useStudents';
import { dayHeadline, dayTotals, settlementOf } from '@/src/domain/reports/details';
import { formatLongDate } from '@/src/domain/time/format';
import { readPeriod } from '@/src/services/reports/read';

export default function ReportDay(): ReactElement {
    const { studentId, date } = useRouteParams<'ReportDay'>();
    const nav = useNav();
    const now = useNow();
    const student = useStudents().find(({ id }) => id === studentId);
    const day = useQuery((db) => readPeriod(db, studentId, { from: date, to: date }, now))?.days[0];
    const settlement = day && settlementOf(day);

    return (
        <StaffScreen label={student?.name} title={formatLongDate(date)}>
            {!day && <Loading />}
            {day && (
                <SummaryCard
                    label={day.school.label ?? undefined}
                    title={dayHeadline(day)}
                    detail={dayTotals(day)}
                    action={
                        day.status !== 'notEnrolled' && (
                            <Button
                                kind="accent"
                                title="Correct this day"
                                onPress={() => nav.navigate('StudentDay', { studentId, date })}
                            />
                        )
                    }
                />
            )}
            {!!settlement && <SettleCard studentId={studentId} date={date} title={settlement} />}
            {day && <Timeline day={day} />}
        </StaffScreen>
    );
}
