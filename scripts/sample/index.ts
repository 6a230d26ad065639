import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { counted, messageOf } from '../../src/domain/text/words';
import { dateOf, isDate, shiftDate } from '../../src/domain/time/dates';
import { formatRange } from '../../src/domain/time/format';
import { writeBackup } from '../../src/services/backup/write';
import { backupTools } from '../../testing/backup-tools';
import { generateSample } from './generate';

function wholeNumber(name: string, text: string | undefined, most: number): number | undefined {
    if (text === undefined) return undefined;
    if (/^[1-9]\d*$/.test(text) && Number(text) <= most) return Number(text);
    throw new Error(`--${name} must be a whole number from 1 to ${most}.`);
}

async function main(): Promise<void> {
    const text = { type: 'string' } as const;
    const { values } = parseArgs({
        options: { students: text, weeks: text, until: text, seed: text, out: text },
    });
    const { until = shiftDate(dateOf(new Date()), -1), out = 'build/sample-class.zip' } = values;
    if (!isDate(until)) throw new Error('--until must be a real date, as YYYY-MM-DD.');
    const { students, range } = await generateSample({
        students: wholeNumber('students', values.students, 100),
        weeks: wholeNumber('weeks', values.weeks, 260),
        seed: wholeNumber('seed', values.seed, 2 ** 31),
        until,
    });
    const { bytes, damaged } = await writeBackup(backupTools());
    if (damaged.length) throw new Error(`The backup would leave out records of ${damaged.join(', ')}.`);
    await mkdir(dirname(out), { recursive: true });
    await writeFile(out, bytes);
    const size = `${Math.ceil(bytes.length / 1024)} KB`;
    console.log(`Wrote ${out} (${size}): ${counted(students.length, 'student')}, ${formatRange(range)}.`);
}

main().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
});
