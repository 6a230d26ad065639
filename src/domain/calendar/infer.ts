import type { CalendarEntry, NumberedDate, Rotation, RotationConfig } from '../../types/calendar';
import type { LocalDate } from '../../types/time';
import { datesIn, daysBetween, weekdayOf } from '../time/dates';
import { labelIn } from './file/meaning';
import { withYearsMended } from './file/typos';
import { MONDAY_TO_FRIDAY } from './rotation';

export type InferredRotation = Required<Omit<RotationConfig, 'endDate'>> &
    Pick<Rotation, 'endDate' | 'dayNames'>;

/** A list that covers less than this is part of a year, so school goes on after its last date. */
const YEAR_DAYS = 240;
const FEWEST_DATES = 3;
/** A day out of turn is a one-off if the count is back on course within this many days. */
const DETOUR_DAYS = 2;
/** Opening and exam days stand in a list of letters as short codes, such as S or Y1. */
const DAY_CODE = /^[A-Z]{1,3}\d?$|^(?:day )?0$/i;

/** Whether a code such as "DPL" holds the day's letter, as schools write a lettered day with other bells. */
function holdsLetter({ title }: CalendarEntry, dayNumber: number): boolean {
    return DAY_CODE.test(title) && title.includes(String.fromCharCode(64 + dayNumber));
}

function weekdaysOf(dates: readonly LocalDate[], span: number): number[] {
    if (span < 14) return MONDAY_TO_FRIDAY;
    const weekdays = dates.map(weekdayOf);
    const isUsual = (day: number): boolean =>
        weekdays.filter((one) => one === day).length * 14 > dates.length;
    return [1, 2, 3, 4, 5, 6, 7].filter(isUsual);
}

function namesOf(entries: readonly CalendarEntry[], dayCount: number): string[] {
    const written = entries.map(({ title, dayNumber }) => ({ dayNumber, name: labelIn(title)?.name ?? '' }));
    return Array.from({ length: dayCount }, (_, index) => {
        const name = written.find(({ dayNumber }) => dayNumber === index + 1)?.name ?? '';
        const letter = /\b[a-j]\b/i.exec(name)?.[0].toUpperCase();
        if (letter) return /^. ?-?day/i.test(name) ? `${letter} Day` : `Day ${letter}`;
        return labelIn(name)?.dayNumber ? '' : name;
    });
}

/** The first and last school days: those with numbers, and the coded days that adjoin them. */
function boundsOf(
    entries: readonly CalendarEntry[],
    first: LocalDate,
    last: LocalDate,
): [LocalDate, LocalDate] {
    const coded = entries.filter(({ kind, title }) => kind === 'other' && DAY_CODE.test(title));
    const reach = (edge: LocalDate, { date }: CalendarEntry, way: number): LocalDate => {
        const days = daysBetween(edge, date) * way;
        return days > 0 && days <= 5 ? date : edge;
    };
    return [
        coded.reduceRight((edge, entry) => reach(edge, entry, -1), first),
        coded.reduce((edge, entry) => reach(edge, entry, 1), last),
    ];
}

/**
 * The rotation that gives every listed date its number with the fewest restarts, so that a later snow day
 * still shifts it. A school weekday with no number is a day off, unless it has an event that is not closed.
 */
export function inferRotation(
    entries: readonly CalendarEntry[],
    closed: ReadonlySet<LocalDate>,
): InferredRotation | undefined {
    const listed = withYearsMended(entries).filter(({ kind }) => kind === 'rotation');
    const numbers = new Map<LocalDate, number>();
    for (const { date, dayNumber = 1 } of listed) if (!numbers.has(date)) numbers.set(date, dayNumber);
    const days = [...numbers].map(([date, dayNumber]): NumberedDate => ({ date, dayNumber }));
    const [first, last] = [days[0], days.at(-1)];
    if (!first || !last || days.length < FEWEST_DATES || new Set(numbers.values()).size < 2) return undefined;

    const dayCount = Math.max(...new Set(numbers.values()));
    const [startDate, lastDate] = boundsOf(entries, first.date, last.date);
    const span = daysBetween(startDate, lastDate);
    const schoolWeekdays = weekdaysOf([...numbers.keys()], span);
    const isUsual = (date: LocalDate): boolean => schoolWeekdays.includes(weekdayOf(date));
    const hasEvent = new Set(entries.filter(({ kind }) => kind !== 'rotation').map(({ date }) => date));
    const isOff = (date: LocalDate): boolean => closed.has(date) || !hasEvent.has(date);
    const gaps = datesIn({ from: startDate, to: lastDate }).filter(
        (date) => isUsual(date) && !numbers.has(date),
    );
    const step = (dayNumber: number, by: number): number => ((dayNumber - 1 + by) % dayCount) + 1;

    // A date that has a number and is closed all the same has used that number up.
    const lost = new Set([...numbers.keys()].filter((date) => closed.has(date)));
    const lettered = new Set<LocalDate>();
    const resets: NumberedDate[] = [];
    const manualOverrides: NumberedDate[] = [];
    let expected = first.dayNumber;
    days.forEach((day, index) => {
        if (day.dayNumber !== expected) {
            const gap = gaps.filter((date) => (days[index - 1]?.date ?? '') < date && date < day.date);
            const open = gap.filter((date) => !isOff(date));
            const isLettered = (date: LocalDate, by: number): boolean =>
                entries.some((entry) => entry.date === date && holdsLetter(entry, step(expected, by)));
            const ahead = days.slice(index + 1, index + 1 + DETOUR_DAYS);
            if (gap.every(isOff) && step(expected, gap.length) === day.dayNumber) {
                gap.forEach((date) => lost.add(date));
                expected = day.dayNumber;
            } else if (open.every(isLettered) && step(expected, open.length) === day.dayNumber) {
                open.forEach((date) => lettered.add(date));
                expected = day.dayNumber;
            } else if (ahead.some(({ dayNumber }, by) => dayNumber === step(expected, by + 1))) {
                if (!lost.has(day.date)) manualOverrides.push(day);
            } else {
                resets.push(day);
                expected = day.dayNumber;
            }
        }
        expected = step(expected, 1);
    });

    return {
        ...{ dayCount, startDate, schoolWeekdays, resets, manualOverrides },
        startDayNumber: first.dayNumber,
        endDate: span >= YEAR_DAYS ? lastDate : undefined,
        dayNames: namesOf(listed, dayCount),
        skippedDates: gaps.filter((date) => isOff(date) && !lost.has(date)),
        lostDates: [...lost].sort(),
        noCycleDates: gaps.filter((date) => !isOff(date) && !lettered.has(date)),
        extraDates: [...numbers.keys()].filter((date) => !isUsual(date)),
    };
}
