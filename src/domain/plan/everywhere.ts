import type { Activity, Task } from '../../types/plan';
import type { LocalTime } from '../../types/time';
import { tidyText } from '../text/words';
import { statedMinutes, timesFrom } from './times';

/** Only what is given changes, so each task keeps whatever else makes it its own. */
export type ActivityChanges = Partial<
    Pick<Activity, 'title' | 'imageUri' | 'points' | 'timing' | 'minutes'>
> & { startTime?: LocalTime };

export function withDetails<T extends Task | Activity>(item: T, changes: ActivityChanges): T {
    const {
        title = item.title,
        imageUri = item.imageUri,
        points = item.points,
        timing = item.timing,
    } = changes;
    return { ...item, title: tidyText(title), imageUri, points, timing };
}

/** Changes an activity's tasks in one list. Where it comes twice, one start time cannot suit both, so they stay. */
export function withActivityChanged(
    tasks: readonly Task[],
    activityId: string,
    changes: ActivityChanges,
): Task[] {
    const once = tasks.filter((task) => task.activityId === activityId).length === 1;
    return tasks.map((task) => {
        if (task.activityId !== activityId) return task;
        const start = (once && changes.startTime) || task.startTime;
        return { ...withDetails(task, changes), ...timesFrom(start, changes.minutes ?? statedMinutes(task)) };
    });
}
