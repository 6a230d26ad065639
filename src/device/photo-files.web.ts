import { createStore, del, get, keys, set } from 'idb-keyval';

import { photoMimeType } from '../domain/pictures/uri';
import type { PhotoFiles } from '../types/pictures';

const store = createStore('visual-schedule-photos', 'photos');
const addresses = new Map<string, string>();

function forget(name: string): void {
    const address = addresses.get(name);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(name);
}

export const photoFiles: PhotoFiles = {
    read: (name) => get<Uint8Array>(name, store),
    async write(name, bytes) {
        // A view would be stored with the whole buffer behind it, such as the backup that it came from.
        await set(name, bytes.slice(), store);
        forget(name);
    },
    async remove(name) {
        await del(name, store);
        forget(name);
    },
    list: () => keys<string>(store),
};

export async function photoAddress(name: string): Promise<string | undefined> {
    const bytes = addresses.has(name) ? undefined : await photoFiles.read(name);
    if (bytes && !addresses.has(name)) {
        addresses.set(name, URL.createObjectURL(new Blob([bytes.slice()], { type: photoMimeType(name) })));
    }
    return addresses.get(name);
}
