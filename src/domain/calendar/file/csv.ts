import type { DateOrder } from '../../../types/calendar';
import { messageOf } from '../../text/words';
import { datesIn, daysBetween, shiftDate } from '../../time/dates';
import { asOneList } from './layouts';
import { requireRoom } from './limits';
import { closureIn, labelIn, type FileEvent } from './meaning';
import { isWeekday, readTable, type Row, type Table } from './table';
import { orderOf, resolveDate, type WrittenDate } from './written-dates';

type Columns = Partial<Record<'end' | 'endTime' | 'label' | 'title' | 'isOpen' | 'isClosed', number>> & {
    start: number;
    categories: number[];
    words: number[];
};

const HEADINGS = {
    end: /\b(?:end|ends|to|until|through|thru|last|finish)\b|^end/i,
    endTime: /^end[ _]?time/i,
    bookkeeping: /creat|modif|updat|remind|^(?:id|#|no\.?|row|week|index|grade|room|location)$/i,
    label: /cycle|rotation|letter|^(?:school |schedule )?day(?:[ _]?(?:#|no\.?|number|type))?$|^schedule$/i,
    title: /subject|title|event|summary|name|holiday|occasion/i,
    category: /categor|type|status|kind/i,
    isOpen: /^(?:school|open|(?:is[ _])?school[ _]day|in[ _]session|students attend)\??$/i,
    isClosed: /^(?:is[ _])?(?:(?:school[ _])?closed|no[ _]school|day[ _]off|holiday)\??$/i,
};
const YES = /^(?:true|yes|y|x)$/i;
const NO = /^(?:false|no|n)$/i;
const NOT_WORDS = /^(?:true|false|yes|no|[ynx]|\d\d?:\d\d.*)$/i;
const MIDNIGHT = /^(?:12:00(?::00)? ?am|0?0:00(?::00)?)$/i;

function columnsOf({ header, rows }: Table): Columns {
    const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    const isHeaded = (column: number, heading: RegExp): boolean => heading.test(header[column] ?? '');
    const mostly = (column: number, test: (cell: string, row: Row) => unknown): boolean => {
        const used = rows.filter(({ cells }) => cells[column]);
        return (
            used.length > 0 &&
            used.filter((row) => test(row.cells[column] ?? '', row)).length * 2 >= used.length
        );
    };
    const all = Array.from({ length: width }, (_, column) => column);
    const useful = all.filter((column) => !isHeaded(column, HEADINGS.bookkeeping));
    const dated = useful.filter((column) => mostly(column, (_, row) => row.dates[column]?.length));
    const start =
        dated.find((column) => !isHeaded(column, HEADINGS.end)) ??
        all.find((column) => rows.some((row) => row.dates[column]?.length)) ??
        0;
    const ends = dated.filter((column) => column !== start);
    const texts = useful.filter(
        (column) =>
            column !== start &&
            !dated.includes(column) &&
            mostly(column, (cell) => !isWeekday(cell) && !NOT_WORDS.test(cell)),
    );
    const words = texts.filter((column) => mostly(column, (cell) => /[^\d.,\s-]/.test(cell)));
    const labels = texts.filter((column) => mostly(column, labelIn));
    // Bare numbers could be anything, so they count as days only by their heading or right after the date.
    const label =
        labels.find((column) => isHeaded(column, HEADINGS.label)) ??
        labels.find((column) => words.includes(column)) ??
        labels.find(
            (column) => column === texts.find((text) => text > start) && (!header.length || !words.length),
        );
    return {
        start,
        label,
        words,
        end: ends.find((column) => isHeaded(column, HEADINGS.end)) ?? (header.length ? undefined : ends[0]),
        endTime: all.find((column) => isHeaded(column, HEADINGS.endTime)),
        isOpen: all.find((column) => isHeaded(column, HEADINGS.isOpen)),
        isClosed: all.find((column) => isHeaded(column, HEADINGS.isClosed)),
        title: words.find((column) => column !== label && isHeaded(column, HEADINGS.title)),
        categories: words.filter((column) => isHeaded(column, HEADINGS.category)),
    };
}

function datesOf(row: Row, { start, end = -1 }: Columns): WrittenDate[] {
    const dates = row.dates[start] ?? [];
    return dates.length ? [...dates, ...(row.dates[end] ?? [])] : [];
}

function wordsOf({ cells }: Row, columns: Columns): Pick<FileEvent, 'title' | 'category'> {
    const { label = -1, title = -1, isOpen = -1, isClosed = -1, words, categories } = columns;
    const others = [title, ...words].filter((column) => column !== label).map((column) => cells[column]);
    const event = others.find(Boolean) ?? '';
    const day = cells[label] ?? '';
    if (YES.test(cells[isClosed] ?? '') || NO.test(cells[isOpen] ?? '')) {
        return { title: event || 'No school', category: 'No school' };
    }
    const category = categories.map((column) => cells[column]).join(' ');
    if (labelIn(day) && closureIn({ title: event }) !== 'said') return { title: day, category };
    const said = [day.replace(/^[-–—]+$/, ''), event].filter(Boolean).join(' - ');
    // With no headings, any other cell may be the one that says "No school".
    return {
        title: said || 'Untitled event',
        category: title < 0 ? `${category} ${others.join(' ')}` : category,
    };
}

function readRow(row: Row, columns: Columns, order: DateOrder, found: FileEvent[]): void {
    const [first, ...rest] = datesOf(row, columns);
    const unread = [columns.start, columns.end ?? -1].find(
        (column) => /\d/.test(row.cells[column] ?? '') && !row.dates[column]?.length,
    );
    // Month headings, notes and totals stand between and below the rows, and are no mistakes.
    const isRemark =
        row.cells.filter(Boolean).length < 2 ||
        /^(?:[a-z]+ \d{4}|\d{1,3})$/i.test(row.cells[columns.start] ?? '');
    if (unread !== undefined && (first || !isRemark)) {
        throw new Error(`“${row.cells[unread]}” is not a date. Write it like 2027-01-06.`);
    }
    if (!first) return;
    const end = resolveDate(rest.at(-1) ?? first, order);
    const from = resolveDate(first, order, end);
    if (end < from) throw new Error('It ends before it starts.');
    const endsAtMidnight = end > from && MIDNIGHT.test(row.cells[columns.endTime ?? -1] ?? '');
    const to = endsAtMidnight ? shiftDate(end, -1) : end;
    const words = wordsOf(row, columns);
    if (/^\s*cancell?ed\s*$/i.test(words.category ?? '') && !/school|class/i.test(words.title)) return;
    requireRoom(found.length + daysBetween(from, to) + 1);
    for (const date of datesIn({ from, to })) found.push({ date, row: row.line, ...words });
}

export function readCsv(text: string, order?: DateOrder): FileEvent[] {
    const table = asOneList(readTable(text));
    const columns = columnsOf(table);
    const knownOrder = order ?? orderOf(table.rows.flatMap((row) => datesOf(row, columns)));
    const found: FileEvent[] = [];
    for (const row of table.rows) {
        try {
            readRow(row, columns, knownOrder, found);
        } catch (cause) {
            throw new Error(`Row ${row.line}: ${messageOf(cause)}`, { cause });
        }
    }
    return found;
}
