import type { Moment } from './time';

export type BackupLog = { id: 'last'; exported: Moment };

export type StorageRecords = { backups: BackupLog };
