import type { DateRange, LocalDate, LocalTime } from '../../types/time';
import { toMinutes, weekdayOf } from './dates';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const MONTH_NAMES =
    'January February March April May June July August September October November December'.split(' ');

let twelveHour: boolean | undefined;

function usesTwelveHours(): boolean {
    twelveHour ??= !new Date(2000, 0, 1, 13).toLocaleTimeString().includes('13');
    return twelveHour;
}

/** "1:30" or "13:30", in the device's style. A schedule's order makes AM and PM needless. */
export function formatTime(time: LocalTime, twelve = usesTwelveHours()): string {
    const hour = Math.floor(toMinutes(time) / 60);
    return twelve ? `${hour % 12 || 12}${time.slice(2)}` : time;
}

/** "1:30 PM" or "13:30", for a time that stands alone. */
export function formatClock(time: LocalTime, twelve = usesTwelveHours()): string {
    return twelve ? `${formatTime(time, true)} ${time < '12:00' ? 'AM' : 'PM'}` : time;
}

export function formatTimes(start: LocalTime, end?: LocalTime): string {
    return end ? `${formatTime(start)} – ${formatTime(end)}` : formatTime(start);
}

/** "Wednesday". */
export function formatWeekday(date: LocalDate): string {
    return WEEKDAY_NAMES[weekdayOf(date) - 1] ?? '';
}

/** "Wed". */
export function formatShortWeekday(date: LocalDate): string {
    return formatWeekday(date).slice(0, 3);
}

const monthName = (date: string): string => MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
const dayOfMonth = (date: LocalDate): number => Number(date.slice(8));

/** "January 2027", from a date or a `YYYY-MM`. */
export function formatMonth(month: string): string {
    return `${monthName(month)} ${month.slice(0, 4)}`;
}

/** "Jan 6". */
export function formatMonthDay(date: LocalDate): string {
    return `${monthName(date).slice(0, 3)} ${dayOfMonth(date)}`;
}

/** "Wed, Jan 6". */
export function formatShortDate(date: LocalDate): string {
    return `${formatShortWeekday(date)}, ${formatMonthDay(date)}`;
}

/** "Wednesday, January 6". */
export function formatLongDate(date: LocalDate): string {
    return `${formatWeekday(date)}, ${monthName(date)} ${dayOfMonth(date)}`;
}

/** "Jan 6, 2027". */
export function formatFullDate(date: LocalDate): string {
    return `${formatMonthDay(date)}, ${date.slice(0, 4)}`;
}

/** "Jan 4 – 10, 2027", with as much of the first date as differs. */
export function formatRange({ from, to }: DateRange): string {
    if (from === to) return formatFullDate(from);
    if (from.slice(0, 4) !== to.slice(0, 4)) return `${formatFullDate(from)} – ${formatFullDate(to)}`;
    if (from.slice(0, 7) !== to.slice(0, 7)) return `${formatMonthDay(from)} – ${formatFullDate(to)}`;
    return `${formatMonthDay(from)} – ${dayOfMonth(to)}, ${to.slice(0, 4)}`;
}

/** "40 min", "2 h" or "1 h 30 min". */
export function formatMinutes(minutes: number): string {
    const hours = Math.floor(minutes / 60);
    const rest = minutes % 60;
    return [hours && `${hours} h`, (rest || !hours) && `${rest} min`].filter(Boolean).join(' ');
}
