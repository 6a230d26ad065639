import type { Page } from '@playwright/test';

import { expect, launch, openStudent, setUpClass, spoken, tap, test } from './support/app';

async function sayIWantSnack(page: Page) {
    await tap(page, 'Talk', 'I', 'want', 'snack', 'Speak');
}

const storedRecords = (page: Page) =>
    page.evaluate(async () => {
        const settled = <T>(request: IDBRequest<T>) =>
            new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await settled(indexedDB.open('visual-schedule-records'));
        return (await settled(database.transaction('files').objectStore('files').getAll())).join();
    });

// Each runs in the page, after Test voice has been chosen. `said` is what still reaches a voice.
const faults = [
    { name: 'no voice', said: undefined, cause: () => void (speechSynthesis.getVoices = () => []) },
    {
        name: 'a voice that hangs',
        said: undefined,
        cause: () => void (speechSynthesis.speak = () => undefined),
    },
    {
        name: 'only a network voice',
        said: undefined,
        cause: () => Object.assign(speechSynthesis.getVoices()[0], { localService: false }),
    },
    {
        name: 'a voice that has been removed',
        said: 'I want snack',
        cause: () => Object.assign(speechSynthesis.getVoices()[0], { voiceURI: 'another' }),
    },
];

test.beforeEach(async ({ page }) => {
    await launch(page);
    await setUpClass(page);
    await tap(page, 'Settings', 'Test voice (en-US)');
    await expect.poll(() => spoken(page)).toEqual(['I want snack']);
    await openStudent(page, 'Ari');
});

test('a working voice says each card and the sentence, and shows no large text', async ({ page }) => {
    await sayIWantSnack(page);
    await expect.poll(() => spoken(page)).toEqual(['i', 'want', 'snack', 'I want snack']);
    await page.clock.runFor(2500);
    await expect(page.getByTestId('speech-fallback')).toHaveCount(0);
});

for (const { name, said, cause } of faults) {
    test(`with ${name}, the sentence shows large with its pictures and is saved`, async ({ page }) => {
        await page.evaluate(cause);
        await sayIWantSnack(page);
        const fallback = page.getByTestId('speech-fallback');
        await expect(fallback).toContainText('I want snack');
        await expect(fallback.locator('svg')).toHaveCount(3);
        await expect.poll(() => storedRecords(page)).toContain('"text":"I want snack"');
        expect((await spoken(page)).at(-1)).toBe(said);

        await page.clock.runFor(6000);
        await expect(fallback).toHaveCount(0);
    });
}
