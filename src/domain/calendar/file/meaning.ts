import type { CalendarEntry } from '../../../types/calendar';
import type { LocalDate } from '../../../types/time';
import { nameKey } from '../../text/words';
import { MOST_DAYS } from '../rotation';

/** One date of an event or row, before its words are judged. */
export type FileEvent = {
    date: LocalDate;
    title: string;
    /** A category or status that the file gives beside the title. */
    category?: string;
    /** It takes only part of the day. */
    brief?: boolean;
    /** Its line in a CSV file. */
    row?: number;
};

const anyOf = (...phrases: string[]): RegExp => new RegExp(`\\b(?:${phrases.join('|')})\\b`, 'i');

const SHORT_DAY = anyOf(
    'early (?:dismissal|release|out|clos\\w+)|dismiss\\w*|clos(?:es?|ing) (?:early|at)',
    '(?:half|1/2|partial|minimum|short|shortened|abbreviated)[ -]days?|delay(?:ed)?|late (?:start|arrival|opening)',
    'close of (?:the )?(?:school|day|business)|after (?:school|classes)(?! (?:care|program|activit|club))',
);
/** "No school, half day for staff" is a day off for the students. */
const STAFF_SHORT_DAY =
    /(?:no (?:school|students|classes)|schools? closed)\b.{0,30}(?:(?:(?:half|1\/2)[ -]day|early dismissal|delayed opening) (?:for )?(?:staff|teachers?|offices?)|(?:staff|teachers?) (?:half|1\/2)[ -]day)/i;
const SAYS_CLOSED = anyOf(
    'no[ -](?:school|classes|class|students?|pupils|instruction)(?! (?:lunch|bus|meal|uniform|breakfast|store|parking)\\w*)',
    'closed|closures?|(?:emergency|school|weather) closing|non[ -]?(?:student|attendance|instruction\\w*|school|pupil)|(?:student|pupil)[ -]free',
    'not in session|do not (?:report|attend)|students? (?:off|holiday)|days? off',
    '(?:schools?|classes) (?:is |are )?(?:cancell?ed|out)',
);
const ONLY_A_PLACE = anyOf(
    '(?:registration|applications?|enrollment|library|pool|gym|road|lot|cafeteria|store|window|portal|gradebook)s? (?:is |are )?clos\\w+',
    'closed (?:session|meeting|campus|practice|rehearsal)',
);
const IN_SESSION = anyOf(
    'make[ -]?up|resumes?|re-?opens?|returns?|back (?:to|from)|(?:first|last) day|in session|schools? (?:is |are )?open',
    'if (?:needed|necessary)|remote|virtual|e-?learning|before|after',
);
/** Asides in the title of a day off that would read as school being open. */
const ASIDES =
    /\([^()]{0,40}(?:resumes?|returns?|re-?opens?)[^()]{0,40}\)|no after[ -]school \w+|day after(?= thanksgiving)/gi;
const A_GATHERING = anyOf(
    'concerts?|party|parties|program|assembly|lunch(?:eon)?|breakfast|dinner|feast|parade|celebration|ceremony|show',
    'fair|sale|shop|shoppe|drive|meeting|camp|practice|game|tournament|sing\\w*|performance|play|dance|bazaar|market',
    'spirit|crafts?|project|homework|packet|due|deadline|duty|indoor|fundraiser|boutique|service project',
);
const MEANS_CLOSED = anyOf(
    'holidays?|break|recess|vacation|half[ -]term|intersession|work ?days?|in-?service|inset|furlough',
    '(?:professional|staff|teacher) (?:development|learning|planning|training|institute|days?)|pd days?|institute day',
    "superintendent['’]?s? conference|(?:snow|weather|planning|records|p\\.?a\\.?) days?",
    "labou?r day|thanksgiving|christmas|new year['’]?s|mlk|martin luther king|president['’]?s['’]? day|memorial day",
    "good friday|easter monday|juneteenth|independence day|veteran['’]?s['’]? day|columbus day|indigenous people\\w*",
    'rosh hashanah?|yom kippur',
);

