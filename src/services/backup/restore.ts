import { isDamage, type Collection } from '../../storage/backend';
import { repository } from '../../storage/current';
import type { PhotoFiles } from '../../types/pictures';
import type { BackupLog } from '../../types/storage';
import type { BackupTools } from './format';
import type { Backup } from './read';

const sameBytes = (a: Uint8Array, b: Uint8Array): boolean =>
    a.length === b.length && a.every((byte, index) => byte === b[index]);

/** Photo names are random, so one that is here already is the same photo, or a broken copy of it. */
async function addPhotos(backup: Backup, photos: PhotoFiles, step: () => Promise<void>): Promise<void> {
    const added: string[] = [];
    try {
        for (const { name, read } of backup.photos) {
            await step();
            const [present, bytes] = [await photos.read(name), read()];
            if (!present) added.push(name);
            if (!present || !sameBytes(present, bytes)) await photos.write(name, bytes);
        }
    } catch (cause) {
        for (const name of added) await photos.remove(name).catch(() => undefined);
        throw new Error(
            'The photos could not be saved, so nothing has changed. Free some space and try again.',
            {
                cause,
            },
        );
    }
}

/** Replaces every record with the backup's, in one commit, and keeps this device's PIN. */
export async function restoreBackup(backup: Backup, tools: BackupTools): Promise<void> {
    let done = 0;
    const step = async (): Promise<void> =>
        tools.onProgress?.(done++ / (backup.photos.length + backup.collections.length));
    const auth = await repository()
        .list('auth')
        .catch((error: unknown) => {
            if (isDamage(error)) return [];
            throw error;
        });
    const log: BackupLog = { id: 'last', exported: backup.exported };

    async function* collections(): AsyncGenerator<Collection> {
        yield ['auth', auth];
        yield ['backups', [log]];
        for (const { name, read } of backup.collections) {
            await step();
            yield [name, read()];
        }
    }

    await addPhotos(backup, tools.photos, step);
    await repository().replaceAll(collections());
}

/** Removes every record, the PIN included, and then every photo. */
export async function deleteAllData(photos: PhotoFiles): Promise<void> {
    await repository().clearAll();
    try {
        for (const name of await photos.list()) await photos.remove(name);
    } catch {
        // The records are gone, so the next launch removes whichever photos are left as unused.
    }
}
