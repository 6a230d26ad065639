import type { Moment } from './time';

export type BackupLog = { id: 'last'; exported: Moment };

export type StorageRecords = { backups: BackupLog };

/** Text files under one folder. A write is neither atomic nor flushed: it may be left half done. */
export type Disk = {
    /** Undefined for a missing file. Any other failure rejects. */
    read(path: string): Promise<string | undefined>;
    has(path: string): Promise<boolean>;
    write(path: string, text: string): Promise<void>;
    /** Removes a file, or a folder with all that it holds. A missing one is no error. */
    remove(path: string): Promise<void>;
    /** The names directly inside a folder. */
    list(folder: string): Promise<string[]>;
};
