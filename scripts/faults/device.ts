import { createHash } from 'node:crypto';

import { momentOf, toDate } from '../../src/domain/time/dates';
import type { BackupTools } from '../../src/services/backup/format';
import { applyChange, byId } from '../../src/storage/backend';
import { setRepository } from '../../src/storage/current';
import type { Journal } from '../../src/storage/journal';
import { createRepository } from '../../src/storage/repository';
import type { Disk } from '../../src/types/storage';
import type { CollectionName, StoredRecord } from '../../src/types/store';
import { backupTools } from '../../testing/backup-tools';
import { contentsOf, TODAY } from '../../testing/busy-class';
import type { SimulatedDisk } from '../../testing/simulated-disk';

/** A way of keeping records on the simulated disk. */
export type Store = (device: SimulatedDisk) => Promise<Journal>;

export const shippedStore: Store = (device) => device.open();

/** One file for each collection, overwritten in place. The checks must catch this one. */
export const overwritingStore: Store = async ({ disk }) => {
    const pathOf = (name: CollectionName): string => `plain/${name.replaceAll('/', '.')}`;
    const read = async (name: CollectionName): Promise<StoredRecord[]> =>
        JSON.parse((await disk.read(pathOf(name))) ?? '[]') as StoredRecord[];
    return {
        read,
        names: async () =>
            (await disk.list('plain')).map((file) => file.replaceAll('.', '/') as CollectionName),
        async write(changes) {
            for (const change of changes) {
                const records = byId(await read(change.collection));
                applyChange(records, change);
                await disk.write(pathOf(change.collection), JSON.stringify([...records.values()]));
            }
        },
        async replaceAll(collections) {
            await disk.remove('plain');
            for await (const [name, records] of collections)
                await disk.write(pathOf(name), JSON.stringify(records));
        },
        tidy: async () => undefined,
    };
};

/** Photos share the records' disk, and so its faults. */
export function toolsOn(disk: Disk): BackupTools {
    return {
        ...backupTools(),
        photos: {
            async read(name) {
                const text = await disk.read(`photos/${name}`);
                return text === undefined ? undefined : Buffer.from(text, 'base64');
            },
            write: (name, bytes) => disk.write(`photos/${name}`, Buffer.from(bytes).toString('base64')),
            remove: (name) => disk.remove(`photos/${name}`),
            list: () => disk.list('photos'),
        },
    };
}

const now = momentOf(toDate(TODAY, '08:00'));

/** Starts the app on a disk. Ids repeat for the same prefix, so that two runs can be compared. */
export async function launch(store: Store, device: SimulatedDisk, idPrefix: string): Promise<Journal> {
    const journal = await store(device);
    let count = 0;
    setRepository(createRepository(journal, { now: () => now, newId: () => `${idPrefix}${++count}` }));
    return journal;
}

/** A fingerprint of every record, and of every photo that one refers to. */
export async function stateOf(journal: Journal, device: SimulatedDisk): Promise<string> {
    const records = Object.entries(await contentsOf(journal)).join();
    const photos = [...records.matchAll(/"photo:([^"]+)"/g)].map(([, name]) =>
        device.files.get(`photos/${name}`),
    );
    return createHash('sha1').update(records).update(photos.join()).digest('hex');
}
