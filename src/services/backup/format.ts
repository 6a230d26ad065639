import type { PhotoFiles } from '../../types/pictures';
import type { CollectionName } from '../../types/store';
import type { Moment } from '../../types/time';

export const APP = 'visual-schedule-aac';
export const VERSION = 1;
export const MANIFEST = 'manifest.json';

export const MEGABYTE = 1024 * 1024;

export const limits = {
    archiveBytes: 250 * MEGABYTE,
    unpackedBytes: 750 * MEGABYTE,
    fileBytes: 16 * MEGABYTE,
    files: 20_000,
};

/** The PIN stays on its device, and the date of the last backup is the manifest's own. */
export const NOT_BACKED_UP: readonly CollectionName[] = ['auth', 'backups'];

export type Listing = { path: string; bytes: number; sha256: string };

export type Manifest = { app: string; version: number; exported: Moment; files: Listing[]; sha256: string };

export type BackupTools = {
    photos: PhotoFiles;
    sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
    /** Awaited between files, which gives the screen a chance to draw. */
    onProgress?(fraction: number): void | Promise<void>;
};

export async function hashOf(tools: BackupTools, bytes: Uint8Array): Promise<string> {
    const digest = new Uint8Array(await tools.sha256(bytes as Uint8Array<ArrayBuffer>));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** What the manifest's own hash covers. */
export const sealedPart = ({ exported, files }: Pick<Manifest, 'exported' | 'files'>): string =>
    JSON.stringify([exported, files]);

export const recordsPath = (name: CollectionName): string => `records/${name}.json`;
export const photoPath = (name: string): string => `photos/${name}`;

export function collectionAt(path: string): CollectionName | undefined {
    const found = /^records\/([A-Za-z]{1,40}(?:\/[\w-]{1,64}(?:\/\d{4}-\d\d)?)?)\.json$/.exec(path);
    return found?.[1] as CollectionName | undefined;
}

export const photoAt = (path: string): string | undefined => /^photos\/(.+)$/.exec(path)?.[1];

/** The limit that these files break, in words. Export and import both ask. */
export function excessOf(files: readonly Pick<Listing, 'bytes'>[]): string | undefined {
    if (files.length > limits.files) return `It holds more than ${limits.files} files.`;
    if (files.some(({ bytes }) => bytes > limits.fileBytes)) {
        return `It holds a file larger than ${limits.fileBytes / MEGABYTE} MB.`;
    }
    const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
    return total > limits.unpackedBytes
        ? `It unpacks to more than ${limits.unpackedBytes / MEGABYTE} MB.`
        : undefined;
}

export const TOO_LARGE = `It is larger than ${limits.archiveBytes / MEGABYTE} MB.`;
