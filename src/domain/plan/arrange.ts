import type { Task } from '../../types/plan';
import { shiftTime, toMinutes, toTime } from '../time/dates';
import { inTimeOrder, minutesOf, movedTo, numbered } from './times';

/**
 * Puts a task in another's place. The flexible tasks that it passes are re-timed, each keeping its length,
 * and flow round the fixed and closing ones, which stay put.
 */
export function withMoved(tasks: readonly Task[], taskId: string, ontoId: string): Task[] {
    const from = tasks.findIndex(({ id }) => id === taskId);
    const to = tasks.findIndex(({ id }) => id === ontoId);
    const moved = tasks[from];
    if (!moved || to < 0 || to === from) return [...tasks];

    const startOf = (task: Task): number => toMinutes(task.startTime);
    const endOf = (task: Task): number => startOf(task) + minutesOf(tasks, task);
    const [first, last] = [Math.min(from, to), Math.max(from, to)];
    const passed = tasks.slice(first, last + 1);
    const anchors = passed.filter((task) => task !== moved && task.timing !== 'flexible');
    const list = tasks.filter((task) => task !== moved);
    list.splice(to, 0, moved);

    let cursor = Math.min(...passed.map(startOf));
    const retimed = list.map((task, index) => {
        if (index < first || index > last) return task;
        if (anchors.includes(task)) {
            cursor = Math.max(cursor, endOf(task));
            return task;
        }
        if (task !== moved) {
            for (const anchor of anchors) {
                if (startOf(anchor) <= cursor && cursor < endOf(anchor)) cursor = endOf(anchor);
            }
        }
        const start = cursor;
        const [place, nextPlace] = [tasks[index], tasks[index + 1]];
        const gap = place && nextPlace ? Math.max(0, startOf(nextPlace) - endOf(place)) : 0;
        cursor += minutesOf(tasks, task) + gap;
        return movedTo(task, toTime(start));
    });
    return inTimeOrder(numbered(retimed));
}

/** Adds a copy that starts when the original ends. */
export function withDuplicate(tasks: readonly Task[], taskId: string, copyId: string): Task[] {
    return inTimeOrder(
        numbered(
            tasks.flatMap((task) => {
                if (task.id !== taskId) return [task];
                return [
                    task,
                    { ...movedTo(task, shiftTime(task.startTime, minutesOf(tasks, task))), id: copyId },
                ];
            }),
        ),
    );
}

/** The same activity in the new list keeps the old task's id, so that its marks still count, and its note. */
export function withIdsOf(old: readonly Task[], tasks: readonly Task[]): Task[] {
    const spare = [...old];
    return tasks.map((task) => {
        const at = spare.findIndex(({ activityId }) => activityId === task.activityId);
        const [match] = at < 0 ? [] : spare.splice(at, 1);
        return match ? { ...task, id: match.id, note: task.note ?? match.note } : task;
    });
}

/** True unless every list that has tasks holds this activity at this time. */
export function differsBetween(lists: readonly Task[][], { activityId, startTime }: Task): boolean {
    return lists.some(
        (tasks) =>
            tasks.length > 0 &&
            !tasks.some((task) => task.activityId === activityId && task.startTime === startTime),
    );
}
