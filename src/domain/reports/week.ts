import type { Pattern, Period, ReportDay, ReportSource, WeekNote, WeekReport } from '../../types/reports';
import type { DateRange, LocalDate } from '../../types/time';
import { isWithin, shiftDate, weekdayOf, weekOf } from '../time/dates';
import { buildDays } from './days';
import { buildFamilyReport } from './family';
import { buildPeriod } from './period';
import { againstLastWeek, finishedEveryTime, morningsAgainstAfternoons, oftenNotDone } from './task-patterns';
import { cardUsedOften, firstRecordedUse, moodChosenMost } from './voice-patterns';

export const MAX_PATTERNS = 3;

/** Enough to hold 15 school days across a two-week holiday. */
const WEEKS_BACK = 5;

/** The dates that a week's report reads: the weeks before it for patterns, and the next for the family. */
export function spanOfWeek(monday: LocalDate): DateRange {
    return { from: shiftDate(monday, -7 * WEEKS_BACK), to: shiftDate(monday, 13) };
}

function isShown(day: ReportDay): boolean {
    const records = day.messages.length + day.tapCount + day.moods.length + day.ledger.length;
    return weekdayOf(day.date) <= 5 || day.school.inSession || day.status === 'extra' || records > 0;
}

export function buildWeekReport(
    source: ReportSource,
    monday: LocalDate,
    { note, classmates = [] }: { note?: WeekNote; classmates?: readonly string[] } = {},
): WeekReport {
    const days = buildDays(source);
    const week = buildPeriod(source, days, weekOf(monday));
    const lastWeek = buildPeriod(source, days, weekOf(shiftDate(monday, -7)));
    const history = days.filter((day) => day.date <= week.range.to);
    const shownDays = week.days.filter(isShown);
    const following = weekOf(shiftDate(monday, 7));
    const findFirstUse = (period: Period): Pattern[] => firstRecordedUse(period, history, source.firstUses);

    return {
        ...week,
        student: source.student,
        shownDays,
        lastWeek,
        patterns: [
            ...(week.coverage.counted > 0 ? oftenNotDone(history).slice(0, 2) : []),
            ...againstLastWeek(week, lastWeek),
            ...morningsAgainstAfternoons(week),
            ...findFirstUse(week),
            ...finishedEveryTime(week),
            ...cardUsedOften(week),
            ...moodChosenMost(week),
        ].slice(0, MAX_PATTERNS),
        staffNote: note?.staffNote,
        family: buildFamilyReport({
            student: source.student,
            classmates,
            week,
            shownDays,
            lastWeek,
            nextWeek: days.filter(
                (day) => isWithin(day.date, following) && (weekdayOf(day.date) <= 5 || day.school.inSession),
            ),
            findFirstUse,
            note,
        }),
    };
}
