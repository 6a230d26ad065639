import type { CalendarEntry } from '../../types/calendar';
import type { LocalDate } from '../../types/time';
import { daysBetween } from '../time/dates';

/** A run of dates with one title, such as a winter break. `suggested` means that it reads as a day off. */
export type CalendarEvent = { id: number; title: string; dates: LocalDate[]; suggested: boolean };

/** Files often list a break as weekdays, so a weekend does not end its run. */
const LONGEST_GAP = 3;

export function groupEvents(entries: readonly CalendarEntry[]): CalendarEvent[] {
    const events: CalendarEvent[] = [];
    const latest = new Map<string, CalendarEvent>();
    for (const { date, title, kind } of entries) {
        if (kind === 'rotation') continue;
        const suggested = kind === 'closed';
        const run = latest.get(`${kind} ${title}`);
        const last = run?.dates.at(-1);
        if (run && last && daysBetween(last, date) <= (suggested ? LONGEST_GAP : 1)) {
            if (last !== date) run.dates.push(date);
        } else {
            const event = { id: events.length, title, dates: [date], suggested };
            events.push(event);
            latest.set(`${kind} ${title}`, event);
        }
    }
    return events;
}
