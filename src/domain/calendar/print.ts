import type { Paper } from '../../types/device';
import { escapeHtml, printPage } from '../print/html';
import { weekdayOf } from '../time/dates';
import { formatMonth } from '../time/format';
import { isClosure, SHORT_WEEKDAYS, type MonthDay } from './describe';

export type PrintedMonth = { month: string; days: MonthDay[] };

const css = `
section { break-inside: avoid; }
section + section { break-before: page; }
h1 { margin: 0; font-size: 28pt; }
p { margin: 2pt 0 12pt; font-size: 12pt; }
table { width: 99.5%; table-layout: fixed; border-collapse: collapse; }
th { padding: 5pt; font-size: 11pt; }
td { height: 92pt; padding: 5pt; border: 0.75pt solid; vertical-align: top; font-size: 11pt; }
td:empty { border: none; }
b, i { display: block; margin-top: 12pt; text-align: center; }
b { font-size: 15pt; }
b.long { font-size: 10pt; }
i { font-size: 10pt; }`;

const LONG_LABEL = 7;

function cellOf(day: MonthDay | undefined): string {
    if (!day) return '<td></td>';
    const long = (day.label?.length ?? 0) > LONG_LABEL ? ' class="long"' : '';
    const label = day.label ? `<b${long}>${escapeHtml(day.label)}</b>` : '';
    const notes = [
        isClosure(day) && 'No school',
        day.inSession && !day.label && 'School',
        day.inSession && day.mark === 'extra' && 'Make-up day',
    ];
    const note = notes.find(Boolean);
    return `<td>${Number(day.date.slice(8))}${label}${note ? `<i>${note}</i>` : ''}</td>`;
}

function pageOf({ month, days }: PrintedMonth, subtitle: string): string {
    const cells = [...Array<undefined>(weekdayOf(`${month}-01`) - 1), ...days].map(cellOf);
    const weeks = Array.from({ length: Math.ceil(cells.length / 7) }, (_, week) =>
        cells.slice(week * 7, week * 7 + 7),
    );
    return `<section><h1>${formatMonth(month)}</h1><p>${escapeHtml(subtitle)}</p><table>
<tr>${SHORT_WEEKDAYS.map((name) => `<th scope="col">${name}</th>`).join('')}</tr>
${weeks.map((week) => `<tr>${week.join('')}</tr>`).join('\n')}
</table></section>`;
}

/** One page for each month, in black and white. */
export function calendarHtml(months: readonly PrintedMonth[], title: string, paper: Paper): string {
    return printPage({ title, css, paper, body: months.map((month) => pageOf(month, title)).join('') });
}
