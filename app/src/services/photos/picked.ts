export type PhotoOrigin = 'camera' | 'gallery';

/** A file as the picker hands it over. Its name says nothing of what is in it. */
export interface PickedFile {
  uri: string;
  name: string;
  bytes: number;
  read(): Promise<Uint8Array>;
}
