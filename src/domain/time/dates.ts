import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { isExists } from 'date-fns/isExists';

import type { DateRange, LocalDate, LocalTime, Moment } from '../../types/time';

export const LAST_MINUTE = 23 * 60 + 59;

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');

const partsOf = (date: LocalDate): [number, number, number] => [
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
];

/** The date as a local `Date`. Noon is the default because no clock change ever skips it. */
export function toDate(date: LocalDate, time: LocalTime = '12:00'): Date {
    return new Date(...partsOf(date), 0, toMinutes(time));
}

export function dateOf(instant: Date): LocalDate {
    return `${pad(instant.getFullYear(), 4)}-${pad(instant.getMonth() + 1)}-${pad(instant.getDate())}`;
}

export function momentOf(instant: Date): Moment {
    return {
        at: instant.toISOString(),
        date: dateOf(instant),
        time: toTime(instant.getHours() * 60 + instant.getMinutes()),
    };
}

export function isDate(text: string): boolean {
    return /^\d{4}-\d\d-\d\d$/.test(text) && isExists(...partsOf(text));
}

export function isTime(text: string): boolean {
    return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function toMinutes(time: LocalTime): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Minutes since midnight as a time, held within the day. */
export function toTime(minutes: number): LocalTime {
    const held = Math.min(LAST_MINUTE, Math.max(0, Math.round(minutes)));
    return `${pad(Math.floor(held / 60))}:${pad(held % 60)}`;
}

export function shiftTime(time: LocalTime, minutes: number): LocalTime {
    return toTime(toMinutes(time) + minutes);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
    return dateOf(addDays(toDate(date), days));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
    return differenceInCalendarDays(toDate(to), toDate(from));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: LocalDate): number {
    return getISODay(toDate(date));
}

export function mondayOf(date: LocalDate): LocalDate {
    return shiftDate(date, 1 - weekdayOf(date));
}

export function weekOf(date: LocalDate): DateRange {
    const from = mondayOf(date);
    return { from, to: shiftDate(from, 6) };
}

export function isWithin(date: LocalDate, range: DateRange): boolean {
    return range.from <= date && date <= range.to;
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
    return Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, days) => shiftDate(from, days));
}

/** `YYYY-MM`. */
export function monthOf(date: LocalDate): string {
    return date.slice(0, 7);
}

export function shiftMonth(month: string, months: number): string {
    return monthOf(dateOf(addMonths(toDate(`${month}-01`), months)));
}

export function monthsIn({ from, to }: DateRange): string[] {
    const months: string[] = [];
    for (let month = monthOf(from); month <= monthOf(to); month = shiftMonth(month, 1)) months.push(month);
    return months;
}
