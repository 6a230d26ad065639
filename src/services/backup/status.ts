import { listed } from '../../domain/text/words';
import { formatClock, formatFullDate, formatMonth } from '../../domain/time/format';
import { isDamage } from '../../storage/backend';
import { studentOf } from '../../storage/collections';
import { repository } from '../../storage/current';
import type { CollectionName, Reader } from '../../types/store';
import type { Moment } from '../../types/time';

export function readLastBackup(db: Reader): Moment | undefined {
    return db.get('backups', 'last')?.exported;
}

export async function logBackup(exported: Moment): Promise<void> {
    await repository().put('backups', { id: 'last', exported });
}

export const describeMoment = ({ date, time }: Moment): string =>
    `${formatFullDate(date)} at ${formatClock(time)}`;

export type BackupStatus = { last?: Moment; lostChanges: boolean };

/** Never rejects for damage, because a backup is the way out of it. */
export async function loadBackupStatus(): Promise<BackupStatus> {
    const lostChanges = await repository().inspect(async (source) => source.lostChanges?.() ?? false);
    try {
        return { last: await repository().query(readLastBackup), lostChanges };
    } catch (error) {
        if (isDamage(error)) return { lostChanges };
        throw error;
    }
}

const MOST_NAMED = 6;

/** "moods (Ari, January 2027) and rewards". */
export async function describeCollections(names: readonly CollectionName[]): Promise<string> {
    const students = await repository()
        .list('students')
        .catch(() => []);
    const described = names.slice(0, MOST_NAMED).map((name) => {
        const [kind = '', , month] = name.split('/');
        const owner = students.find(({ id }) => id === studentOf(name))?.name;
        const detail = [owner, month && formatMonth(month)].filter(Boolean).join(', ');
        const words = kind.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
        return detail ? `${words} (${detail})` : words;
    });
    return listed(
        names.length > MOST_NAMED ? [...described, `${names.length - MOST_NAMED} more`] : described,
    );
}
