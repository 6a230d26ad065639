import { convert } from 'ical2json';

import type { LocalDate } from '../../../types/time';
import { messageOf, tidyText } from '../../text/words';
import { datesIn, daysBetween, isDate, momentOf, shiftDate, toMinutes } from '../../time/dates';
import { requireRoom } from './limits';
import type { FileEvent } from './meaning';
import { LAST_DATE, parseRule, repeatDates } from './repeats';

type Block = Record<string, unknown>;

/** A local date, and the minutes into it where the file gives a time. */
type Stamp = { date: LocalDate; minutes?: number };

const DAY = 24 * 60;
const SCHOOL_DAY_MINUTES = 5 * 60;
/** A repeat with no end is read for this many days past the newest thing in the file. */
const ENDLESS_DAYS = 2 * 365;

/** School websites leave these in the titles of their feeds. */
const ENTITIES: Record<string, string> = {
    '&amp;': '&',
    '&nbsp;': ' ',
    '&quot;': '"',
    '&#39;': "'",
    '&#039;': "'",
    '&rsquo;': '’',
    '&#8217;': '’',
    '&ndash;': '–',
    '&#8211;': '–',
};

const blocksOf = (block: Block, name: string): Block[] => [block[name] ?? []].flat() as Block[];

function valuesOf(block: Block, name: string): string[] {
    return ([block[name] ?? []].flat() as (string | { _: string })[]).map((value) =>
        (typeof value === 'string' ? value : value._).trim(),
    );
}

function textOf(block: Block, name: string): string {
    const text = valuesOf(block, name).join(', ');
    const plain = text.replace(/\\([nN,;\\])/g, (_, sign: string) => (/n/i.test(sign) ? ' ' : sign));
    return tidyText(plain.replace(/&#?\w+;/g, (entity) => ENTITIES[entity] ?? entity));
}

function inZone(instant: Date, timeZone: string): Stamp {
    try {
        const digits = {
            year: 'numeric',
            month: '2-digit',
            day: '2-digit',
            hour: '2-digit',
            minute: '2-digit',
        } as const;
        const format = new Intl.DateTimeFormat('en-US', {
            ...digits,
            hour12: false,
            timeZone: timeZone || undefined,
        });
        const [month, day, year, hour, minute] = format.format(instant).match(/\d+/g) ?? [];
        return { date: `${year}-${month}-${day}`, minutes: (Number(hour) % 24) * 60 + Number(minute) };
    } catch {
        // Outlook names zones in its own way. The device is at the school, so its zone serves.
        const { date, time } = momentOf(instant);
        return { date, minutes: toMinutes(time) };
    }
}

function stampOf(value: string, zone?: string): Stamp {
    const [, year, month, day, hour, minute, utc] =
        /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?\d\d)?(Z)?)?/i.exec(value) ?? [];
    const date = `${year}-${month}-${day}`;
    if (!isDate(date)) throw new Error(value ? `“${value}” is not a real date.` : 'It has no start date.');
    if (!hour) return { date };
    if (`${hour}${minute}` > '2400' || Number(minute) > 59) throw new Error(`“${value}” is not a real time.`);
    if (utc && zone !== undefined) return inZone(new Date(`${date}T${hour}:${minute}:00Z`), zone);
    return { date, minutes: toMinutes(`${hour}:${minute}`) };
}

function lengthOf(event: Block, start: Stamp, zone?: string): number {
    const [endText] = valuesOf(event, 'DTEND');
    if (endText) {
        const end = stampOf(endText, zone);
        return daysBetween(start.date, end.date) * DAY + (end.minutes ?? 0) - (start.minutes ?? 0);
    }
    const units: Record<string, number> = { W: 7 * DAY, D: DAY, H: 60, M: 1, S: 1 / 60 };
    const parts = textOf(event, 'DURATION').match(/\d+[WDHMS]/g) ?? [];
    return parts.reduce((sum, part) => sum + parseInt(part, 10) * (units[part.slice(-1)] ?? 0), 0);
}

/** Some calendars write a whole day as UTC midnight to midnight. Those dates are taken as written. */
function zoneFor(event: Block, zone: string): string | undefined {
    const wholeDays =
        /T000000Z$/.test(textOf(event, 'DTSTART')) && /T(000000|2359\d\d)Z$/.test(textOf(event, 'DTEND'));
    return wholeDays ? undefined : zone;
}

