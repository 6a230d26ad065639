import type { MoodSummary, Period, ReportDay, Tally } from '../../types/reports';
import { counted } from '../text/words';
import { formatMonthDay, formatShortWeekday } from '../time/format';
import type { Bar, Series } from './chart';
import { DASH, dayDetails, formatPercent, formatTally } from './wording';

function countBar(day: ReportDay, count: number, captions: string[]): Bar {
    const blank = count === 0 && (day.status === 'future' || day.status === 'notEnrolled');
    return {
        key: day.date,
        label: formatShortWeekday(day.date),
        value: blank ? null : count,
        valueText: blank ? DASH : `${count}`,
        captions: blank ? [] : captions,
    };
}

/** A day that stays out of the total is drawn hollow. */
export function completionSeries(days: readonly ReportDay[]): Series {
    return {
        title: 'Tasks done each day',
        max: 100,
        bars: days.map((day) => ({
            key: day.date,
            label: formatShortWeekday(day.date),
            value: day.tally.percent,
            valueText: formatPercent(day.tally),
            captions: [...(day.school.label ? [day.school.label] : []), ...dayDetails(day)],
            hollow: day.status !== 'counted',
        })),
    };
}

export function messageSeries(days: readonly ReportDay[]): Series {
    return {
        title: 'Messages each day',
        bars: days.map((day) => countBar(day, day.messages.length, [counted(day.tapCount, 'tap')])),
    };
}

export function pointsSeries(days: readonly ReportDay[]): Series {
    return {
        title: 'Points earned each day',
        bars: days.map((day) => countBar(day, day.earned, day.spent ? [`${day.spent} spent`] : [])),
    };
}

export function moodSeries({ counts }: MoodSummary): Series {
    return {
        title: 'Moods chosen',
        bars: counts.map(({ mood, count }) => ({
            key: mood,
            label: mood,
            value: count,
            valueText: `${count}`,
            captions: [],
        })),
    };
}

function weekBar({ range }: Period): Pick<Bar, 'key' | 'label'> {
    return { key: range.from, label: formatMonthDay(range.from) };
}

export function weeklyTallySeries(
    title: string,
    weeks: readonly Period[],
    tallyIn: (week: Period) => Tally,
): Series {
    return {
        title,
        max: 100,
        bars: weeks.map((week) => {
            const tally = tallyIn(week);
            const captions = tally.expected ? [formatTally(tally)] : [];
            return { ...weekBar(week), value: tally.percent, valueText: formatPercent(tally), captions };
        }),
    };
}

export function weeklyCountSeries(
    title: string,
    weeks: readonly Period[],
    countIn: (week: Period) => number,
): Series {
    return {
        title,
        bars: weeks.map((week) => ({
            ...weekBar(week),
            value: countIn(week),
            valueText: `${countIn(week)}`,
            captions: [counted(week.coverage.present, 'day')],
        })),
    };
}
