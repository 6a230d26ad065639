import { colors } from '../../theme/colors';
import type { ActivityRow, ReportDay, TaskMark, WeekReport } from '../../types/reports';
import type { Series } from '../reports/chart';
import { moodFacts, pointsFacts } from '../reports/details';
import { completionSeries, messageSeries, moodSeries, pointsSeries } from '../reports/series';
import {
    changeLines,
    formatCardUse,
    formatCoverage,
    formatHelp,
    formatTally,
    headlinesOf,
    MARK_SIGNS,
    MARK_WORDS,
    NO_PATTERNS,
    talkFacts,
} from '../reports/wording';
import { formatRange, formatShortWeekday } from '../time/format';
import { chartSvg, element, group, REPORT_CSS, type Draw, type Printable } from './markup';

const CSS = `${REPORT_CSS}
.figures, .halves { display: flex; gap: 20px; }
.figures { margin-top: 6px; gap: 6px; }
.figures > div, .halves > div { flex: 1; min-width: 0; }
.figures > div { padding: 5px 8px; border: 1px solid ${colors.controlBorder}; border-radius: 12px; }
.value { font-size: 22px; font-weight: 700; }
.name { flex: 1; }
.name, .line { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.brief { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.grid { gap: 2px; border-top: 1px solid ${colors.divider}; }
.mark { flex: none; width: 22px; text-align: center; }
.halves > div:only-child .mark { width: 64px; }
.count { flex: none; width: 58px; text-align: right; white-space: nowrap; }`;

const WIDTH = 690;
const HALF = 334;
const TOP_CARDS = 10;
const MOST_ACTIVITIES = 36;
const MOST_CHANGES = 4;

const lines = (texts: readonly string[], className = 'brief'): string[] =>
    texts.map((text) => element('p', text, className));

const chart = (series: Series, width: number, height: number): string =>
    element('h2', series.title) + chartSvg(series, width, height);

/** Two pages hold only so much, and what is left off is counted. */
function leftOff(count: number, what: string): string {
    return count > 0 ? element('p', `${count} more ${what} in the app.`) : '';
}

function gridHtml(rows: readonly ActivityRow[], days: readonly ReportDay[]): string {
    if (!rows.length) return '';
    const row = (name: string, marks: string[], count: string): string =>
        group('row grid', [
            element('span', name || ' ', 'name'),
            ...marks.map((mark) => element('span', mark || ' ', 'mark')),
            element('span', count || ' ', 'count'),
        ]);
    return group('', [
        row(
            '',
            days.map(({ date }) => formatShortWeekday(date).slice(0, 2)),
            'Done',
        ),
        ...rows.map(({ title, marks, tally }) =>
            row(
                title,
                days.map(({ date }) => (marks[date] ?? []).map((mark) => MARK_SIGNS[mark]).join('')),
                tally.expected ? formatTally(tally) : '',
            ),
        ),
    ]);
}

function firstPage(report: WeekReport): string[] {
    const { shownDays: days, patterns } = report;
    const changes = changeLines(days);
    return [
        element('h1', report.student.name),
        element('p', `Teacher report · ${formatRange(report.range)}`),
        group(
            'figures',
            headlinesOf(report).map(({ label, value, detail, lastWeek }) =>
                group('', [
                    element('b', label),
                    element('p', value, 'value'),
                    ...lines([detail, lastWeek], ''),
                ]),
            ),
        ),
        chart(completionSeries(days), WIDTH, 110),
        ...lines([formatCoverage(report)]),
        ...lines(changes.slice(0, MOST_CHANGES), 'line'),
        leftOff(changes.length - MOST_CHANGES, 'changes'),
        element('h2', 'Patterns'),
        ...lines(patterns.length ? patterns.map(({ text }) => text) : [NO_PATTERNS]),
        group('halves', [
            group('', [chart(messageSeries(days), HALF, 70), ...lines(talkFacts(report))]),
            group('', [chart(pointsSeries(days), HALF, 70), ...lines(pointsFacts(report.points))]),
        ]),
    ];
}

function secondPage(report: WeekReport, draw: Draw): string[] {
    const { shownDays: days, activities } = report;
    const shown = activities.slice(0, MOST_ACTIVITIES);
    const split = shown.length > 20 ? Math.ceil(shown.length / 2) : shown.length;
    const legend = (Object.keys(MARK_WORDS) as TaskMark[]).map(
        (mark) => `${MARK_SIGNS[mark]} ${MARK_WORDS[mark]}`,
    );
    const cards = report.talk.cards
        .slice(0, TOP_CARDS)
        .map((card) =>
            group('row', [
                draw(card.imageUri, 22),
                element('b', card.label, 'name'),
                element('span', formatCardUse(card)),
            ]),
        );
    const moodLines = moodFacts(report.moods, days).map(
        ({ heading, rows }) =>
            `${heading}. ${rows.map(({ title, value }) => `${title}: ${value}`).join('; ')}`,
    );
    return [
        element('h2', `${report.student.name} · by activity, least finished first`, 'line'),
        group('halves', [gridHtml(shown.slice(0, split), days), gridHtml(shown.slice(split), days)]),
        leftOff(activities.length - shown.length, 'activities'),
        ...lines([legend.join(' \u2003'), formatHelp(report)]),
        group('halves', [
            group('', [
                element('h2', 'Top cards'),
                ...(cards.length ? cards : lines(['No cards were used.'])),
            ]),
            group('', [chart(moodSeries(report.moods), HALF, 50), ...lines(moodLines, '')]),
        ]),
        report.staffNote ? element('h2', 'Staff note') + element('p', report.staffNote) : '',
    ];
}

export function teacherPages(title: string, report: WeekReport): Printable {
    return {
        title,
        css: CSS,
        pictures: report.talk.cards.slice(0, TOP_CARDS).map((card) => card.imageUri),
        body: (draw) => group('page', firstPage(report)) + group('page', secondPage(report, draw)),
    };
}
