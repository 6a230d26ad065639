import Papa from 'papaparse';

import { moods } from '../../data/moods';
import type { DayTask } from '../../types/day';
import type { Period, ReportDay } from '../../types/reports';
import { countMoods } from '../reports/moods';
import { STATUS_WORDS } from '../reports/wording';
import { formatWeekday } from '../time/format';

type Cell = string | number | null | undefined;

/** The mark at the start tells a spreadsheet that the file is UTF-8. */
function csvOf(fields: string[], data: Cell[][]): string {
    return `\uFEFF${Papa.unparse({ fields, data }, { escapeFormulae: /^\s*[=+\-@]|^[\t\r]/ })}\r\n`;
}

function summaryRow(name: string, day: ReportDay): Cell[] {
    const { date, school, status, tally } = day;
    const figured = tally.percent !== null;
    return [
        name,
        date,
        formatWeekday(date),
        school.label,
        STATUS_WORDS[status] || 'Recorded',
        status === 'counted' ? 'yes' : 'no',
        figured ? tally.done : null,
        figured ? tally.expected : null,
        tally.excused,
        tally.percent,
        day.messages.length,
        day.tapCount,
        ...countMoods(day.moods).map(({ count }) => count),
        day.earned,
        day.spent,
    ];
}

/** One row for each date. */
export function dailyCsv(name: string, { days }: Period): string {
    const fields = [
        ...['Student', 'Date', 'Weekday', 'Rotation day', 'Status', 'In total'],
        ...['Done', 'Expected', 'Excused', 'Percent done', 'Messages', 'Card taps'],
        ...moods.map(({ mood }) => `Mood ${mood}`),
        ...['Points earned', 'Points spent'],
    ];
    return csvOf(
        fields,
        days.map((day) => summaryRow(name, day)),
    );
}

const RESULTS: Record<DayTask['state'], string> = {
    done: 'done',
    skipped: 'excused',
    missed: 'not done',
    open: 'not marked',
};

function recordsOf({ status, tasks, messages, taps, moods: entries, ledger }: ReportDay): Cell[][] {
    const rows: Cell[][] = [
        ...(status === 'future' ? [] : tasks).map(({ startTime, title, state, completion }): Cell[] => [
            startTime,
            'Task',
            title,
            RESULTS[state],
            null,
            completion?.help,
            completion?.by,
            completion?.reason ?? completion?.chosen?.title,
        ]),
        ...messages.map(({ time, text, cards }): Cell[] => [time, 'Message', text, null, cards.length]),
        ...entries.map(({ time, mood, reason }): Cell[] => [
            time,
            'Mood',
            mood,
            null,
            null,
            null,
            null,
            reason?.label,
        ]),
        ...ledger.map(({ made, label, reason, delta }): Cell[] => [
            made.time,
            'Points',
            label,
            reason,
            delta,
        ]),
    ];
    rows.sort(([a], [b]) => Number(String(a) > String(b)) - Number(String(a) < String(b)));
    return [...rows, ...taps.map(({ label, count }): Cell[] => [null, 'Card taps', label, null, count])];
}

/** One row for each task, message, mood, points entry and tapped card. */
export function recordsCsv(name: string, { days }: Period): string {
    const fields = [
        'Student',
        'Date',
        'Time',
        'Kind',
        'What',
        'Result',
        'Number',
        'Help',
        'Marked by',
        'Detail',
    ];
    return csvOf(
        fields,
        days.flatMap((day) => recordsOf(day).map((row) => [name, day.date, ...row])),
    );
}
