import type { Page } from '@playwright/test';

import {
    button,
    expect,
    field,
    launch,
    leave,
    openStudent,
    setClock,
    setUpClass,
    shown,
    tap,
    unlock,
} from './app';
import { addTask, openBuilder } from './plan';
import { setRotation, skipToday, tapAndSave } from './rotation';

const TASKS = [
    { title: 'Reading', start: '09:00', end: '09:30', points: 2 },
    { title: 'Math', start: '10:00', end: '10:30', points: 3 },
    { title: 'Art', start: '11:00', end: '11:30', points: 1 },
    { title: 'Writing', start: '13:00', end: '13:30', points: 1 },
];

/** From the Picker or a student's Home, to the dashboard at a later time. */
export async function returnAt(page: Page, at: string) {
    await setClock(page, at);
    await unlock(page);
}

async function finishEverything(page: Page) {
    await tap(page, /^Open the day of Ari/);
    for (const { title } of TASKS) {
        // A second Done straight after the first would be taken for a double tap.
        await page.clock.runFor(2000);
        await tap(page, `Done: ${title}`);
        await expect(button(page, `Reopen ${title}`)).toBeVisible();
    }
}

async function asAri(page: Page, words: string[], mood: string) {
    await leave(page);
    await openStudent(page, 'Ari');
    await tap(page, 'Talk', ...words, 'Speak', 'Clear', 'Back', 'Feelings', mood);
    await expect(shown(page, 'Thank you')).toBeVisible();
    await tap(page, 'Back');
}

/**
 * Ari's week of January 4, 2027, ending on the dashboard the Monday after. Bo has no schedule.
 *
 * | Day | Tasks                                      | Points           | Message      | Mood  |
 * | Mon | 3 of 4: all done, then Writing undone      | 7 − 1            | I want snack | happy |
 * | Tue | 2 of 3: Art skipped, Writing not done      | 5                | want more    | sad   |
 * | Wed | snow day                                   |                  |              |       |
 * | Thu | absent                                     |                  |              |       |
 * | Fri | 4 of 4                                     | 7 + 2, 5 spent   | want help    | happy |
 */
export async function liveWeek(page: Page) {
    await launch(page, '2027-01-04T07:30');
    await setUpClass(page, ['Ari', 'Bo']);
    await setRotation(page, { dayCount: 3, startDate: '2027-01-04' });
    await openBuilder(page, 'Every day');
    for (const task of TASKS) await addTask(page, task);
    await tap(page, 'Dashboard', 'Rewards', 'Add reward');
    await field(page, 'Name').fill('Bubbles');
    await tapAndSave(page, 'Save');
    await leave(page);

    await returnAt(page, '2027-01-04T13:10');
    await finishEverything(page);
    await tap(page, 'Reopen Writing');
    await expect(button(page, 'Done: Writing')).toBeVisible();
    await asAri(page, ['I', 'want', 'snack'], 'happy');

    await returnAt(page, '2027-01-05T10:40');
    await tap(page, /^Open the day of Ari/);
    await tapAndSave(page, /^Reading/, 'Independent');
    await tapAndSave(page, /^Math/, 'Prompted');
    await tapAndSave(page, /^Writing/, 'Move on');
    await tap(page, 'Skip');
    await page.getByRole('radio', { name: 'Art', exact: true }).click();
    await tapAndSave(page, 'Apply to 1 student');
    await asAri(page, ['want', 'more'], 'sad');

    await returnAt(page, '2027-01-06T07:00');
    await skipToday(page);
    await leave(page);

    await returnAt(page, '2027-01-07T08:00');
    await tapAndSave(page, /^Open the day of Ari/, 'Absent', 'Apply to 1 student');
    await leave(page);

    await returnAt(page, '2027-01-08T13:10');
    await finishEverything(page);
    await asAri(page, ['want', 'help'], 'happy');
    await tap(page, 'Rewards', 'Ask for this: Bubbles', 'Back');
    await unlock(page);
    await tap(page, 'Rewards', 'Approve Bubbles for Ari', '+ points');
    await field(page, 'Points').fill('2');
    await tapAndSave(page, 'Great effort', 'Give points');
    await leave(page);

    await returnAt(page, '2027-01-11T08:00');
}
