import Papa from 'papaparse';

import { tidyText } from '../../text/words';
import { requireRoom } from './limits';
import { parseDates, WEEKDAY, type WrittenDate } from './written-dates';

export type Row = { line: number; cells: string[]; dates: WrittenDate[][] };

/** The rows from the first with a date on, and the names of their columns if the file has any. */
export type Table = { header: string[]; rows: Row[] };

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 60;
const WEEKDAY_CELL = new RegExp(`^${WEEKDAY}\\.?$`, 'i');

export const isWeekday = (cell: string): boolean => WEEKDAY_CELL.test(cell);

const hasDate = (row: Row): boolean => row.dates.some((dates) => dates.length);
const filled = (row: Row): number => row.cells.filter(Boolean).length;

/** Puts back together a "Wed, Jan 6, 2027" that was written without quotes between commas. */
function joinSplitDates(cells: string[]): string[] {
    const joined: string[] = [];
    for (const raw of cells) {
        const last = joined.at(-1) ?? '';
        const lacksYear = /^\s*20\d\d\b/.test(raw) && parseDates(last).some(({ year }) => !year);
        const followsWeekday = isWeekday(last) && /^ [a-z]/i.test(raw) && parseDates(raw.trim()).length > 0;
        if (lacksYear || followsWeekday) joined[joined.length - 1] = `${last}, ${tidyText(raw)}`;
        else joined.push(tidyText(raw));
    }
    return joined;
}

function rowsOf(text: string, delimiter: string, preview = 0): Row[] {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' });
    const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
    if (unclosed && !preview)
        throw new Error(`Row ${(unclosed.row ?? 0) + 1} opens a quotation mark and never closes it.`);
    const used = data
        .map((cells, index) => ({ cells, line: index + 1 }))
        .filter(({ cells }) => /\S/.test(cells.join('')));
    // The header and title rows are no dates, so they get some room of their own.
    requireRoom(used.length - SAMPLE_ROWS);
    return used.map(({ cells: raw, line }) => {
        const cells = joinSplitDates(raw);
        return { line, cells, dates: cells.map(parseDates) };
    });
}

/** Title rows and commas inside dates mislead a count of separators, so the dates decide. */
function delimiterOf(text: string): string {
    const scores = DELIMITERS.map((delimiter) => {
        const rows = rowsOf(text.replace(/\n\s*\n/g, '\n'), delimiter, SAMPLE_ROWS);
        return rows.filter((row) => filled(row) > 1 && row.dates.flat().some(({ year }) => year)).length;
    });
    return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

const DATE_HEADING =
    /^(?:(?:start|event|begin|school|calendar)[ _]?)?(?:date|dates|date\(s\))$|^(?:start|from|when)$/i;

export function readTable(source: string): Table {
    const text = source.replace(/\r\n?/g, '\n');
    const rows = rowsOf(text, delimiterOf(text));
    // A line above the headings may hold a date too, such as "Updated, 2026-08-01".
    const named = rows
        .slice(0, 12)
        .findIndex((row) => !hasDate(row) && row.cells.some((cell) => DATE_HEADING.test(cell)));
    const below = rows.slice(named + 1);
    const wide = below.findIndex((row) => hasDate(row) && filled(row) > 1);
    const first = wide < 0 ? below.findIndex(hasDate) : wide;
    if (first < 0)
        throw new Error('No dates were found in this file. Write them like 2027-01-06 or Jan 6, 2027.');
    if (named >= 0) return { header: rows[named]?.cells ?? [], rows: below };
    const above = below[first - 1];
    const isHeader =
        above &&
        filled(above) > 1 &&
        above.cells.every((cell) => !/\d/.test(cell) || /^(?:[a-z]+ )?day \d\d?$/i.test(cell));
    const undated = below
        .slice(0, first)
        .findIndex((row) => filled(row) > 1 && /^\d+[-/.]\d/.test(row.cells[0] ?? ''));
    return { header: isHeader ? above.cells : [], rows: below.slice(undated < 0 ? first : undated) };
}
