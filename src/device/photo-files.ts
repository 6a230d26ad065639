import { Directory, File, Paths } from 'expo-file-system';

import { isPhotoName } from '../domain/pictures/uri';
import type { PhotoFiles } from '../types/pictures';
import { writeWholeFile } from './write-file';

const folder = (): Directory => new Directory(Paths.document, 'photos');

function fileOf(name: string): File {
    if (!isPhotoName(name)) throw new Error(`"${name}" is not the name of a photo.`);
    return new File(folder(), name);
}

export const photoFiles: PhotoFiles = {
    async read(name) {
        const file = fileOf(name);
        return file.exists ? file.bytes() : undefined;
    },
    write: async (name, bytes) => writeWholeFile(fileOf(name), bytes),
    async remove(name) {
        const file = fileOf(name);
        if (file.exists) file.delete();
    },
    async list() {
        const photos = folder();
        return (photos.exists ? photos.list() : []).map(({ name }) => name).filter(isPhotoName);
    },
};

/** An address that an image can show. Never store it: on iOS it changes when the app is updated. */
export async function photoAddress(name: string): Promise<string | undefined> {
    const file = fileOf(name);
    return file.exists ? file.uri : undefined;
}
