import type { DayTask, Slot } from '../../types/day';
import type { LocalTime } from '../../types/time';

export const isOpen = (task: DayTask): boolean => task.state === 'open';

/** The first open task that has started, or else the first that is still to come. */
export function currentTask(tasks: readonly DayTask[], time: LocalTime): DayTask | undefined {
    return tasks.find((task) => isOpen(task) && task.startTime <= time) ?? tasks.find(isOpen);
}

export function nextTask(tasks: readonly DayTask[], time: LocalTime): DayTask | undefined {
    const current = currentTask(tasks, time);
    return current && tasks.slice(tasks.indexOf(current) + 1).find(isOpen);
}

/** A task with no end time lasts until the next one starts. The day's last may have no end. */
export function endOf(tasks: readonly Slot[], task: Slot): LocalTime | undefined {
    if (task.endTime) return task.endTime;
    const later = tasks.slice(tasks.findIndex(({ id }) => id === task.id) + 1);
    return later.find((other) => !other.interrupts && other.startTime > task.startTime)?.startTime;
}

/** Open tasks whose time is over. */
export function overdueTasks(tasks: readonly DayTask[], time: LocalTime): DayTask[] {
    return tasks.filter((task) => {
        const end = endOf(tasks, task);
        return isOpen(task) && task.scored && end !== undefined && end <= time;
    });
}

/** Tasks done, out of those that are expected. */
export function progressOf(tasks: readonly DayTask[]): { done: number; expected: number } {
    const expected = tasks.filter((task) => task.scored && task.state !== 'skipped');
    return { done: expected.filter((task) => task.state === 'done').length, expected: expected.length };
}
