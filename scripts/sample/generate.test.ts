import { datesIn, weekdayOf } from '../../src/domain/time/dates';
import { readBackup } from '../../src/services/backup/read';
import { writeBackup } from '../../src/services/backup/write';
import { readDay } from '../../src/services/day/read';
import { readBalance } from '../../src/services/points/ledger';
import { listMonths } from '../../src/storage/collections';
import { query } from '../../src/storage/current';
import { asFile, backupTools } from '../../testing/backup-tools';
import { generateSample } from './generate';

async function backupOf(seed: number) {
    await generateSample({ students: 2, weeks: 1, seed });
    return Buffer.from((await writeBackup(backupTools())).bytes).toString('base64');
}

test('the seed decides every record', async () => {
    const first = await backupOf(1);
    expect(await backupOf(1)).toBe(first);
    expect(await backupOf(2)).not.toBe(first);
});

test('a winter term has every kind of day, adds up, and makes a backup that reads back', async () => {
    const { students, range } = await generateSample({ students: 6, weeks: 8, until: '2027-03-05' });
    const weekdays = datesIn(range).filter((date) => weekdayOf(date) <= 5);
    const days = await query((db) =>
        students.flatMap(({ id }) => weekdays.map((date) => readDay(db, id, date))),
    );
    expect(days.some((day) => day.away)).toBe(true);
    expect(days.some((day) => day.changes.length && !day.absence)).toBe(true);
    expect(days.some((day) => !day.school.inSession)).toBe(true);

    for (const { id } of students) {
        const ledger = await query((db) => listMonths(db, 'ledger', id, range));
        expect(ledger.map(({ reason }) => reason)).toEqual(expect.arrayContaining(['task', 'redeem']));
        expect(await query((db) => readBalance(db, id))).toBe(
            ledger.reduce((sum, { delta }) => sum + delta, 0),
        );
    }

    const { bytes, damaged } = await writeBackup(backupTools());
    expect(damaged).toEqual([]);
    await expect(readBackup(asFile(bytes), backupTools())).resolves.toBeDefined();
});
