import { useState, type ReactElement } from 'react';

import DateField from '@/components/controls/DateField';
import TimeField from '@/components/controls/TimeField';
import Toggle from '@/components/controls/Toggle';
import { useQuery } from '@/hooks/useQuery';
import type { ChangeForm } from '@/src/domain/day/wish';
import { counted } from '@/src/domain/text/words';
import { readSchoolDatesFrom } from '@/src/services/day/choices';
import type { LocalDate } from '@/src/types/time';

import UsualOrOther from './UsualOrOther';

type Props = { date: LocalDate; form: ChangeForm; set: (changes: ChangeForm) => void };

export default function AbsenceFields({ date, form, set }: Props): ReactElement {
    const dates = useQuery((db) => readSchoolDatesFrom(db, date)) ?? [date];
    const lengths = dates.map((value, index) => ({ value, title: counted(index + 1, 'day') }));
    const [partly, setPartly] = useState(!!(form.fromTime ?? form.toTime));
    const lastDay = { value: form.lastDay ?? date, onChange: (value: LocalDate) => set({ lastDay: value }) };
    return (
        <>
            <UsualOrOther label="School days away" options={lengths} {...lastDay}>
                <DateField label="Last day away" {...lastDay} />
            </UsualOrOther>
            <Toggle
                label="Part of a day"
                value={partly}
                onChange={(on) => {
                    setPartly(on);
                    set({ fromTime: undefined, toTime: undefined });
                }}
            />
            {partly && (
                <>
                    <TimeField
                        label="Leaves at"
                        hint="Leave this empty for a late arrival."
                        value={form.fromTime}
                        onChange={(fromTime) => set({ fromTime })}
                        onClear={() => set({ fromTime: undefined })}
                    />
                    <TimeField
                        label="Back at"
                        value={form.toTime}
                        onChange={(toTime) => set({ toTime })}
                        onClear={() => set({ toTime: undefined })}
                    />
                </>
            )}
        </>
    );
}
