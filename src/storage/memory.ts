import type { CollectionName, StoredRecord } from '../types/store';
import { applyChange, byId, type Backend } from './backend';

export function memoryBackend(): Backend {
    let collections = new Map<CollectionName, Map<string, StoredRecord>>();
    return {
        read: async (name) => [...(collections.get(name)?.values() ?? [])],
        names: async () => [...collections].filter(([, records]) => records.size).map(([name]) => name),
        async write(changes) {
            for (const change of changes) {
                const records = collections.get(change.collection) ?? new Map<string, StoredRecord>();
                collections.set(change.collection, records);
                applyChange(records, change);
            }
        },
        async replaceAll(next) {
            const filled: typeof collections = new Map();
            for await (const [name, records] of next) filled.set(name, byId(records));
            collections = filled;
        },
    };
}
