import { newActivity, starterActivities } from '../../data/activities';
import { parsePicture } from '../../domain/pictures/uri';
import { lastsTo } from '../../domain/plan/dated';
import { activityNamed, formOfTask } from '../../domain/plan/forms';
import { statedMinutes } from '../../domain/plan/times';
import { tidyText } from '../../domain/text/words';
import { ofStudent } from '../../storage/collections';
import type { Activity, Pictured, TaskForm } from '../../types/plan';
import type { Draft, Reader } from '../../types/store';

/** The library: the starter set as staff last used it, then their own activities. */
export function readActivities(db: Reader): Activity[] {
    return [
        ...new Map(
            [...starterActivities, ...db.list('activities')].map((activity) => [activity.id, activity]),
        ).values(),
    ];
}

export function findActivity(db: Reader, title: string): Activity | undefined {
    return activityNamed(readActivities(db), title);
}

/** The activity with this title. A new title joins the library with the details given. */
export function ensureActivity(
    db: Draft,
    details: Partial<Omit<Activity, 'id'>> & { title: string },
): Activity {
    const known = findActivity(db, details.title);
    if (known) return known;
    const activity: Activity = {
        id: db.newId(),
        title: tidyText(details.title),
        imageUri: details.imageUri || newActivity.imageUri,
        minutes: details.minutes ?? newActivity.minutes,
        points: details.points ?? newActivity.points,
        timing: details.timing ?? newActivity.timing,
        steps: details.steps,
        choices: details.choices,
    };
    db.put('activities', activity);
    return activity;
}

/** The form's activity, which from now on brings what this use gave it. */
export function rememberActivity(db: Draft, form: TaskForm): Activity {
    const { imageUri, points, timing, steps, choices } = formOfTask(form);
    const known = ensureActivity(db, { title: form.title });
    const activity = {
        ...known,
        imageUri,
        points,
        timing,
        steps,
        choices,
        minutes: statedMinutes(form) ?? known.minutes,
    };
    db.put('activities', activity);
    return activity;
}

/** Once no plan has an activity, the library lets go of its photos, so that they can leave the device. */
export function releasePhotos(db: Draft, activityId: string): void {
    const activity = db.get('activities', activityId);
    if (!activity) return;
    const planned = db
        .list('students')
        .some(({ id }) =>
            [...db.list(ofStudent('templates', id)), ...db.list(ofStudent('weekdayTasks', id))].some(
                (row) => row.task.activityId === activityId && lastsTo(row, db.now.date),
            ),
        );
    if (planned) return;
    const { imageUri } = starterActivities.find(({ id }) => id === activityId) ?? newActivity;
    const drawn = <T extends Pictured>(item: T): T =>
        parsePicture(item.imageUri)?.kind === 'photo' ? { ...item, imageUri } : item;
    db.put('activities', {
        ...drawn(activity),
        steps: activity.steps?.map(drawn),
        choices: activity.choices?.map(drawn),
    });
}