/** Whether the words say that school is closed, or only suggest it. A day number outweighs a suggestion. */
export function closureIn({
    title,
    category = '',
    brief,
}: Omit<FileEvent, 'date'>): 'said' | 'suggested' | undefined {
    const isShort = SHORT_DAY.test(`${title} ${category}`.replace(STAFF_SHORT_DAY, ''));
    if (isShort || ONLY_A_PLACE.test(title)) return undefined;
    if (SAYS_CLOSED.test(title) || SAYS_CLOSED.test(category) || /^off$/i.test(title)) return 'said';
    const main = title.replace(ASIDES, '');
    if (brief || IN_SESSION.test(main) || A_GATHERING.test(main)) return undefined;
    return MEANS_CLOSED.test(title) || MEANS_CLOSED.test(category) ? 'suggested' : undefined;
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const TOKEN = `(\\d\\d?|[a-j]|${NUMBER_WORDS.join('|')})`;
const DAY_WORD = '(?:(?:cycle|rotation|letter|schedule|block|specials) )?day|cycle|rotation';
const LABEL = new RegExp(
    `^(?:(?:${DAY_WORD})(?:[ #-]+|(?=\\d))${TOKEN}|${TOKEN}[ -]day)(?: (?:schedule|classes|rotation|cycle|of \\d\\d?))?$`,
);
/** Words that schools write beside a day with no punctuation between: "MS Day 3 Early Dismissal". */
const SCHOOL_PREFIX =
    /^(?:[ehlmu]s|(?:elementary|middle|high|lower|upper)(?: school)?|today is(?: an?(?= . day))?) /i;
const BELLS_SUFFIX =
    / (?=early (?:dismissal|release)|late (?:start|arrival)|(?:half|minimum)[ -]day|delayed|(?:\d|two)[ -](?:hour|hr))/i;
const BARE_LABEL = /^(?:d?(\d\d?)(?:\.0+)?|([a-j]))$/;
const NAMED_LABEL =
    /^(red|blue|green|gold|white|black|orange|purple|silver|gr[ae]y|maroon|navy|yellow|crimson|odd|even)(?: day)?$/;
const NUMBERED_EVENT = anyOf(
    'exams?|finals|midterms?|test\\w*|camp|week|trip|tryouts?|orientation|fair|tournament',
);

export type DayLabel = { name: string; dayNumber?: number };

function numberOf(token: string): number {
    if (/^\d/.test(token)) return Number(token);
    return token.length === 1 ? token.charCodeAt(0) - 96 : NUMBER_WORDS.indexOf(token) + 1;
}

/** The rotation day that a title names. A colour has no number until the whole file is known. */
export function labelIn(title: string): DayLabel | undefined {
    // Outlook keeps a cancelled event, under this prefix.
    if (/^cancell?ed:/i.test(title)) return undefined;
    const parts = title
        .replace(/["“”*]|[!.]$/g, '')
        .replace(/^[^\w(]+/, '')
        .replace(/^(?:cycle |rotation |letter )?day:/i, 'Day ')
        .replace(SCHOOL_PREFIX, '')
        .replace(BELLS_SUFFIX, ', ')
        .split(/\s[-–—]|[-–—]\s|[:;,/|()[\]]/)
        .map((part) => part.trim())
        .filter(Boolean);
    for (const [index, name] of parts.entries()) {
        const key = nameKey(name);
        if (NAMED_LABEL.test(key)) return { name };
        const bare = parts.length === 1 || (index === 0 && /^[a-j]$/.test(key));
        const [, first, second] = LABEL.exec(key) ?? (bare ? BARE_LABEL.exec(key) : null) ?? [];
        const dayNumber = numberOf(first ?? second ?? '0');
        if (dayNumber >= 1 && dayNumber <= MOST_DAYS) return { name, dayNumber };
        if (index === 0 && NUMBERED_EVENT.test(name)) break;
    }
    return undefined;
}

function tally<T>(values: readonly T[]): Map<T, number> {
    const counts = new Map<T, number>();
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
    return counts;
}

/** A rare label beyond a gap, such as "H" for holiday among A and B, is not a day of the rotation. */
function rotationNumbers(labels: readonly DayLabel[]): Set<number> {
    const counts = tally(labels.flatMap(({ dayNumber }) => dayNumber ?? []));
    const most = Math.max(...counts.values());
    const numbers = new Set<number>();
    for (const [dayNumber, count] of [...counts].sort(([a], [b]) => a - b)) {
        if (count * 3 > most || !numbers.size || numbers.has(dayNumber - 1)) numbers.add(dayNumber);
    }
    return numbers;
}

const colourOf = ({ name }: DayLabel): string => nameKey(name).replace(/ day$/, '');

/** Colours make a rotation only where at least two keep coming back. They count in order of first use. */
function rotationColours(labels: readonly DayLabel[]): string[] {
    const counts = tally(labels.filter(({ dayNumber }) => !dayNumber).map(colourOf));
    const colours = [...counts].filter(([, count]) => count >= 3).map(([colour]) => colour);
    return colours.length >= 2 ? colours.slice(0, MOST_DAYS) : [];
}

/** Says what each event is, in order of date. */
export function judgeEvents(events: readonly FileEvent[]): CalendarEntry[] {
    const judged = [...events]
        .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date))
        .map((event) => ({ ...event, closure: closureIn(event), label: labelIn(event.title) }));
    const labels = judged.flatMap(({ closure, label }) => (closure === 'said' ? [] : (label ?? [])));
    const numbers = rotationNumbers(labels);
    const colours = numbers.size > 1 ? [] : rotationColours(labels);
    if (colours.length) numbers.clear();
    return judged.map(({ date, title, closure, label }): CalendarEntry => {
        if (closure === 'said') return { date, title, kind: 'closed' };
        const dayNumber = numbers.has(label?.dayNumber ?? 0)
            ? label?.dayNumber
            : label && colours.indexOf(colourOf(label)) + 1;
        if (dayNumber) return { date, title, kind: 'rotation', dayNumber };
        return { date, title, kind: closure ? 'closed' : 'other' };
    });
}
