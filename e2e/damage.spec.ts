import type { Page } from '@playwright/test';

import { button, expect, field, heading, launch, setUpClass, shown, spoken, tap, test } from './support/app';
import { damage, openBusyClass } from './support/stored';

async function expectToTalk(page: Page) {
    await tap(page, 'Talk');
    await button(page, 'want').first().click();
    await tap(page, 'Speak');
    await expect.poll(async () => (await spoken(page)).slice(-2).join()).toMatch(/^want,want/i);
}

async function exportBackup(page: Page) {
    const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export backup')]);
    return download.path();
}

for (const collection of ['students', 'auth']) {
    test(`with damaged ${collection}, Talk opens and a backup mends the class`, async ({ page }) => {
        await launch(page);
        await setUpClass(page);
        await tap(page, 'Settings');
        const backup = await exportBackup(page);
        await damage(page, new RegExp(`^${collection}\\.`));
        await expect(shown(page, new RegExp(`\\(${collection}\\) are damaged`))).toBeVisible();
        await expectToTalk(page);
        await tap(page, 'Back');

        if (collection === 'students') {
            await field(page, 'Caregiver PIN').fill('9999');
            await tap(page, 'Open backup');
            await expect(field(page, 'Caregiver PIN')).toHaveValue('');
            await expect(button(page, 'Export backup')).toHaveCount(0);
            await field(page, 'Caregiver PIN').fill('1234');
            await tap(page, 'Open backup');
        }
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Import backup')]);
        await chooser.setFiles(backup);
        await tap(page, /^(Restore|Replace)/);
        await expect(collection === 'auth' ? field(page, 'New PIN') : button(page, 'Ari')).toBeVisible();
    });
}

const damages = {
    'the cards': /^(cards|categories)\./,
    'everything but the students, the PIN and the cards': /^(?!(students|auth|cards|categories)\.)/,
    'everything but the students and the PIN': /^(?!(students|auth)\.)/,
};

for (const [what, collections] of Object.entries(damages)) {
    test(`Talk opens with ${what} damaged`, async ({ page }) => {
        await openBusyClass(page);
        await damage(page, collections);
        await tap(page, 'Zoë Quixley');
        await expectToTalk(page);
        await expect(heading(page, 'Talk')).toBeVisible();
    });
}

test('Talk opens and goes on speaking when nothing can be written', async ({ page }) => {
    await launch(page);
    await setUpClass(page);
    await page.addInitScript(() => {
        IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
            throw new DOMException('Full', 'QuotaExceededError');
        };
    });
    await page.reload();
    await tap(page, 'Ari');
    await expectToTalk(page);
    await expect(shown(page, /^That was not saved/)).toBeVisible();
    await tap(page, 'help');
    await expect.poll(() => spoken(page)).toContain('help');
});

test('Talk opens when the records cannot be opened and the preferences are garbled', async ({ page }) => {
    await page.addInitScript(() => {
        localStorage.setItem('preferences', '{"broken');
        IDBFactory.prototype.open = () => {
            throw new DOMException('Storage is switched off', 'SecurityError');
        };
    });
    await launch(page);
    await expectToTalk(page);
});
