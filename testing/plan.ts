import { blankForm } from '../src/domain/plan/forms';
import type { Task, TaskForm } from '../src/types/plan';

export function taskForm(
    title: string,
    startTime: string,
    endTime?: string,
    more: Partial<TaskForm> = {},
): TaskForm {
    return { ...blankForm(startTime), title, endTime, ...more };
}

/** "Math 10:00-10:40" for each task, to compare whole lists at a glance. */
export function lines(tasks: readonly Task[]): string[] {
    return tasks.map(({ title, startTime, endTime }) => `${title} ${startTime}-${endTime ?? ''}`);
}
