import type { ReactElement } from 'react';

import { useToday } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { listed } from '@/src/domain/text/words';
import { formatMonthDay } from '@/src/domain/time/format';
import { readChangedDates } from '@/src/services/plan/builder';
import type { Reach } from '@/src/types/plan';

import Toggle from '../controls/Toggle';

type Props = { studentIds: readonly string[]; reach: Reach; onChange: (changes: Reach) => void };

/** Asks whether dates with marks or changes of their own get an edit too. With no such date, it shows nothing. */
export default function ChangedDaysToggle({ studentIds, reach, onChange }: Props): ReactElement | null {
    const today = useToday();
    const dates = useQuery((db) => readChangedDates(db, studentIds, reach, today));
    if (!dates?.length) return null;
    return (
        <Toggle
            label={`Also change ${listed(dates.map((date) => (date === today ? 'today' : formatMonthDay(date))))}`}
            hint="Already started or changed. Finished tasks stay either way."
            value={!reach.keepChangedDays}
            onChange={(value) => onChange({ keepChangedDays: !value })}
        />
    );
}
