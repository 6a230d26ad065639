import { useState, type ReactElement } from 'react';

import Button from '@/components/controls/Button';
import DateField from '@/components/controls/DateField';
import Field from '@/components/controls/Field';
import Pill from '@/components/controls/Pill';
import PillGroup from '@/components/controls/PillGroup';
import TextField from '@/components/controls/TextField';
import Grid from '@/components/layout/Grid';
import Row from '@/components/layout/Row';
import Stack from '@/components/layout/Stack';
import type { Form } from '@/hooks/useForm';
import { SHORT_WEEKDAYS } from '@/src/domain/calendar/describe';
import { dayName } from '@/src/domain/calendar/names';
import { MOST_DAYS } from '@/src/domain/calendar/rotation';
import { DAY_NAME_LENGTH } from '@/src/domain/calendar/schema';
import { WEEKDAY_NAMES } from '@/src/domain/time/format';
import type { RotationValues } from '@/src/services/calendar/form';

import Caution from './Caution';

type Props = { form: Form<RotationValues> };

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);

export default function RotationFields({ form }: Props): ReactElement {
    const [naming, setNaming] = useState(false);
    const { dayCount, startDayNumber, schoolWeekdays, dayNames } = form.values;
    const days = upTo(dayCount);
    const toggleWeekday = (weekday: number): void =>
        form.set({
            schoolWeekdays: upTo(7).filter((day) => schoolWeekdays.includes(day) !== (day === weekday)),
        });
    const rename = (dayNumber: number, name: string): void =>
        form.set({ dayNames: days.map((day) => (day === dayNumber ? name : (dayNames[day - 1] ?? ''))) });
    return (
        <Stack>
            <PillGroup
                {...form.field('dayCount')}
                label="Number of days"
                options={upTo(MOST_DAYS).map((value) => ({ value, title: String(value) }))}
                onChange={(count) =>
                    form.set({ dayCount: count, startDayNumber: startDayNumber > count ? 1 : startDayNumber })
                }
            />
            <DateField {...form.field('startDate')} label="Start date" />
            <PillGroup
                {...form.field('startDayNumber')}
                label="The first school day is"
                options={days.map((value) => ({ value, title: dayName(dayNames, value) }))}
            />
            <Field label="School days of the week" error={form.errors.schoolWeekdays}>
                <Row wrap role="group" aria-label="School days of the week">
                    {SHORT_WEEKDAYS.map((title, index) => (
                        <Pill
                            key={title}
                            multiple
                            title={title}
                            label={WEEKDAY_NAMES[index]}
                            selected={schoolWeekdays.includes(index + 1)}
                            onPress={() => toggleWeekday(index + 1)}
                        />
                    ))}
                </Row>
            </Field>
            <DateField
                {...form.field('endDate')}
                label="Last day of school"
                hint="Optional. There is no school after it."
                onClear={() => form.set({ endDate: undefined })}
            />
            {naming ? (
                <Grid columns={2}>
                    {days.map((day) => (
                        <TextField
                            key={day}
                            label={`Name of Day ${day}`}
                            placeholder={dayName([], day)}
                            maxLength={DAY_NAME_LENGTH}
                            value={dayNames[day - 1] ?? ''}
                            onChange={(name) => rename(day, name)}
                        />
                    ))}
                </Grid>
            ) : (
                <Button kind="secondary" icon="pen" title="Rename days" onPress={() => setNaming(true)} />
            )}
            {!!form.errors.dayNames && <Caution text={form.errors.dayNames} refusal />}
        </Stack>
    );
}
