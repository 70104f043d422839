import type { Flag } from './flag';

export interface PhotoRow {
  path: string;
  settingId: string;
  width: number;
  height: number;
  /** 1 while its files are whole on disk; 0 before they are written and once the sweep has chosen it. */
  ready: Flag;
  /** When it was last uploaded or attached. */
  touchedAt: string;
}

export interface StorageTables {
  photos: PhotoRow;
  photoUploaders: { path: string; userId: string };
  messagePhotos: { messageId: string; path: string };
  migrations: { version: number; appliedAt: string };
}
