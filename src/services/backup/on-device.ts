import { sha256 } from '../../device/digest';
import { pickDocument } from '../../device/documents';
import { clearCachedFiles, shareFile } from '../../device/export';
import { photoFiles } from '../../device/photo-files';
import type { BackupTools } from './format';
import { readBackup, type Backup } from './read';
import { deleteAllData, restoreBackup } from './restore';
import { describeCollections, logBackup } from './status';
import { writeBackup } from './write';

type ShowProgress = (fraction: number) => void;

const DRAW_EVERY_MS = 100;

function toolsWith(show: ShowProgress): BackupTools {
    let drawn = 0;
    return {
        photos: photoFiles,
        sha256,
        async onProgress(fraction) {
            if (Math.abs(Date.now() - drawn) < DRAW_EVERY_MS) return;
            show(fraction);
            await new Promise((resolve) => setTimeout(resolve));
            drawn = Date.now();
        },
    };
}

/** Opens the share sheet with a backup. Resolves to what damage kept out of it, if anything, in words. */
export async function exportBackup(show: ShowProgress): Promise<string | undefined> {
    const { fileName, bytes, exported, damaged } = await writeBackup(toolsWith(show));
    show(1);
    await shareFile({ name: fileName, mimeType: 'application/zip', content: bytes });
    // The backup is out. A disk that is too full to note the date must not make it look failed.
    await logBackup(exported).catch(() => undefined);
    return damaged.length ? describeCollections(damaged) : undefined;
}

/** Asks for a file and checks it. Undefined if staff cancel. */
export async function chooseBackup(show: ShowProgress): Promise<Backup | undefined> {
    const file = await pickDocument();
    return file && readBackup(file, toolsWith(show));
}

export function importBackup(backup: Backup, show: ShowProgress): Promise<void> {
    return restoreBackup(backup, toolsWith(show));
}

export async function eraseDevice(): Promise<void> {
    clearCachedFiles();
    await deleteAllData(photoFiles);
}
