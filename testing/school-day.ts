import { starterActivities } from '../src/data/activities';
import { ofStudent } from '../src/storage/collections';
import { transact } from '../src/storage/current';
import type { Target } from '../src/types/day';
import type { Activity, Task } from '../src/types/plan';

export type Lesson = [title: string, startTime: string, endTime?: string];

export const FULL_DAY: Lesson[] = [
    ['Arrival', '08:15'],
    ['Circle time', '08:30'],
    ['Reading', '09:00'],
    ['Snack', '09:40'],
    ['Math', '10:00'],
    ['Music', '10:40'],
    ['Lunch', '11:30'],
    ['Recess', '12:00'],
    ['Writing', '12:30'],
    ['Science', '13:30'],
    ['Pack up', '14:30'],
    ['Bus', '14:45'],
];

export function activityNamed(title: string): Activity {
    const activity = starterActivities.find((one) => one.title === title);
    if (!activity) throw new Error(`No starter activity is called ${title}.`);
    return activity;
}

export function targetNamed(title: string): Target {
    const { id, imageUri } = activityNamed(title);
    return { activityId: id, title, imageUri, occasion: 0 };
}

/** Gives a student a template whose tasks are worth 2 points each. A task's id is its day and title. */
export async function planDay(
    studentId: string,
    lessons = FULL_DAY,
    dayNumber: number | null = null,
): Promise<void> {
    await transact((db) => {
        lessons.forEach(([title, startTime, endTime], order) => {
            const { id: activityId, imageUri, timing } = activityNamed(title);
            const id = `${dayNumber ?? ''}${title}`;
            const task: Task = {
                id,
                activityId,
                title,
                imageUri,
                timing,
                startTime,
                endTime,
                order,
                points: 2,
            };
            db.put(ofStudent('templates', studentId), { id, dayNumber, from: db.now.date, task });
        });
    });
}
