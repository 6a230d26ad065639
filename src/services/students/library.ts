import { starterActivities } from '../../data/activities';
import { studentOf } from '../../storage/collections';
import type { Activity, Task } from '../../types/plan';
import type { Draft, Reader } from '../../types/store';

/** The parts of an activity that can say something about a child. */
const DETAILS = ['title', 'imageUri', 'steps', 'choices'] as const;
const HOLDS_TASKS = /^(?:templates|weekdayTasks|days|completions)\//;

type Details = Pick<Activity, (typeof DETAILS)[number]>;
type Use = Details & Pick<Task, 'activityId'>;
type Uses = Map<string, Details[]>;

const asUse = (activity: Activity): Use => ({ ...activity, activityId: activity.id });

function usesIn(value: unknown): Use[] {
    if (typeof value !== 'object' || value === null) return [];
    if ('activityId' in value) return [value as Use];
    return Object.entries(value).flatMap(([key, inner]) =>
        key === 'activity' ? asUse(inner as Activity) : usesIn(inner),
    );
}

function addUses(known: Uses, uses: readonly Use[]): Uses {
    for (const use of uses) {
        if (!known.get(use.activityId)?.push(use)) known.set(use.activityId, [use]);
    }
    return known;
}

function readUses(db: Reader, isOwner: (studentId?: string) => boolean): Use[] {
    return db
        .names()
        .filter((name) => HOLDS_TASKS.test(name) && isOwner(studentOf(name)))
        .flatMap((name) => usesIn(db.list(name)));
}

/** Each detail that none of the uses has gives way to the first use's. With no uses, nothing is left. */
function limitedTo<T extends Details>(item: T, uses: readonly Details[] = []): T | undefined {
    const [first] = uses;
    if (!first) return undefined;
    const unshared = DETAILS.filter(
        (key) => item[key] && !uses.some((use) => JSON.stringify(use[key]) === JSON.stringify(item[key])),
    );
    return { ...item, ...Object.fromEntries(unshared.map((key) => [key, first[key]])) };
}

/**
 * Takes a leaving student's titles, photos, steps and choices out of the class's special days, library and
 * recent activities. Nothing records who added an activity, so the library keeps only what is still in use.
 */
export function forgetActivities(db: Draft, studentId: string): void {
    const own = new Set(readUses(db, (owner) => owner === studentId).map(({ activityId }) => activityId));
    const kept = addUses(new Map(), [
        ...starterActivities.map(asUse),
        ...readUses(db, (owner) => owner !== studentId),
    ]);
    for (const day of db.list('specialDays')) {
        const tasks = day.tasks.flatMap((task) =>
            own.has(task.activityId) ? (limitedTo(task, kept.get(task.activityId)) ?? []) : task,
        );
        if (tasks.length) db.put('specialDays', { ...day, tasks });
        else db.delete('specialDays', day.id);
    }
    addUses(kept, usesIn(db.list('specialDays')));
    for (const stored of db.list('activities')) {
        const activity = limitedTo(stored, kept.get(stored.id));
        if (activity) db.put('activities', activity);
        else db.delete('activities', stored.id);
    }
    for (const recent of db.list('recentActivities')) {
        const activity = limitedTo(recent.activity, kept.get(recent.id));
        if (activity) db.put('recentActivities', { ...recent, activity });
        else db.delete('recentActivities', recent.id);
    }
}
