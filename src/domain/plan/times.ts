import type { Task } from '../../types/plan';
import type { LocalTime } from '../../types/time';
import { toMinutes } from '../time/dates';

/** Numbers the tasks as they stand. */
export function numbered(tasks: readonly Task[]): Task[] {
    return tasks.map((task, order) => (task.order === order ? task : { ...task, order }));
}

/** Sorts by start time and renumbers. Tasks that start together keep their order. */
export function inTimeOrder(tasks: readonly Task[]): Task[] {
    return numbered(
        [...tasks].sort((a, b) => toMinutes(a.startTime) - toMinutes(b.startTime) || a.order - b.order),
    );
}

/** A task with no end time lasts until the next one starts. The last such task has no known end. */
export function plannedEnd(tasks: readonly Task[], task: Task): LocalTime | undefined {
    return task.endTime ?? tasks.find((other) => other.startTime > task.startTime)?.startTime;
}
