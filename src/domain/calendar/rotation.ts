import type { NumberedDate, RotationConfig } from '../../types/calendar';
import type { LocalDate } from '../../types/time';
import { daysBetween, weekdayOf } from '../time/dates';

export const MOST_DAYS = 10;
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

type SpecialDates = {
    closed: Set<LocalDate>;
    waiting: Set<LocalDate>;
    extra: Set<LocalDate>;
    /** Where the count differs from a plain count of school weekdays, and by how much. */
    corrections: [LocalDate, number][];
};

const indexes = new WeakMap<RotationConfig, SpecialDates>();

function specialDatesOf(rotation: RotationConfig): SpecialDates {
    const known = indexes.get(rotation);
    if (known) return known;
    const { skippedDates, lostDates = [], noCycleDates = [], extraDates = [], schoolWeekdays } = rotation;
    const waiting = new Set([...skippedDates, ...noCycleDates]);
    const extra = new Set(extraDates);
    const corrections = [...new Set([...waiting, ...extra])].map((date): [LocalDate, number] => [
        date,
        Number(!waiting.has(date)) - Number(schoolWeekdays.includes(weekdayOf(date))),
    ]);
    const index = { closed: new Set([...skippedDates, ...lostDates]), waiting, extra, corrections };
    indexes.set(rotation, index);
    return index;
}

/** The days that use up a number, from `from` up to but not including `to`. */
function countDays(rotation: RotationConfig, from: LocalDate, to: LocalDate): number {
    const days = daysBetween(from, to);
    const first = weekdayOf(from);
    let count = 0;
    for (const weekday of new Set(rotation.schoolWeekdays)) {
        count += Math.ceil((days - ((weekday - first + 7) % 7)) / 7);
    }
    for (const [date, change] of specialDatesOf(rotation).corrections) {
        if (from <= date && date < to) count += change;
    }
    return count;
}

function overrideOn(rotation: RotationConfig, date: LocalDate): number | undefined {
    return rotation.manualOverrides?.find((override) => override.date === date)?.dayNumber;
}

function isOpen(rotation: RotationConfig, date: LocalDate): boolean {
    if (date < rotation.startDate || (rotation.endDate && date > rotation.endDate)) return false;
    const { closed, extra } = specialDatesOf(rotation);
    return !closed.has(date) && (extra.has(date) || rotation.schoolWeekdays.includes(weekdayOf(date)));
}

/** The number that the first counted day from this date gets. */
export function countedNumberFrom(rotation: RotationConfig, date: LocalDate): number {
    let anchor: NumberedDate = { date: rotation.startDate, dayNumber: rotation.startDayNumber ?? 1 };
    for (const reset of rotation.resets ?? []) {
        if (anchor.date <= reset.date && reset.date <= date) anchor = reset;
    }
    const passed = date < anchor.date ? 0 : countDays(rotation, anchor.date, date);
    return ((anchor.dayNumber - 1 + passed) % rotation.dayCount) + 1;
}

/** The date's day number, or null where there is no school or school has no number. */
export function dayNumberOn(rotation: RotationConfig, date: LocalDate): number | null {
    const override = overrideOn(rotation, date);
    if (override !== undefined) return override;
    if (!isOpen(rotation, date) || specialDatesOf(rotation).waiting.has(date)) return null;
    return countedNumberFrom(rotation, date);
}

export function isInSession(rotation: RotationConfig, date: LocalDate): boolean {
    return overrideOn(rotation, date) !== undefined || isOpen(rotation, date);
}
