import type { Change, CollectionName, StoredRecord } from '../types/store';

export type Collection = [CollectionName, readonly StoredRecord[]];

/** Where a repository keeps its records. Each write lands whole or not at all. */
export type Backend = {
    read(collection: CollectionName): Promise<readonly StoredRecord[]>;
    names(): Promise<CollectionName[]>;
    write(changes: readonly Change[]): Promise<void>;
    replaceAll(collections: AsyncIterable<Collection> | Iterable<Collection>): Promise<void>;
};

export function applyChange(records: Map<string, StoredRecord>, change: Change): void {
    if (change.op === 'put') records.set(change.record.id, change.record);
    else if (change.op === 'delete') records.delete(change.id);
    else records.clear();
}

export function byId(records: readonly StoredRecord[]): Map<string, StoredRecord> {
    return new Map(records.map((record) => [record.id, record]));
}
