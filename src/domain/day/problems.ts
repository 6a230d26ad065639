import type { Absence, DayEdit } from '../../types/day';
import type { LocalDate } from '../../types/time';
import { isDate, isTime } from '../time/dates';

export const LONGEST_DELAY = 6 * 60;

export function problemWithEdit(edit: DayEdit, date: LocalDate, today: LocalDate): string | undefined {
    if (edit.kind === 'insertNow' && date !== today)
        return 'Insert now is for today. Use Add on another date.';
    if ('time' in edit && !isTime(edit.time)) return 'Choose a time.';
    if (
        'minutes' in edit &&
        !(Number.isInteger(edit.minutes) && edit.minutes > 0 && edit.minutes <= LONGEST_DELAY)
    ) {
        return `A delay is from 1 to ${LONGEST_DELAY} minutes.`;
    }
    return undefined;
}

export function problemWithAbsence({ from, to, fromTime, toTime }: Absence): string | undefined {
    if (!isDate(from) || !isDate(to)) return 'Choose the last day away.';
    if (to < from) return 'The last day away cannot be before the first.';
    if ([fromTime, toTime].some((time) => time !== undefined && !isTime(time))) return 'Choose a time.';
    if (from === to && fromTime && toTime && toTime <= fromTime)
        return 'The time back must be after the time of leaving.';
    return undefined;
}
