import type { Disk } from '../../types/storage';
import type { Change, CollectionName } from '../../types/store';
import type { Backend } from '../backend';
import { changesAfter, listDocuments, readSlots, replay, slotPaths, touchedBy, writeSlot } from './documents';
import { discard, encode, RESERVE } from './files';
import { entriesIn, FORMAT_FILE, headOf, readLog, type Entry } from './log';
import { createTidy } from './tidy';

export type Journal = Backend & { tidy(): Promise<void> };

export type JournalSurroundings = { clock(): number; newId(): string };

/** Keeps records on a disk that cannot replace a file safely. docs/data.md describes the files. */
export async function openJournal(disk: Disk, { clock, newId }: JournalSurroundings): Promise<Journal> {
    const log = await readLog(disk);
    const nextName = (): string => `${String(++log.lastNumber).padStart(10, '0')}-${newId()}`;

    /** Runs writes that leave nothing at `path` if one of them fails. */
    async function fill(path: string, job: () => Promise<void>): Promise<void> {
        try {
            if (!log.hasFormat) await disk.write(FORMAT_FILE, '');
            log.hasFormat = true;
            await job();
        } catch (cause) {
            await discard(disk, path);
            await discard(disk, RESERVE);
            throw new Error('The device may be out of space. Free some, then try again.', { cause });
        }
    }

    async function append(content: Pick<Entry, 'root' | 'changes' | 'filled'>): Promise<void> {
        const entry: Entry = { name: nextName(), previous: headOf(log).name, written: clock(), ...content };
        const path = `log/${entry.name}.json`;
        await fill(path, () => disk.write(path, encode(entry)));
        log.entries.push(entry);
    }

    /** A drop for each collection that these changes bring into being. */
    async function openings(root: string, changes: readonly Change[]): Promise<Change[]> {
        const known = touchedBy(entriesIn(log, root));
        const drops: Change[] = [];
        for (const collection of new Set(changes.map((change) => change.collection))) {
            if (known.has(collection)) continue;
            const found = await Promise.all(slotPaths(root, collection).map((path) => disk.has(path)));
            if (!found.includes(true)) drops.push({ op: 'drop', collection });
        }
        return drops;
    }

    return {
        async read(name) {
            const { root } = headOf(log);
            const entries = entriesIn(log, root);
            const slots = await readSlots(disk, root, name);
            return replay(slots, name, changesAfter(slots, name, entries));
        },
        async names() {
            const { root } = headOf(log);
            const touched = touchedBy(entriesIn(log, root));
            return [...new Set([...(await listDocuments(disk, root)), ...touched])];
        },
        async write(changes) {
            const { root } = headOf(log);
            await append({ root, changes: [...(await openings(root, changes)), ...changes] });
        },
        async replaceAll(collections) {
            // Without an entry before it, a half-filled folder would look like a lost journal.
            if (!log.lastNumber) await append({ root: log.marker.root, changes: [] });
            const root = nextName();
            const filled: CollectionName[] = [];
            await fill(`data/${root}`, async () => {
                for await (const [name, records] of collections) {
                    const [path] = slotPaths(root, name);
                    await writeSlot(disk, path, { through: root, written: clock(), records });
                    filled.push(name);
                }
            });
            // The folder stays even if this fails, because the entry may have reached the disk.
            await append({ root, changes: [], filled });
            log.damaged = false;
        },
        lostChanges: () => log.damaged,
        tidy: createTidy(disk, log, clock),
    };
}
