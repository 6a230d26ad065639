import type { Disk } from '../../types/storage';
import type { CollectionName } from '../../types/store';
import { changesAfter, readSlots, replay, touchedBy, writeSlot } from './documents';
import { discard, hasSettled, RESERVE } from './files';
import { entriesIn, headOf, markerFile, type Entry, type Log } from './log';

const RESERVE_BYTES = 256 * 1024;

/**
 * Moves the journal into the documents. Each call does whatever is safe by now and returns. Every step
 * goes by the age of a file, so a later launch carries on where a short one stopped.
 */
export function createTidy(disk: Disk, log: Log, clock: () => number): () => Promise<void> {
    let swept: string | undefined;

    /** Removes what the marker has made needless. */
    async function sweep(): Promise<void> {
        const { marker } = log;
        if (swept === marker.name || !hasSettled(marker.written, clock())) return;
        for (const file of await disk.list('log')) {
            const [name = ''] = file.split('.');
            if (name <= marker.name && file !== markerFile(marker)) await disk.remove(`log/${file}`);
        }
        for (const folder of await disk.list('data')) {
            if (folder !== marker.root && folder < marker.name) await disk.remove(`data/${folder}`);
        }
        swept = marker.name;
        if (await disk.has(RESERVE)) return;
        await disk.write(RESERVE, ' '.repeat(RESERVE_BYTES)).catch(() => discard(disk, RESERVE));
    }

    /** The goal stays put while new commits arrive, or a busy class would never reach it. */
    async function chooseGoal(): Promise<Entry | undefined> {
        const entries = entriesIn(log, headOf(log).root);
        const begun = entries.find((entry) => entry.name === log.goal);
        if (begun) return begun;
        const young = entries.findIndex((entry) => !hasSettled(entry.written, clock()));
        const goal = young < 0 ? entries.at(-1) : entries[young - 1];
        if (goal) await disk.write(`log/${goal.name}.goal`, '');
        log.goal = goal?.name;
        return goal;
    }

    /** Brings one document up to the goal. Once the disk has had time to keep it, returns its old slot. */
    async function fold(name: CollectionName, goal: Entry, batch: Entry[]): Promise<string | undefined> {
        const slots = await readSlots(disk, goal.root, name);
        if (slots.newest && !hasSettled(slots.newest.written, clock())) return undefined;
        const changes = changesAfter(slots, name, batch);
        if (!changes.length) return slots.spare;
        const records = replay(slots, name, changes);
        await writeSlot(disk, slots.spare, { through: goal.name, written: clock(), records });
        return undefined;
    }

    return async () => {
        await sweep();
        const goal = await chooseGoal();
        if (!goal) return;
        const batch = entriesIn(log, goal.root).filter((entry) => entry.name <= goal.name);
        let ready = true;
        for (const name of touchedBy(batch)) {
            const oldSlot = await fold(name, goal, batch);
            if (oldSlot) await disk.remove(oldSlot);
            else ready = false;
        }
        if (!ready) return;
        const marker = { name: goal.name, root: goal.root, written: clock() };
        await disk.write(`log/${markerFile(marker)}`, '');
        log.marker = marker;
        log.entries = log.entries.filter((entry) => entry.name > goal.name);
    };
}
