import { newActivity } from '../../data/activities';
import type { Task } from '../../types/plan';
import type { LocalTime } from '../../types/time';
import { shiftTime, toMinutes } from '../time/dates';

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

type Timed = Pick<Task, 'startTime' | 'endTime'>;

export function statedMinutes({ startTime, endTime }: Timed): number | undefined {
    return endTime ? toMinutes(endTime) - toMinutes(startTime) : undefined;
}

export function minutesOf(tasks: readonly Task[], task: Task): number {
    return statedMinutes({ ...task, endTime: plannedEnd(tasks, task) }) ?? newActivity.minutes;
}

/** The times of a task of some length. There is no end without a length, or with no room before midnight. */
export function timesFrom(startTime: LocalTime, minutes: number | undefined): Timed {
    const endTime = minutes ? shiftTime(startTime, minutes) : undefined;
    return { startTime, endTime: endTime && endTime > startTime ? endTime : undefined };
}

export function movedTo<T extends Timed>(task: T, startTime: LocalTime): T {
    return { ...task, ...timesFrom(startTime, statedMinutes(task)) };
}

const FIRST_START = '08:15';

/** A new task starts when the last one ends. */
export function nextStart(tasks: readonly Task[]): LocalTime {
    const last = tasks.at(-1);
    return last ? shiftTime(last.startTime, minutesOf(tasks, last)) : FIRST_START;
}

/** The other tasks that run at the same time as this one. */
export function overlapsOf(tasks: readonly Task[], task: Task): Task[] {
    const runsInto = (a: Task, b: Task): boolean =>
        a.startTime <= b.startTime && b.startTime < (a.endTime ?? a.startTime);
    return tasks.filter(
        (other) =>
            other.id !== task.id &&
            (other.startTime === task.startTime || runsInto(task, other) || runsInto(other, task)),
    );
}
