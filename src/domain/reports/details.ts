import type {
    ActivityRow,
    ClassRow,
    GroupTally,
    MoodSummary,
    Period,
    PointsSummary,
    ReportDay,
} from '../../types/reports';
import { counted, listed } from '../text/words';
import { formatShortWeekday, formatWeekday } from '../time/format';
import { countMoods } from './moods';
import { sumOf } from './tally';
import {
    dayDetails,
    formatMoods,
    formatPercent,
    formatPointsSum,
    formatShare,
    formatTally,
    MARK_WORDS,
    STATUS_WORDS,
} from './wording';

export type FactGroup = { heading: string; rows: { title: string; value: string; imageUri?: string }[] };

/** "Math, 3 of 4. Mon done, Tue not done…", for a screen reader. */
export function describeActivity({ title, tally, marks }: ActivityRow): string {
    const days = Object.entries(marks).map(
        ([date, ofDay = []]) =>
            `${formatShortWeekday(date)} ${listed(ofDay.map((mark) => MARK_WORDS[mark]))}`,
    );
    return `${title}${tally.expected ? `, ${formatTally(tally)}` : ''}. ${days.join(', ')}`;
}

export function formatGroup({ days, tally }: GroupTally): string {
    return `${formatShare(tally)} · ${counted(days, 'day')}`;
}

/** Moods by day, by time of day and by reason. Empty rows and groups are left out. */
export function moodFacts({ byTime, reasons }: MoodSummary, days: readonly ReportDay[]): FactGroup[] {
    const groups: FactGroup[] = [
        {
            heading: 'Each day',
            rows: days.map((day) => ({
                title: formatWeekday(day.date),
                value: formatMoods(countMoods(day.moods)),
            })),
        },
        {
            heading: 'Time of day',
            rows: byTime.map(({ label, counts }) => ({ title: label, value: formatMoods(counts) })),
        },
        {
            heading: 'Reasons given',
            rows: reasons.map(({ label, imageUri, mood, count }) => ({
                title: label,
                imageUri,
                value: `with ${mood}, ${counted(count, 'time')}`,
            })),
        },
    ];
    return groups
        .map(({ heading, rows }) => ({ heading, rows: rows.filter((row) => row.value) }))
        .filter(({ rows }) => rows.length > 0);
}

export function pointsFacts(points: PointsSummary): string[] {
    const line = (heading: string, entries: PointsSummary['awards']): string[] =>
        entries.length
            ? [`${heading}: ${entries.map(({ label, delta }) => `${label} (${Math.abs(delta)})`).join(', ')}`]
            : [];
    return [
        formatPointsSum(points),
        ...line('Awarded by staff', points.awards),
        ...line('Rewards', points.rewards),
    ];
}

export function classRowDetail({ tally, coverage, talk, moods, points }: Period): string {
    const tasks = tally.expected ? `${formatTally(tally)} tasks` : 'No finished days';
    const records = [
        counted(talk.messages, 'message'),
        counted(moods.total, 'check-in'),
        counted(points.earned, 'point'),
    ];
    return `${tasks} · present ${coverage.present} of ${counted(coverage.schoolDays, 'day')}\n${records.join(' · ')}`;
}

export function classGaps(rows: readonly ClassRow[]): string {
    const days = sumOf(rows, (row) => row.week.coverage.unsettled);
    const notes = rows.filter((row) => !row.hasFamilyNote).length;
    const gaps = [
        days ? `${counted(days, 'day has', 'days have')} nothing recorded.` : '',
        notes ? `${counted(notes, 'family page has', 'family pages have')} no note.` : '',
    ];
    return gaps.filter(Boolean).join(' ') || 'Every day is settled and every family page has a note.';
}

/** "82% · 9 of 11 · 1 excused", or why the day has no percentage. */
export function dayHeadline(day: ReportDay): string {
    return [...(day.tally.percent === null ? [] : [formatPercent(day.tally)]), ...dayDetails(day)].join(
        ' · ',
    );
}

export function dayTotals({ messages, tapCount, moods, earned }: ReportDay): string {
    const talk = `${counted(messages.length, 'message')} · ${counted(tapCount, 'card tap')}`;
    return `${talk}\n${counted(moods.length, 'check-in')} · ${counted(earned, 'point')} earned`;
}

/** How a school day without marks stands. Undefined for a day that needs no word from staff. */
export function settlementOf({ status, settled, tally }: ReportDay): string | undefined {
    if (status === 'nothingRecorded' || status === 'deviceNotUsed') return STATUS_WORDS[status];
    return status === 'counted' && settled === 'trulyNone' && tally.done === 0
        ? 'Counted as none done'
        : undefined;
}
