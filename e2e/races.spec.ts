import type { Page } from '@playwright/test';

import { openClassroom } from '../testing/classroom';
import { planDay } from '../testing/school-day';
import { button, expect, field, launch, setClock, setUpClass, shown, tap, test } from './support/app';
import { launchWithClass } from './support/restore';

async function finishArrival(page: Page) {
    await planDay((await openClassroom('2027-01-06').addStudent('Ari')).id);
    await launchWithClass(page, '2027-01-06T08:20');
    await tap(page, 'Ari', /^Now: Arrival/, 'Done', 'Back');
    await expectArrivalFinished(page);
}

async function expectArrivalFinished(page: Page) {
    await expect(shown(page, 'Wednesday, January 6')).toBeVisible();
    await expect(button(page, /^Now: Circle time/)).toBeVisible();
    await expect(button(page, '2 points')).toBeVisible();
}

test('a clock set a year ahead and back loses nothing from either date', async ({ page }) => {
    await finishArrival(page);
    await setClock(page, '2028-01-06T08:20');
    await expect(shown(page, 'Thursday, January 6')).toBeVisible();
    await tap(page, /^Now: Arrival/, 'Done', 'Back');
    await expect(button(page, '4 points')).toBeVisible();
    await setClock(page, '2027-01-06T08:25');
    await tap(page, /^Now: Circle time/, 'Done', 'Back');
    await expect(button(page, '6 points')).toBeVisible();
    await page.reload();
    await tap(page, 'Ari');
    await expect(button(page, /^Now: Reading/)).toBeVisible();
    await expect(button(page, '6 points')).toBeVisible();
});

test.describe('a new time zone', () => {
    // A zone that Playwright sets cannot be changed while the page is open.
    test.use({ timezoneId: '' });

    test('moves today, and leaves each mark on its own date', async ({ page, context }) => {
        const browser = await context.newCDPSession(page);
        const travel = (timezoneId: string) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
        await travel('America/New_York');
        await finishArrival(page);
        await travel('Pacific/Auckland');
        await expect(shown(page, 'Thursday, January 7')).toBeVisible();
        await expect(button(page, /^Now: Arrival/)).toBeVisible();
        await travel('America/Los_Angeles');
        await expectArrivalFinished(page);
    });
});

test('midnight keeps a half-typed form, and a double tap saves it once', async ({ page }) => {
    await launch(page, '2027-01-06T23:58');
    await setUpClass(page);
    await tap(page, 'Students', 'Add student');
    await field(page, 'Name').fill('Bo');
    await setClock(page, '2027-01-07T00:01');
    await expect(field(page, 'Name')).toHaveValue('Bo');
    await button(page, 'Save student').evaluate((save: HTMLElement) => [save.click(), save.click()]);
    await expect(shown(page, 'Bo saved')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Bo')).toHaveCount(1);
});
