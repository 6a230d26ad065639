import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { defaultSupports } from '../../data/supports';
import { photosIn } from '../../domain/pictures/uri';
import { isDamage } from '../../storage/backend';
import { studentOf } from '../../storage/collections';
import { repository, transact } from '../../storage/current';
import type { Source } from '../../storage/repository';
import type { CollectionName, StoredRecord } from '../../types/store';
import type { Student } from '../../types/students';
import type { Moment } from '../../types/time';
import {
    APP,
    excessOf,
    hashOf,
    limits,
    MANIFEST,
    NOT_BACKED_UP,
    photoPath,
    recordsPath,
    sealedPart,
    TOO_LARGE,
    VERSION,
    type BackupTools,
    type Listing,
    type Manifest,
} from './format';
import { fits, hasOwner } from './shapes';

export type WrittenBackup = {
    fileName: string;
    bytes: Uint8Array;
    exported: Moment;
    /** The collections that are damaged, and so are missing from the backup in whole or in part. */
    damaged: CollectionName[];
};

/** A zip cannot hold every date that a wrong clock can give. The manifest has the real one. */
const FILE_DATE = new Date(2020, 0, 1);

function startArchive(): { add(path: string, bytes: Uint8Array): void; finish(): Uint8Array } {
    const chunks: Uint8Array[] = [];
    let length = 0;
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
        length += chunk.length;
    });
    return {
        add(path, bytes) {
            // Photos are compressed already, and higher levels are slow without a JIT.
            const file = path.endsWith('.json')
                ? new ZipDeflate(path, { level: 1 })
                : new ZipPassThrough(path);
            file.mtime = FILE_DATE;
            zip.add(file);
            file.push(bytes, true);
        },
        finish() {
            zip.end();
            const whole = new Uint8Array(length);
            let at = 0;
            for (const chunk of chunks) {
                whole.set(chunk, at);
                at += chunk.length;
            }
            return whole;
        },
    };
}

/** Stands in for students whose own record is lost, so that their schedules and history are kept. */
function unnamedStudents(ids: readonly string[], now: Moment): Student[] {
    return ids.map((id, index) => ({
        id,
        name: `Unnamed student ${index + 1}`,
        speechRate: 1,
        createdAt: now.at,
        createdOn: now.date,
        supports: defaultSupports,
    }));
}

async function pack(source: Source, exported: Moment, tools: BackupTools): Promise<WrittenBackup> {
    const archive = startArchive();
    const files: Listing[] = [];
    const photos = new Set<string>();
    const damaged: CollectionName[] = [];

    async function add(path: string, bytes: Uint8Array): Promise<void> {
        files.push({ path, bytes: bytes.length, sha256: await hashOf(tools, bytes) });
        archive.add(path, bytes);
    }

    async function addRecords(name: CollectionName, records: readonly StoredRecord[]): Promise<void> {
        for (const photo of photosIn(records)) photos.add(photo);
        if (records.length) await add(recordsPath(name), strToU8(JSON.stringify(records)));
    }

    async function readSound(name: CollectionName): Promise<StoredRecord[]> {
        const stored = await source.read(name).catch((error: unknown) => {
            if (!isDamage(error)) throw error;
        });
        const sound = stored?.filter((record) => fits(name, record)) ?? [];
        if (sound.length !== stored?.length) damaged.push(name);
        return sound;
    }

    const names = (await source.names()).filter(
        (name) => name !== 'students' && !NOT_BACKED_UP.includes(name),
    );
    const students = await readSound('students');
    if (damaged.length) {
        const owners = new Set(names.flatMap((name) => studentOf(name) ?? []));
        for (const { id } of students) owners.delete(id);
        students.push(...unnamedStudents([...owners], exported));
    }
    await addRecords('students', students);
    const studentIds = new Set(students.map(({ id }) => id));

    for (const [index, name] of names.sort().entries()) {
        await tools.onProgress?.((0.8 * index) / names.length);
        const owner = studentOf(name);
        if (owner !== undefined && !studentIds.has(owner)) continue;
        const records = (await readSound(name)).filter((record) => hasOwner(record, studentIds));
        await addRecords(name, records);
    }
    for (const [index, name] of [...photos].sort().entries()) {
        await tools.onProgress?.(0.8 + (0.2 * index) / photos.size);
        const bytes = await tools.photos.read(name);
        if (bytes) await add(photoPath(name), bytes);
    }

    const sha256 = await hashOf(tools, strToU8(sealedPart({ exported, files })));
    const manifest: Manifest = { app: APP, version: VERSION, exported, files, sha256 };
    archive.add(MANIFEST, strToU8(JSON.stringify(manifest)));
    const bytes = archive.finish();
    const excess = bytes.length > limits.archiveBytes ? TOO_LARGE : excessOf(files);
    if (excess) throw new Error(`This class does not fit in one backup. ${excess}`);
    return { fileName: `Visual Schedule backup ${exported.date}.zip`, bytes, exported, damaged };
}

/** Packs every record and photo as they stand at one moment. It writes only what `readBackup` accepts. */
export async function writeBackup(tools: BackupTools): Promise<WrittenBackup> {
    const { value: exported } = await transact((db) => db.now);
    return repository().inspect((source) => pack(source, exported, tools));
}
