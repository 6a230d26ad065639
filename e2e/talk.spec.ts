import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { expectAccessible } from './support/access';
import {
    button,
    expect,
    field,
    launch,
    leave,
    openStudent,
    setUpClass,
    shown,
    spoken,
    tap,
    test,
    unlock,
} from './support/app';

const sentence = (page: Page) => page.getByRole('group', { name: 'Sentence' });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

async function startAs(page: Page, student: string, screen: string) {
    await leave(page);
    await openStudent(page, student);
    await tap(page, screen);
}

async function backToStaff(page: Page) {
    await tap(page, 'Back');
    await unlock(page);
}

/** From the dashboard: every stored record of one kind, as an exported backup holds it. */
async function savedRecords(page: Page, ...kinds: string[]) {
    await tap(page, 'Settings');
    const download = page.waitForEvent('download');
    await tap(page, 'Export backup');
    const files = Object.entries(unzipSync(await readFile(await (await download).path())));
    return kinds.map((kind) =>
        files
            .filter(([path]) => path.split('/')[1] === kind)
            .flatMap(([, bytes]) => JSON.parse(strFromU8(bytes))),
    );
}

async function addReward(page: Page, name: string, cost: string) {
    await tap(page, 'Add reward');
    await field(page, 'Name').fill(name);
    await field(page, 'Cost').fill(cost);
    await tap(page, 'Save');
    await expect(button(page, `Edit ${name}`)).toBeVisible();
}

test('a sentence is built, kept, spoken and saved, and a classmate never sees it', async ({ page }) => {
    await launch(page);
    await setUpClass(page, ['Ari', 'Bo']);
    await startAs(page, 'Ari', 'Talk');
    await tap(page, 'Speak', 'I', 'want', 'more', 'Backspace', 'Back', 'Feelings', 'Talk', 'snack', 'Speak');
    await expect(sentence(page)).toHaveText('Iwantsnack');
    await expect
        .poll(async () => (await spoken(page)).slice(-5).map((text) => text.toLowerCase()))
        .toEqual(['i', 'want', 'more', 'snack', 'i want snack']);
    await expectAccessible(page);

    await tap(page, 'Back', 'Back', 'Switch student', 'Bo', 'Talk');
    await expect(sentence(page)).toHaveText('Tap cards to build a sentence.');
    await backToStaff(page);
    const [messages, taps] = await savedRecords(page, 'messages', 'taps');
    expect(messages).toMatchObject([{ text: 'I want snack', date: '2027-01-06' }]);
    expect(taps.map(({ label, count }) => `${label} ${count}`).sort()).toEqual([
        'I 1',
        'more 1',
        'snack 1',
        'want 1',
    ]);
});

test('on a small phone, a full strip still speaks, and buttons reach every page and tab', async ({
    page,
}) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await launch(page);
    await setUpClass(page);
    await startAs(page, 'Ari', 'Talk');
    for (const name of ['I', 'want', 'snack', 'Speak', 'Next page']) {
        await expect(button(page, name)).toBeInViewport({ ratio: 0.9 });
        expect((await button(page, name).boundingBox())?.height).toBeGreaterThanOrEqual(64);
    }
    await button(page, 'more').click({ clickCount: 20 });
    await tap(page, 'help');
    await expect.poll(async () => (await spoken(page)).at(-1)).toBe('help');
    await expect(sentence(page)).toHaveText('more'.repeat(20));

    await tap(page, 'Clear', 'Next page', 'like', 'Other categories', 'Other categories');
    await openTab(page, 'Fun');
    await tap(page, 'bubbles');
    await expect(sentence(page)).toHaveText('likebubbles');
});

const brokenVoices: Record<string, () => void> = {
    'no voice': () => void (window.speechSynthesis.getVoices = () => []),
    'a voice that hangs': () => void (window.speechSynthesis.speak = () => {}),
    'a voice that has been removed': () => {
        const [voice] = window.speechSynthesis.getVoices();
        window.speechSynthesis.getVoices = () => [{ ...voice, voiceURI: 'other', name: 'Other voice' }];
    },
};

for (const [name, breakVoice] of Object.entries(brokenVoices)) {
    test(`with ${name}, the text shows large and the message is saved`, async ({ page }) => {
        await launch(page);
        await setUpClass(page);
        await tap(page, 'Settings', 'Test voice (en-US)');
        await startAs(page, 'Ari', 'Talk');
        await page.evaluate(breakVoice);
        await tap(page, 'I', 'want', 'snack', 'Speak');
        const fallback = page.getByTestId('speech-fallback');
        await expect(fallback.getByText('I want snack')).toHaveCSS('font-size', '38px');
        await expect(fallback.getByTestId('symbol:snack')).toBeVisible();
        await backToStaff(page);
        expect(await savedRecords(page, 'messages')).toMatchObject([[{ text: 'I want snack' }]]);
    });
}

