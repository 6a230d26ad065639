import { Directory, File, Paths } from 'expo-file-system';

import type { Disk } from '../types/storage';

const fileAt = (path: string): File => new File(Paths.document, 'records', path);
const folderAt = (path: string): Directory => new Directory(Paths.document, 'records', path);

const disk: Disk = {
    async read(path) {
        const file = fileAt(path);
        if (!file.exists) return undefined;
        // iOS rejects text that is not UTF-8, which would make a torn file look like a failing disk.
        return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
    },
    has: async (path) => fileAt(path).exists,
    async write(path, text) {
        const file = fileAt(path);
        const folder = file.parentDirectory;
        if (!folder.exists) folder.create({ intermediates: true, idempotent: true });
        file.write(text);
        if (file.size < text.length) throw new Error('The file was cut short.');
    },
    async remove(path) {
        const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, 'records', path));
        if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
    },
    async list(path) {
        const folder = folderAt(path);
        return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },
};

export async function openDisk(): Promise<Disk> {
    return disk;
}
