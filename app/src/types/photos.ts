/** Where a photo to show is: on the server, in the outbox, or at a temporary address. */
export type PhotoSource =
  { settingId: string; url: string } | { file: string } | { uri: string };

export interface ShownPhoto {
  /** Its file name or its path on the server. */
  key: string;
  source: PhotoSource;
  width: number;
  height: number;
  isCollage: boolean;
}
