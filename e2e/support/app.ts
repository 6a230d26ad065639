import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** Every test fails if the app throws, or asks any other origin for anything. */
export const test = base.extend<{ guard: void }>({
    guard: [
        async ({ context, baseURL }, run) => {
            const problems: string[] = [];
            context.on('weberror', (problem) => problems.push(String(problem.error())));
            context.on('request', (request) => {
                const url = request.url();
                if (/^https?:/.test(url) && !url.startsWith(`${baseURL}/`))
                    problems.push(`Request to ${url}`);
            });
            await run();
            expect(problems).toEqual([]);
        },
        { auto: true },
    ],
});

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
    page.getByRole('heading', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true });

export const field = (page: Page, label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Taps buttons, pills and switches by name, inside the open dialog if there is one. */
export async function tap(page: Page, ...names: (string | RegExp)[]) {
    for (const name of names) {
        const dialogs = page.getByRole('dialog');
        const [first, ...others] = (['button', 'radio', 'checkbox', 'switch'] as const).map((role) =>
            page.getByRole(role, { name, exact: true }),
        );
        const control = others.reduce((all, next) => all.or(next), first);
        await control.first().waitFor();
        const inDialog = dialogs.last().locator(control);
        await ((await inDialog.count()) ? inDialog : control).click();
    }
}

const localInstant = (page: Page, at: string) => page.evaluate((text) => new Date(text).getTime(), at);

/** Moves the clock to a local time such as 2027-01-06T08:20. Five minutes or more locks Caregiver Mode. */
export async function setClock(page: Page, at: string) {
    await page.clock.setSystemTime(await localInstant(page, at));
    await page.clock.runFor(1100);
}

/** A local voice that records what it is asked to say. */
function installVoice() {
    const said: string[] = [];
    const voices = [
        { voiceURI: 'test', name: 'Test voice', lang: 'en-US', localService: true, default: true },
    ];
    const engine = Object.assign(new EventTarget(), {
        getVoices: () => voices,
        cancel() {},
        speak(utterance) {
            said.push(utterance.text);
            setTimeout(() => {
                utterance.onstart?.({});
                utterance.onend?.({});
            });
        },
    });
    Object.defineProperty(window, 'speechSynthesis', { value: engine, configurable: true });
    Object.assign(window, {
        said,
        SpeechSynthesisUtterance: function (text) {
            this.text = text;
        },
    });
}

export const spoken = (page: Page) => page.evaluate(() => (window as unknown as { said: string[] }).said);

/** Opens the app with its clock running from a local time. */
export async function launch(page: Page, at = '2027-01-06T08:00', { voice = true } = {}) {
    await page.clock.install({ time: await localInstant(page, at) });
    if (voice) await page.addInitScript(installVoice);
    await page.goto('/');
}

export async function choosePin(page: Page, pin = '1234') {
    await field(page, 'New PIN').fill(pin);
    await field(page, 'PIN again').fill(pin);
    await field(page, 'Reset question').fill('First school?');
    await field(page, 'Answer').fill('Oak Hill');
    await tap(page, 'Save PIN');
}

export async function saveStudent(page: Page, name: string) {
    await field(page, 'Name').fill(name);
    await tap(page, 'Save student');
    await expect(shown(page, `${name} saved`)).toBeVisible();
}

/** From first launch to the dashboard, with the PIN 1234 and these students. */
export async function setUpClass(page: Page, [first, ...others] = ['Ari']) {
    await choosePin(page);
    await saveStudent(page, first);
    if (!others.length) return;
    await tap(page, 'Students');
    for (const name of others) {
        await tap(page, 'Add student');
        await saveStudent(page, name);
    }
    await tap(page, 'Dashboard');
}

/** From the Picker or a student's Home. */
export async function openGate(page: Page) {
    const held = button(page, 'Hold for Caregiver Mode');
    await held.or(button(page, 'Caregiver Mode')).waitFor();
    if (!(await held.count())) return tap(page, 'Caregiver Mode');
    await held.hover();
    await page.mouse.down();
    await page.clock.runFor(2200);
    await page.mouse.up();
}

export async function unlock(page: Page, pin = '1234') {
    await openGate(page);
    await tap(page, ...pin);
    await expect(button(page, 'Leave Caregiver Mode')).toBeVisible();
}

/** From any Caregiver Mode screen. */
export async function leave(page: Page) {
    await button(page, 'Dashboard').or(button(page, 'Leave Caregiver Mode')).waitFor();
    if (await button(page, 'Dashboard').count()) await tap(page, 'Dashboard');
    await tap(page, 'Leave Caregiver Mode');
}

/** From anywhere on a shared device to a student's Home, by way of a reload. */
export async function openStudent(page: Page, name: string) {
    await page.reload();
    await tap(page, name);
}