function startsOf(event: Block, start: Stamp, horizon: LocalDate, zone?: string): LocalDate[] {
    const listed = (name: string): LocalDate[] =>
        valuesOf(event, name)
            .flatMap((list) => list.split(','))
            .filter(Boolean)
            .map((value) => stampOf(value, zone).date);
    const repeats = valuesOf(event, 'RRULE')
        .filter(Boolean)
        .flatMap((text) => {
            const rule = parseRule(text);
            if (!rule.UNTIL) return repeatDates(rule, start.date, rule.COUNT ? LAST_DATE : horizon);
            const until = stampOf(rule.UNTIL, start.minutes === undefined ? undefined : zone);
            const endsEarlier = (until.minutes ?? DAY) < (start.minutes ?? 0);
            return repeatDates(rule, start.date, shiftDate(until.date, endsEarlier ? -1 : 0));
        });
    const excluded = new Set(listed('EXDATE'));
    return [...new Set([start.date, ...repeats, ...listed('RDATE')])].filter((date) => !excluded.has(date));
}

function readCalendar(calendar: Block, found: FileEvent[]): void {
    const events = blocksOf(calendar, 'VEVENT');
    const calendarZone = textOf(calendar, 'X-WR-TIMEZONE');
    const newest = events
        .flatMap((event) => [textOf(event, 'DTSTART'), textOf(event, 'DTSTAMP')])
        .map((value) => value.replace(/^(\d{4})-?(\d\d)-?(\d\d).*/, '$1-$2-$3'))
        .reduce((latest, date) => (date > latest && isDate(date) ? date : latest), '2000-01-01');
    const horizon = shiftDate(newest, ENDLESS_DAYS);
    const replaced = new Set(
        events.flatMap((event) =>
            valuesOf(event, 'RECURRENCE-ID').map(
                (value) => `${textOf(event, 'UID')} ${stampOf(value, zoneFor(event, calendarZone)).date}`,
            ),
        ),
    );

    for (const event of events) {
        if (/^cancell?ed$/i.test(textOf(event, 'STATUS'))) continue;
        const title = textOf(event, 'SUMMARY') || 'Untitled event';
        try {
            const zone = zoneFor(event, calendarZone);
            const start = stampOf(textOf(event, 'DTSTART'), zone);
            const length = lengthOf(event, start, zone);
            const days = Math.max(1, Math.ceil(((start.minutes ?? 0) + length) / DAY));
            const brief = start.minutes !== undefined && length > 0 && length < SCHOOL_DAY_MINUTES;
            const category = textOf(event, 'CATEGORIES');
            for (const from of startsOf(event, start, horizon, zone)) {
                if (!event['RECURRENCE-ID'] && replaced.has(`${textOf(event, 'UID')} ${from}`)) continue;
                requireRoom(found.length + days);
                for (const date of datesIn({ from, to: shiftDate(from, days - 1) })) {
                    found.push({ date, title, category, brief });
                }
            }
        } catch (cause) {
            const why = cause instanceof RangeError ? 'Its dates are out of range.' : messageOf(cause);
            throw new Error(`The event “${title}” cannot be read. ${why}`, { cause });
        }
    }
}

export function readIcs(text: string): FileEvent[] {
    if (!/^END:VCALENDAR/im.test(text))
        throw new Error('This calendar file is cut short. Download it again.');
    // ical2json unfolds only after a space, and matches names only in capitals and without trailing spaces.
    const lines = text
        .replace(/\r\n?/g, '\n')
        .replace(/\n+[ \t]/g, '')
        .replace(/^(?:BEGIN|END):.*/gim, (line) => line.toUpperCase().trim())
        .replace(/^[a-z-]+(?=[:;])/gim, (name) => name.toUpperCase())
        .replace(/^(DT[A-Z]+|EXDATE|RECURRENCE-ID);TZID="[^"\n]*"/gm, '$1');
    let calendars: Block[];
    try {
        calendars = blocksOf(convert(lines), 'VCALENDAR');
    } catch (cause) {
        throw new Error('This calendar file is damaged: its BEGIN and END lines do not match.', { cause });
    }
    const found: FileEvent[] = [];
    for (const calendar of calendars) readCalendar(calendar, found);
    return found;
}
