import { newActivity, starterActivities } from '../../data/activities';
import { nameKey, tidyText } from '../../domain/text/words';
import type { Activity } from '../../types/plan';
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
    const key = nameKey(title);
    return readActivities(db).find((activity) => nameKey(activity.title) === key);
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
