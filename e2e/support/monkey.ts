import type { Page } from '@playwright/test';

import { seededRandom } from '../../testing/seeded';

/** Runs inside the page, because a round trip for each tap would take minutes. */
async function tapWith(rolls: number[][]) {
    const titles = new Set<string>();
    const visible = (selector: string) =>
        [...document.querySelectorAll<HTMLElement>(selector)].filter((element) => element.checkVisibility());
    const controls = () =>
        visible(
            ':is(button, [role=button], [role=tab], [role=radio], [role=checkbox]):not([aria-disabled=true])',
        );
    const { port1, port2 } = new MessageChannel();
    const breathe = () =>
        new Promise((resolve) => {
            port1.onmessage = resolve;
            port2.postMessage(0);
        });

    for (const [count, [leaving, pick]] of rolls.entries()) {
        const end = (why: string) => ({ problem: `${why} after ${count} taps`, titles: [...titles] });
        const patience = performance.now() + 10_000;
        let choices = controls();
        while (!choices.length && performance.now() < patience) choices = await breathe().then(controls);
        if (!choices.length) return end('A dead end');
        // The odds favour Back, or else the monkey would spend all its taps among Talk's cards.
        const back = leaving < 0.08 && choices.find((control) => control.ariaLabel === 'Back');
        (back || choices[Math.floor(pick * choices.length)]).click();
        await breathe();
        for (const title of visible('[role=heading]')) titles.add(title.textContent);
        if (document.querySelector('[aria-label="Leave Caregiver Mode"]')) return end('Caregiver Mode');
        if (document.body.textContent.includes('a grown-up')) return end('A failed screen');
    }
    return { problem: undefined, titles: [...titles] };
}

/** Taps whatever is on screen. It gives the first problem, if any, and every heading that it saw. */
export function tapAtRandom(page: Page, taps: number, seed: number) {
    const random = seededRandom(seed);
    return page.evaluate(
        tapWith,
        Array.from({ length: taps }, () => [random(), random()]),
    );
}