test('staff hide a core word, and add a category and a card for one student', async ({ page }) => {
    await launch(page);
    await setUpClass(page, ['Ari', 'Bo']);
    await tap(page, 'AAC', 'Ari', 'Edit want');
    await expect(button(page, 'Save')).toBeVisible();
    await expect(button(page, 'Delete')).toHaveCount(0);
    await tap(page, 'Cancel', 'Hide want for Ari', 'Add category');
    await field(page, 'Name').fill('  FOOD ');
    await tap(page, 'Save');
    await expect(shown(page, 'There is already a category named Food.')).toBeVisible();
    await field(page, 'Name').fill('Pets');
    await tap(page, 'Teal', 'Save', 'Move Pets earlier', 'Add card', 'Save');
    await expect(shown(page, 'Label is required.')).toBeVisible();
    await field(page, 'Label').fill('<b>Rex</b>');
    await field(page, 'Spoken text').fill('my dog Rex');
    await tap(page, 'Choose picture');
    await field(page, 'Search pictures').fill('dog');
    await tap(page, 'dog', 'Only Ari', 'Save');
    await expect(button(page, 'Edit <b>Rex</b>')).toBeVisible();
    await expectAccessible(page);

    await startAs(page, 'Bo', 'Talk');
    const place = await button(page, 'more').boundingBox();
    await expect(button(page, 'want')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Pets' })).toHaveCount(0);

    await openStudent(page, 'Ari');
    await tap(page, 'Talk');
    expect(await button(page, 'more').boundingBox()).toEqual(place);
    await expect(button(page, 'want')).toHaveCount(0);
    await expect(page.getByRole('tab').nth(7)).toHaveText('Pets');
    await openTab(page, 'Pets');
    await tap(page, '<b>Rex</b>');
    await expect.poll(async () => (await spoken(page)).at(-1)).toBe('my dog Rex');
});

test('a double tap on a face is one check-in, and the reason joins it', async ({ page }) => {
    await launch(page);
    await setUpClass(page);
    await startAs(page, 'Ari', 'Feelings');
    await button(page, 'sad').dblclick();
    await expect(shown(page, 'Thank you')).toBeVisible();
    await tap(page, 'too loud');
    await expect(shown(page, 'I feel sad: too loud')).toBeVisible();
    await expectAccessible(page);
    await backToStaff(page);
    expect(await savedRecords(page, 'moods')).toMatchObject([
        [{ mood: 'sad', reason: { label: 'too loud' } }],
    ]);
});

test('a student asks for rewards, and staff approve only what the points cover', async ({ page }) => {
    await launch(page);
    await setUpClass(page);
    await tap(page, 'Rewards');
    await addReward(page, 'Sticker', '2');
    await addReward(page, 'Bubbles', '3');
    await addReward(page, 'Swing', '5');
    await tap(page, '+ points');
    await field(page, 'Points').fill('1 2');
    await tap(page, 'Give points');
    await expect(shown(page, 'Points must be a whole number from 1 to 999.')).toBeVisible();
    await expect(shown(page, 'Reason is required.')).toBeVisible();
    await field(page, 'Points').fill('3');
    await tap(page, 'Helped a friend', 'Give points');
    await expect(shown(page, 'Ari earned 3 points')).toBeVisible();

    await startAs(page, 'Ari', 'Rewards');
    await expect(shown(page, 'You have 3 points')).toBeVisible();
    await expect(button(page, /^Ask for this/)).toHaveCount(2);
    await expect(shown(page, '2 more to go')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Ask for this: Sticker', 'Ask for this: Bubbles');
    await expect(shown(page, 'You asked. Please wait.')).toHaveCount(2);

    await backToStaff(page);
    await tap(page, 'Rewards', 'Approve Sticker for Ari', 'Approve Bubbles for Ari');
    await expect(shown(page, 'Not enough points')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Decline Bubbles for Ari');
    await expect(shown(page, /^No one is waiting/)).toBeVisible();
    await expect(shown(page, '1 point')).toBeVisible();
});

test('contacts are kept for a student and the class, and a deleted one comes back with Undo', async ({
    page,
}) => {
    await launch(page);
    await setUpClass(page, ['Ari', 'Bo']);
    await tap(page, 'Emergency Contacts', 'Ari');
    for (const [owner, name] of [
        ['Ari', 'Dana Lee'],
        ['the class', 'Front office'],
    ]) {
        await tap(page, `Add contact for ${owner}`);
        await field(page, 'Name').fill(name);
        await field(page, 'Relation').fill('First to call');
        await field(page, 'Phone').fill('ask Sam');
        await tap(page, 'Save');
        await expect(shown(page, /^Phone must be a number/)).toBeVisible();
        await field(page, 'Phone').fill('(555) 010-0199');
        await tap(page, 'Save');
        await expect(button(page, `Call ${name}`)).toBeVisible();
    }
    await tap(page, 'Bo');
    await expect(button(page, 'Call Dana Lee')).toHaveCount(0);
    await tap(page, 'Edit Front office', 'Delete');
    await expect(button(page, 'Call Front office')).toHaveCount(0);
    await tap(page, 'Undo');
    await expect(button(page, 'Call Front office')).toBeVisible();
    await expectAccessible(page);
});
