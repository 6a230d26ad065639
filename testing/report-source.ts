import { defaultSupports } from '../src/data/supports';
import { datesIn, momentOf, toDate, toTime, weekdayOf } from '../src/domain/time/dates';
import type { DayTask, StudentDay } from '../src/types/day';
import type { ReportSource } from '../src/types/reports';
import type { DateRange, LocalDate } from '../src/types/time';

const STATES: Record<string, DayTask['state']> = { d: 'done', m: 'missed', s: 'skipped', o: 'open' };

/** One letter for each task: done, missed, skipped or open. They fill 9:00 to 15:00, half before noon. */
export function tasksOf(letters: string): DayTask[] {
    return [...letters].map((letter, order) => ({
        id: `task${order}`,
        activityId: `activity${order}`,
        title: `Activity ${order + 1}`,
        imageUri: 'symbol:reading',
        startTime: toTime(540 + (360 * order) / letters.length),
        endTime: toTime(540 + (360 * (order + 1)) / letters.length),
        points: 1,
        order,
        timing: 'flexible',
        scored: true,
        state: STATES[letter] ?? 'open',
    }));
}

/** A Monday-to-Friday student, seen at the end of the range's last day. */
export function sourceOf(
    range: DateRange,
    lettersOn: (date: LocalDate) => string,
    extra: Partial<ReportSource> = {},
): ReportSource {
    const days = datesIn(range).map((date): StudentDay => {
        const inSession = weekdayOf(date) <= 5;
        return {
            studentId: 'ari',
            date,
            school: { inSession, dayNumber: null, label: null },
            tasks: inSession ? tasksOf(lettersOn(date)) : [],
            changes: [],
            away: false,
        };
    });
    return {
        student: {
            id: 'ari',
            name: 'Ari',
            speechRate: 1,
            createdAt: '2020-01-01T12:00:00.000Z',
            createdOn: '2020-01-01',
            supports: defaultSupports,
        },
        now: momentOf(toDate(range.to, '23:59')),
        days,
        messages: [],
        taps: [],
        moods: [],
        firstUses: [],
        ledger: [],
        balance: 0,
        ...extra,
    };
}
