import { clearCachedFiles } from '../../device/export';
import { photoFiles } from '../../device/photo-files';
import { photosIn } from '../../domain/pictures/uri';
import { query } from '../../storage/current';
import type { CollectionName, Reader } from '../../types/store';

const isHistory = (collection: CollectionName): boolean => collection.split('/').length > 2;

function unusedBy(db: Reader, collections: readonly CollectionName[], photos: string[]): string[] {
    const used = new Set(collections.flatMap((collection) => photosIn(db.list(collection))));
    return photos.filter((name) => !used.has(name));
}

/**
 * Removes the photos that no record refers to, history included. If any record cannot be read, it rejects
 * and removes nothing. Undo cannot bring a photo back, so call it only at launch or after a final deletion.
 */
export async function removeUnusedPhotos(): Promise<void> {
    const photos = await photoFiles.list();
    if (!photos.length) return;
    // History is large, and is read only if some photo is used nowhere else.
    const doubtful = await query((db) =>
        unusedBy(
            db,
            db.names().filter((name) => !isHistory(name)),
            photos,
        ),
    );
    if (!doubtful.length) return;
    for (const name of await query((db) => unusedBy(db, db.names(), doubtful))) await photoFiles.remove(name);
}

/** After a deletion that cannot be undone, removes what it left outside the records: photos and exports. */
export async function removeLeftovers(): Promise<void> {
    await removeUnusedPhotos().finally(clearCachedFiles);
}
