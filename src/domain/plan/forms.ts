import { newActivity } from '../../data/activities';
import type { Activity, Pictured, Task, TaskForm } from '../../types/plan';
import type { LocalTime } from '../../types/time';
import { nameKey, tidyText } from '../text/words';
import { isSame } from './dated';
import { timesFrom } from './times';

export const MAX_STEPS = 12;
export const MAX_CHOICES = 4;

/** What an activity brings to a task: its picture, length and flags. */
export function formOfActivity(activity: Omit<Activity, 'id'>, startTime: LocalTime): TaskForm {
    const { title, imageUri, points, timing, steps, choices, minutes } = activity;
    return { title, imageUri, ...timesFrom(startTime, minutes), points, timing, steps, choices };
}

export function blankForm(startTime: LocalTime): TaskForm {
    return formOfActivity({ ...newActivity, title: '' }, startTime);
}

function tidyParts(parts: Pictured[] | undefined): Pictured[] | undefined {
    return parts?.length
        ? parts.map(({ title, imageUri }) => ({ title: tidyText(title), imageUri }))
        : undefined;
}

/** Only a task's own fields, tidied, and always in the same order. */
export function formOfTask(task: TaskForm): TaskForm {
    const { imageUri, startTime, endTime, points, timing } = task;
    return {
        title: tidyText(task.title),
        imageUri,
        startTime,
        endTime,
        points,
        timing,
        note: task.note?.trim() || undefined,
        steps: tidyParts(task.steps),
        choices: tidyParts(task.choices),
    };
}

export function taskOf(form: TaskForm, id: string, activityId: string, order = 0): Task {
    return { id, activityId, ...formOfTask(form), order };
}

/**
 * Activities whose titles hold the text, those that begin with it first. A whole title is followed by the
 * rest of the library, nearest in length first, as things to swap it for.
 */
export function suggestActivities(activities: readonly Activity[], text: string): Activity[] {
    const key = nameKey(text);
    const named = activityNamed(activities, text);
    const placeIn = ({ title }: Activity): number => nameKey(title).indexOf(key);
    const apart = ({ minutes }: Activity): number => Math.abs(minutes - (named?.minutes ?? 0));
    return [
        ...activities.filter((activity) => placeIn(activity) === 0),
        ...activities.filter((activity) => placeIn(activity) > 0),
        ...activities
            .filter((activity) => named && placeIn(activity) < 0)
            .sort((a, b) => apart(a) - apart(b)),
    ];
}

const BROUGHT = ['imageUri', 'endTime', 'points', 'timing', 'steps', 'choices'] as const;

/** A new task's form as its title is typed. A known title brings its details, apart from any set by hand. */
export function withTypedTitle(form: TaskForm, title: string, activities: readonly Activity[]): TaskForm {
    const [was, now] = [form.title, title].map((text) =>
        formOfActivity(activityNamed(activities, text) ?? { ...newActivity, title }, form.startTime),
    );
    const untouched = BROUGHT.filter((field) => isSame(form[field], was?.[field]));
    return { ...form, ...Object.fromEntries(untouched.map((field) => [field, now?.[field]])), title };
}

export function activityNamed(activities: readonly Activity[], title: string): Activity | undefined {
    const key = nameKey(title);
    return activities.find((activity) => nameKey(activity.title) === key);
}
