import type { Disk } from '../../types/storage';

/** How long a disk is given to flush a file before anything depends on it. */
export const SETTLE_MS = 60_000;

/** Deleted when a write fails, so that a full disk still has room to unlock, delete and export. */
export const RESERVE = 'reserve';

/** ASCII only, so that a torn file ends in the middle of its JSON and never parses. */
export function encode(value: unknown): string {
    return JSON.stringify(value).replace(
        /[\u007f-\uffff]/g,
        (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

/** Undefined for a torn file. */
export function decode(text: string): Partial<Record<string, unknown>> | undefined {
    try {
        return Object(JSON.parse(text));
    } catch {
        return undefined;
    }
}

/** A file from the future is older than a change of the clock, and waiting for it could take a year. */
export function hasSettled(written: number, now: number): boolean {
    return Math.abs(now - written) >= SETTLE_MS;
}

/** For leftovers that do no harm if they stay, and that a later tidy removes. */
export async function discard(disk: Disk, path: string): Promise<void> {
    await disk.remove(path).catch(() => undefined);
}
