import type { DayTask, StudentDay } from '../../types/day';
import type { LedgerEntry } from '../../types/points';
import type { DayStatus, ReportDay, ReportSource } from '../../types/reports';
import type { LocalDate, LocalTime, Moment } from '../../types/time';
import { groupsOf, sumOf, tallyOf } from './tally';

const WITH_PERCENT: DayStatus[] = ['counted', 'soFar', 'nothingRecorded', 'extra'];

function isOver(tasks: DayTask[], time: LocalTime): boolean {
    return (
        tasks.every((task) => task.state !== 'open') ||
        tasks.every((task) => (task.endTime ?? task.startTime) < time)
    );
}

function statusOf(day: StudentDay, tasks: DayTask[], addedOn: LocalDate, now: Moment): DayStatus {
    const marked = tasks.some((task) => task.state === 'done' || task.state === 'missed');
    if (day.date < addedOn) return 'notEnrolled';
    if (!day.school.inSession) return marked ? 'extra' : 'noSchool';
    if (day.date > now.date) return 'future';
    if (day.away && !marked) return 'away';
    if (tasks.length === 0) return 'noTasks';
    if (tasks.every((task) => task.state === 'skipped')) return 'allExcused';
    if (day.settled === 'deviceNotUsed' && !marked) return 'deviceNotUsed';
    if (day.date === now.date && !isOver(tasks, now.time)) return 'soFar';
    return marked || day.settled === 'trulyNone' ? 'counted' : 'nothingRecorded';
}

export function pointsFor(ledger: readonly LedgerEntry[], ...reasons: LedgerEntry['reason'][]): number {
    return sumOf(ledger, (entry) => (reasons.includes(entry.reason) ? entry.delta : 0));
}

function byDate<T extends { date: LocalDate }>(
    records: T[],
    orderOf: (record: T) => string,
): Map<string, T[]> {
    const ordered = [...records].sort(
        (a, b) => Number(orderOf(a) > orderOf(b)) - Number(orderOf(a) < orderOf(b)),
    );
    return groupsOf(ordered, (record) => record.date);
}

/** Each date of the source with its status and everything that was recorded on it. */
export function buildDays(source: ReportSource): ReportDay[] {
    const messages = byDate(source.messages, (message) => message.at);
    const moods = byDate(source.moods, (entry) => entry.at);
    const tapsByDate = byDate(source.taps, (taps) => taps.label);
    const ledgerByDate = byDate(source.ledger, (entry) => entry.made.at);

    return source.days.map((day) => {
        const tasks = day.tasks.filter((task) => task.scored);
        const status = statusOf(day, tasks, source.student.createdOn, source.now);
        const tally = tallyOf(tasks);
        const taps = tapsByDate.get(day.date) ?? [];
        const ledger = ledgerByDate.get(day.date) ?? [];
        return {
            date: day.date,
            school: day.school,
            status,
            away: day.away,
            settled: day.settled,
            tally: WITH_PERCENT.includes(status) ? tally : { ...tally, percent: null },
            tasks,
            changes: day.changes,
            messages: messages.get(day.date) ?? [],
            taps,
            tapCount: sumOf(taps, (card) => card.count),
            moods: moods.get(day.date) ?? [],
            ledger,
            earned: pointsFor(ledger, 'task', 'manual', 'reversal'),
            spent: Math.abs(pointsFor(ledger, 'redeem')),
        };
    });
}
