import type { DayTask } from '../../types/day';
import type { ReportDay, Tally } from '../../types/reports';

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
    return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** Groups in order of first appearance. No group is empty. */
export function groupsOf<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, [T, ...T[]]> {
    const groups = new Map<string, [T, ...T[]]>();
    for (const item of items) {
        const group = groups.get(keyOf(item));
        if (group) group.push(item);
        else groups.set(keyOf(item), [item]);
    }
    return groups;
}

/** Rounding never turns "nearly all" into 100 or "hardly any" into 0. */
export function percentOf(part: number, whole: number): number | null {
    if (whole === 0) return null;
    const percent = Math.round((100 * part) / whole);
    return part > 0 && part < whole ? Math.min(99, Math.max(1, percent)) : percent;
}

export function tallyOf(tasks: readonly DayTask[]): Tally {
    const done = tasks.filter((task) => task.state === 'done').length;
    const excused = tasks.filter((task) => task.state === 'skipped').length;
    const expected = tasks.length - excused;
    return { done, expected, excused, percent: percentOf(done, expected) };
}

export function countedDays(days: readonly ReportDay[]): ReportDay[] {
    return days.filter((day) => day.status === 'counted');
}

export function countedTasks(days: readonly ReportDay[]): DayTask[] {
    return countedDays(days).flatMap((day) => day.tasks);
}
