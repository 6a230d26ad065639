import { webcrypto } from 'node:crypto';

import type { BackupTools } from '../src/services/backup/format';

/** What writing or reading a backup needs under Node, with the photos in a map. */
export function backupTools(files = new Map<string, Uint8Array>()): BackupTools {
    return {
        sha256: (bytes) => webcrypto.subtle.digest('SHA-256', bytes),
        photos: {
            read: async (name) => files.get(name),
            write: async (name, bytes) => void files.set(name, bytes),
            remove: async (name) => void files.delete(name),
            list: async () => [...files.keys()],
        },
    };
}

export const asFile = (bytes: Uint8Array) => ({ size: bytes.length, bytes: async () => bytes });
