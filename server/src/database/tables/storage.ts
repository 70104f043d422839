import type { Flag } from './flag';

export interface PhotoRow {
  path: string;
  settingId: string;
  width: number;
  height: number;
  /** 0 before its files are written, and once it has been chosen for removal. */
  ready: Flag;
  /** When it was last uploaded or attached. */
  touchedAt: string;
}

/** The table has exactly one row. */
export interface InstallationRow {
  /** Also in the name of a file in the photo folder. A restore draws a new one. */
  id: string;
  /** 0 until that file has been written. */
  hasDataDir: Flag;
  feedPaused: Flag;
  /** The engine's `copyId` when the database was last opened. */
  copyId: string | null;
}

export interface StorageTables {
  installation: InstallationRow;
  photos: PhotoRow;
  photoUploaders: { path: string; userId: string };
  messagePhotos: { messageId: string; path: string };
  /** Photos that an edit took out of a message, so that erasing the message finds them. */
  droppedPhotos: { messageId: string; path: string };
  migrations: { version: number; appliedAt: string };
}
