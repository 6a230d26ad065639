import { now } from '../device/clock';
import { openDisk } from '../device/disk';
import { newId } from '../device/ids';
import { setRepository } from './current';
import { openJournal, type Journal } from './journal';
import { createRepository } from './repository';

const FIRST_TIDY_MS = 3000;
const TIDY_EVERY_MS = 31_000;

let opening: Promise<void> | undefined;

function tidyAfter(journal: Journal, delay: number): void {
    const again = (): void => tidyAfter(journal, TIDY_EVERY_MS);
    // A tidy that fails has lost nothing, and the next one starts from what is on the disk.
    setTimeout(() => journal.tidy().then(again, again), delay);
}

async function open(): Promise<void> {
    const journal = await openJournal(await openDisk(), { clock: () => Date.now(), newId });
    setRepository(createRepository(journal, { now, newId }));
    tidyAfter(journal, FIRST_TIDY_MS);
}

/** Opens the device's records once. It rejects with a message for staff, and can then be called again. */
export function openStorage(): Promise<void> {
    opening ??= open().catch((error: unknown) => {
        opening = undefined;
        throw error;
    });
    return opening;
}
