import type { DateRange, LocalDate } from '../../types/time';

/** One tap picks a date, a second makes a range or lets go of the same date, and a third starts again. */
export function pickDate(selected: DateRange | undefined, date: LocalDate): DateRange | undefined {
    if (!selected || selected.from !== selected.to) return { from: date, to: date };
    if (date === selected.from) return undefined;
    return date < selected.from ? { from: date, to: selected.to } : { from: selected.from, to: date };
}
