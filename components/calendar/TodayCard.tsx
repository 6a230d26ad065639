import { useState, type ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Row from '@/components/layout/Row';
import SummaryCard from '@/components/layout/SummaryCard';
import { useQuery } from '@/hooks/useQuery';
import { isClosure } from '@/src/domain/calendar/describe';
import { describeDay } from '@/src/domain/calendar/names';
import { formatLongDate, formatShortDate } from '@/src/domain/time/format';
import { readHasRotation, readOwner, type RotationOverview } from '@/src/services/calendar/overview';

import DateDialog from './DateDialog';
import NoSchoolDialog from './NoSchoolDialog';
import SetDayDialog from './SetDayDialog';

type Props = Pick<RotationOverview, 'today' | 'next'> & { studentId?: string };

export default function TodayCard({ today, next, studentId }: Props): ReactElement {
    const [open, setOpen] = useState<'skip' | 'reopen' | 'set'>();
    const { date } = today;
    const owner = useQuery((db) => readOwner(db, studentId, date));
    const hasRotation = useQuery((db) => readHasRotation(db, studentId, date));
    const dialog = { studentId: owner, onClose: () => setOpen(undefined) };
    const nextDay =
        next && `Next school day: ${[formatShortDate(next.date), next.label].filter(Boolean).join(' · ')}`;
    return (
        <SummaryCard
            label={formatLongDate(date)}
            title={today.inSession && !hasRotation ? 'No rotation yet' : `Today: ${describeDay(today)}`}
            detail={nextDay ?? 'The school year has ended. Start the next one with a new rotation.'}
        >
            {owner === studentId && (
                <Row wrap>
                    {today.inSession && (
                        <Button kind="accent" title="Skip today" onPress={() => setOpen('skip')} />
                    )}
                    {isClosure(today) && (
                        <Button kind="accent" title="Reopen today" onPress={() => setOpen('reopen')} />
                    )}
                    {hasRotation && (
                        <Button kind="secondary" title="Set today to Day X" onPress={() => setOpen('set')} />
                    )}
                </Row>
            )}
            {open === 'skip' && <NoSchoolDialog {...dialog} date={date} />}
            {open === 'set' && <SetDayDialog {...dialog} date={date} />}
            {open === 'reopen' && (
                <DateDialog {...dialog} range={{ from: date, to: date }} choices={['usual']} />
            )}
        </SummaryCard>
    );
}
