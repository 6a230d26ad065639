import { strFromU8, strToU8 } from 'fflate';

import { isPhotoName } from '../../domain/pictures/uri';
import { studentOf } from '../../storage/collections';
import type { PickedDocument } from '../../types/device';
import type { CollectionName, StoredRecord } from '../../types/store';
import type { Student } from '../../types/students';
import type { Moment } from '../../types/time';
import { isObject, isShallow, listOf, moment, shape, text, whole } from './checks';
import {
    APP,
    collectionAt,
    excessOf,
    hashOf,
    limits,
    MANIFEST,
    NOT_BACKED_UP,
    photoAt,
    sealedPart,
    TOO_LARGE,
    VERSION,
    type BackupTools,
    type Listing,
    type Manifest,
} from './format';
import { fits, hasOwner } from './shapes';
import { looksLikeZip, openZip, unlessBroken, type Zip } from './zip';

/** A backup that has passed every check. Its files stay packed until they are asked for. */
export type Backup = {
    exported: Moment;
    studentNames: string[];
    collections: { name: CollectionName; read(): StoredRecord[] }[];
    photos: { name: string; read(): Uint8Array }[];
};

const FOREIGN = 'It is not a backup from this app.';

const isManifest = shape<Manifest>({
    app: text,
    version: whole(1),
    exported: moment,
    files: listOf(shape<Listing>({ path: text, bytes: whole(0), sha256: text })),
    sha256: text,
});

function refuse(cause: string): never {
    throw new Error(`This backup cannot be read. ${cause}`);
}

const refuseFile = (path: string): never => refuse(`It is damaged: ${path} is missing or has changed.`);

const parse = (bytes: Uint8Array | undefined): unknown =>
    bytes && unlessBroken(() => JSON.parse(strFromU8(bytes)));

/** Zipping an unpacked backup again puts it inside a folder. */
function findFolder(zip: Zip): string {
    const manifests = zip.paths.filter((path) => path === MANIFEST || path.endsWith(`/${MANIFEST}`));
    const [nearest = refuse(FOREIGN)] = manifests.sort((a, b) => a.length - b.length);
    return nearest.slice(0, -MANIFEST.length);
}

async function readManifest(bytes: Uint8Array | undefined, tools: BackupTools): Promise<Manifest> {
    const found = parse(bytes);
    if (!isObject(found)) refuseFile(MANIFEST);
    const manifest = found as Manifest;
    if (manifest.app !== APP) refuse(FOREIGN);
    if (whole(VERSION + 1)(manifest.version)) {
        refuse('It comes from a newer version of the app. Update the app, then try again.');
    }
    if (!isShallow(manifest) || !isManifest(manifest)) refuseFile(MANIFEST);
    if (manifest.sha256 !== (await hashOf(tools, strToU8(sealedPart(manifest))))) refuseFile(MANIFEST);
    const excess = excessOf(manifest.files);
    if (excess) refuse(excess);
    if (new Set(manifest.files.map(({ path }) => path)).size < manifest.files.length) refuseFile(MANIFEST);
    return manifest;
}

function checkRecords(name: CollectionName, found: unknown, studentIds: ReadonlySet<string>): StoredRecord[] {
    if (!Array.isArray(found) || !found.every((record) => fits(name, record))) {
        refuse(`Its records in ${name} have missing or wrong values.`);
    }
    const records = found as StoredRecord[];
    if (new Set(records.map(({ id }) => id)).size < records.length) refuse(`It repeats a record in ${name}.`);
    const owner = studentOf(name);
    if ((owner && !studentIds.has(owner)) || !records.every((record) => hasOwner(record, studentIds))) {
        refuse(`Its records in ${name} belong to a student who is not in the backup.`);
    }
    return records;
}

/** Checks a whole backup and changes nothing. It rejects with "This backup cannot be read" and the cause. */
export async function readBackup(
    file: Pick<PickedDocument, 'size' | 'bytes'>,
    tools: BackupTools,
): Promise<Backup> {
    if (file.size > limits.archiveBytes) refuse(TOO_LARGE);
    const bytes = await file.bytes().catch(() => refuse('The file could not be opened.'));
    if (!looksLikeZip(bytes)) refuse(bytes.length ? FOREIGN : 'The file is empty.');
    const zip = openZip(bytes) ?? refuse('The file is damaged or incomplete.');
    const folder = findFolder(zip);
    const { exported, files } = await readManifest(zip.read(folder + MANIFEST, limits.fileBytes), tools);

    const backup: Backup = { exported, studentNames: [], collections: [], photos: [] };
    const studentIds = new Set<string>();
    const isRoster = ({ path }: Listing): number => Number(collectionAt(path) === 'students');
    for (const [index, listing] of files.sort((a, b) => isRoster(b) - isRoster(a)).entries()) {
        await tools.onProgress?.(index / files.length);
        const { path } = listing;
        const [name, photo] = [collectionAt(path), photoAt(path)];
        if (name ? NOT_BACKED_UP.includes(name) : !isPhotoName(photo ?? '')) {
            refuse('It lists a file that does not belong in a backup.');
        }
        const read = (): Uint8Array => zip.read(folder + path, listing.bytes) ?? refuseFile(path);
        const content = read();
        if ((await hashOf(tools, content)) !== listing.sha256) refuseFile(path);
        if (photo) backup.photos.push({ name: photo, read });
        if (!name) continue;
        const records = checkRecords(name, parse(content), studentIds);
        backup.collections.push({ name, read: () => JSON.parse(strFromU8(read())) as StoredRecord[] });
        if (name !== 'students') continue;
        for (const { id } of records) studentIds.add(id);
        backup.studentNames = (records as Student[]).map((student) => student.name).sort();
    }
    return backup;
}
