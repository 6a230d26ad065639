import type { Page } from '@playwright/test';

import { button, expect, field, heading, tap } from './app';

type TaskInput = { title: string; start?: string; end?: string; points?: number };

const DEFAULT_POINTS = 1;

/** From the dashboard to the Schedule Builder, on a template such as "Day 1" if one is named. */
export async function openBuilder(page: Page, template?: string) {
    await tap(page, 'Schedules');
    await expect(heading(page, 'Schedule Builder')).toBeVisible();
    if (template) await tap(page, template);
}

export const taskRow = (page: Page, title: string) => page.getByRole('button', { name: `Edit ${title}, ` });

/** The builder's list, as in "Math, 10:00 – 10:40". */
export const taskLines = (page: Page) =>
    page
        .getByRole('button', { name: /^Edit .*, \d/ })
        .evaluateAll((rows) => rows.map((row) => row.ariaLabel?.slice('Edit '.length)));

/** In the builder, on the list that it shows. Times are as in "13:30". */
export async function addTask(page: Page, { title, start, end, points = DEFAULT_POINTS }: TaskInput) {
    await tap(page, 'Add task');
    await field(page, 'Title').fill(title);
    if (start) await field(page, 'Start time').fill(start);
    if (end) await field(page, 'End time').fill(end);
    for (let step = 0; step < Math.abs(points - DEFAULT_POINTS); step++) {
        await tap(page, points > DEFAULT_POINTS ? 'Increase Points' : 'Decrease Points');
    }
    await tap(page, 'Save');
    await expect(button(page, 'Add task')).toBeVisible();
}

/** In the builder, fills an empty list with the 12-task day from Arrival at 8:15 to Bus at 2:45. */
export async function addStarterDay(page: Page) {
    await tap(page, /^Elementary full day/);
    await expect(taskRow(page, 'Arrival')).toBeVisible();
}

/** From the dashboard and back: gives everyone in a class the starter day on the template that is offered. */
export async function giveClassStarterDay(page: Page) {
    await openBuilder(page);
    await addStarterDay(page);
    await tap(page, 'Copy to…');
    const copy = button(page, /^Copy to \d+ schedules?$/);
    await tap(page, (await copy.isEnabled()) ? /^Copy to \d+ schedules?$/ : 'Close');
    await expect(copy).toBeHidden();
    await tap(page, 'Dashboard');
}
