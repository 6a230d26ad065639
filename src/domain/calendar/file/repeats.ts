import type { LocalDate } from '../../../types/time';
import { datesIn, monthOf, shiftDate, shiftMonth, weekdayOf } from '../../time/dates';
import { MOST_DATES, requireRoom } from './limits';

/** No repeat is followed further, so that a mistyped year cannot stall the reader. */
export const LAST_DATE = '2199-12-31';

const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

type Rule = Partial<Record<string, string>>;

const numbersIn = (list?: string): number[] | undefined => list?.split(',').map(Number);

/** Whether an item is at a place that counts from 1 at the start, or from -1 at the end. */
const isAt = (place: number, index: number, length: number): boolean =>
    place === index + 1 || place === index - length;

function datesOfMonth(month: string): LocalDate[] {
    return datesIn({ from: `${month}-01`, to: shiftDate(`${shiftMonth(month, 1)}-01`, -1) });
}

function onWeekdays(dates: LocalDate[], list: string): LocalDate[] {
    const matches = list.split(',').flatMap((day) => {
        const place = Number(day.slice(0, -2));
        const same = dates.filter((date) => WEEKDAYS[weekdayOf(date) - 1] === day.slice(-2));
        return same.filter((_, index) => !place || isAt(place, index, same.length));
    });
    return matches.sort();
}

function withinMonth(rule: Rule, start: LocalDate, month: string): LocalDate[] {
    const all = datesOfMonth(month);
    const days = numbersIn(rule.BYMONTHDAY) ?? (rule.BYDAY ? undefined : [Number(start.slice(8))]);
    const dates = rule.BYDAY ? onWeekdays(all, rule.BYDAY) : all;
    return dates.filter((date) => days?.some((day) => isAt(day, all.indexOf(date), all.length)) ?? true);
}

/** The day, week, month or year that lies `steps` after the start's: its first date and its matches. */
function periodOf(rule: Rule, start: LocalDate, steps: number): [LocalDate, LocalDate[]] {
    switch (rule.FREQ) {
        case 'DAILY': {
            const date = shiftDate(start, steps);
            return [date, rule.BYDAY ? onWeekdays([date], rule.BYDAY) : [date]];
        }
        case 'WEEKLY': {
            const intoWeek = (weekdayOf(start) + 6 - WEEKDAYS.indexOf(rule.WKST ?? 'MO')) % 7;
            const from = shiftDate(start, steps * 7 - intoWeek);
            if (!rule.BYDAY) return [from, [shiftDate(from, intoWeek)]];
            return [from, onWeekdays(datesIn({ from, to: shiftDate(from, 6) }), rule.BYDAY)];
        }
        case 'MONTHLY': {
            const month = shiftMonth(monthOf(start), steps);
            return [`${month}-01`, withinMonth(rule, start, month)];
        }
        case 'YEARLY': {
            const january = shiftMonth(`${start.slice(0, 4)}-01`, steps * 12);
            const months = numbersIn(rule.BYMONTH) ?? [Number(start.slice(5, 7))];
            const dates = months.flatMap((month) => withinMonth(rule, start, shiftMonth(january, month - 1)));
            return [`${january}-01`, dates.sort()];
        }
        default:
            throw new Error(`It repeats in a way that cannot be read (${rule.FREQ ?? 'no frequency'}).`);
    }
}

export function parseRule(text: string): Rule {
    return Object.fromEntries(
        text
            .toUpperCase()
            .split(';')
            .map((part) => part.split('=')),
    );
}

/** The dates of an iCalendar repeat rule (RFC 5545, 3.3.10), up to and including `last`. */
export function repeatDates(rule: Rule, start: LocalDate, last: LocalDate): LocalDate[] {
    const count = Number(rule.COUNT) || Infinity;
    const interval = Math.max(1, Math.trunc(Number(rule.INTERVAL)) || 1);
    const months = numbersIn(rule.BYMONTH);
    const places = numbersIn(rule.BYSETPOS);
    const dates = new Set([start]);
    for (let period = 0; dates.size < count && period <= MOST_DATES; period++) {
        const [first, matches] = periodOf(rule, start, period * interval);
        if (first > last || first > LAST_DATE || first.length > last.length) break;
        matches
            .filter((date) => months?.includes(Number(date.slice(5, 7))) ?? true)
            .filter((_, index, { length }) => places?.some((place) => isAt(place, index, length)) ?? true)
            .filter((date) => start < date && date <= last)
            .forEach((date) => dates.add(date));
    }
    const found = [...dates].slice(0, count);
    requireRoom(found.length);
    return found;
}
