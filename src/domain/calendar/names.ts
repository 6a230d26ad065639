import type { Rotation, SchoolDay } from '../../types/calendar';
import type { LocalDate } from '../../types/time';

export function dayName(names: readonly string[] | undefined, dayNumber: number): string {
    return names?.[dayNumber - 1] || `Day ${dayNumber}`;
}

/** What Day 1 to N were called on the date. */
export function dayNamesOn(rotation: Rotation, date: LocalDate): string[] {
    const { dayNames } = rotation.formerNames?.find(({ until }) => date < until) ?? rotation;
    return Array.from({ length: rotation.dayCount }, (_, index) => dayName(dayNames, index + 1));
}

/** "Day 3", "School" or "No school". */
export function describeDay(day: SchoolDay): string {
    return day.label ?? (day.inSession ? 'School' : 'No school');
}

export function isSameDay(a: SchoolDay, b: SchoolDay): boolean {
    return a.inSession === b.inSession && a.dayNumber === b.dayNumber && a.label === b.label;
}
