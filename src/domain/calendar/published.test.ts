import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

// Real schools' years belong to other people, so they are read from beside the project where they exist.
const folder = resolve(__dirname, '../../../../shared/calendars/rotations');
const present = existsSync(folder);

// A process has one time zone, so each zone gets its own, which also shows that plain Node can import this.
const NUMBER_EVERY_DATE = `
    const { dayNumberOn } = require(${JSON.stringify(join(__dirname, 'index.ts'))});
    const years = JSON.parse(require('node:fs').readFileSync(0, 'utf8')).map((rotation) => {
        const numbers = {};
        for (let day = -30; day < 400; day++) {
            const date = new Date(Date.parse(rotation.startDate) + day * 864e5).toISOString().slice(0, 10);
            numbers[date] = dayNumberOn(rotation, date) ?? undefined;
        }
        return numbers;
    });
    console.log(JSON.stringify(years));`;

(present ? describe : describe.skip)('published school years', () => {
    test.each(['America/New_York', 'Pacific/Auckland', 'Asia/Kolkata'])(
        'every date gets its published number, and no other date gets one, in %s',
        (TZ) => {
            const years = readdirSync(folder).map((name) =>
                JSON.parse(readFileSync(join(folder, name), 'utf8')),
            );
            const output = execFileSync(process.execPath, ['--import', 'tsx', '-e', NUMBER_EVERY_DATE], {
                env: { ...process.env, TZ },
                input: JSON.stringify(years.map((year) => year.rotation)),
                encoding: 'utf8',
            });
            expect(years.length).toBeGreaterThan(0);
            expect(JSON.parse(output)).toEqual(years.map((year) => year.published));
        },
    );
});
