import { existsSync, readFileSync } from 'node:fs';

import {
    button,
    expect,
    launch,
    leave,
    openStudent,
    setClock,
    setUpClass,
    shown,
    tap,
    test,
} from './support/app';
import { addStarterDay, openBuilder } from './support/plan';
import { setRotation } from './support/rotation';

const YEAR = '../shared/calendars/rotations/newtown-2026-27.json';
const DAY = 'Arrival,Circle time,Reading,Snack,Math,Music,Lunch,Recess,Writing,Science,Pack up,Bus'.split(
    ',',
);

test('a real school year is entered, and Day 7 is lived to "All done", kept, and followed by Day 8', async ({
    page,
}) => {
    test.skip(!existsSync(YEAR), 'The published school calendars are not beside the project.');
    await launch(page, '2027-01-06T08:00');
    await setUpClass(page);
    await setRotation(page, JSON.parse(readFileSync(YEAR, 'utf8')).rotation);
    await openBuilder(page, 'Day 7');
    await addStarterDay(page);
    await leave(page);
    await openStudent(page, 'Ari');
    await expect(shown(page, 'Day 7')).toBeVisible();

    for (const title of DAY) {
        await tap(page, new RegExp(`^Now: ${title}`), 'Done');
        await expect(page.getByTestId('celebration-calm')).toBeVisible();
        await tap(page, 'Back');
    }
    await expect(shown(page, 'All done')).toBeVisible();
    await openStudent(page, 'Ari');
    await expect(shown(page, 'All done')).toBeVisible();
    await expect(button(page, '12 points')).toBeVisible();

    await setClock(page, '2027-01-06T23:59:50');
    await page.clock.runFor(15_000);
    await expect(shown(page, 'Day 8')).toBeVisible();
    await expect(shown(page, 'No schedule for today')).toBeVisible();
});
