// What the services need of a device. Tests hand them their own.
import type { AxiosAdapter } from 'axios';
import type { Reachability } from '../api/reachability';
import type { TriesUnderWay } from '../outbox/try';
import type { SecretStore } from './secret-store';

export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A file as `FormData` takes it: a Blob in a browser, a reference on a phone. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface FolderEntry {
  name: string;
  bytes: number;
  modified: number;
}

/** JPEG files by name. Only names are stored, since iOS moves an app's folders when it updates. */
export interface PhotoFolder {
  /** Keeps a copy of the image at `uri`, or these bytes. */
  put(name: string, source: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** An address to show, or null when the file is gone. */
  uri(name: string): Promise<string | null>;
  /** Null when the file is gone. */
  uploadPart(name: string): Promise<UploadPart | null>;
  list(): Promise<FolderEntry[]>;
  remove(names: readonly string[]): Promise<void>;
  /** Removes the folder with all below it. */
  clear(): Promise<void>;
}

export type Connection = 'wifi' | 'mobile' | 'none';

/** Only `Reachability` uses this. Everything else follows that. */
export interface NetworkWatch {
  /** Tells the listener the system's latest report, changed or not, and then resolves. */
  refresh(): Promise<void>;
  /** The listener misses changes while the app is suspended. */
  listen(listener: (connection: Connection) => void): void;
}

export interface Clock {
  /** The wall clock, which the user can change. */
  now(): number;
  /** Never goes back, but stands still while the device sleeps. */
  uptime(): number;
  /** A change of the wall clock can make it early, or late until the app next changes state. Returns the function that cancels. */
  after(milliseconds: number, action: () => void): () => void;
}

export interface Device {
  serverUrl: string;
  /** How axios reaches the network. */
  transport: 'xhr' | 'http' | AxiosAdapter;
  /** How many times the system's upload progress counts each byte. */
  uploadOvercount: number;
  store: KeyValueStore;
  secrets: SecretStore;
  /** Stays until the app removes it. */
  keptPhotos(folder: string): PhotoFolder;
  /** The system may empty it. */
  cachedPhotos(folder: string): PhotoFolder;
  reachability: Reachability;
  tries: TriesUnderWay;
  clock: Clock;
  randomBytes(length: number): Uint8Array;
  newUuid(): string;
}

/** An image at a temporary address. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}
