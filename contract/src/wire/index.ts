// The JSON of the HTTP API. Times are ISO 8601 in UTC; a value that is not set is null.

export * from './accounts';
export * from './messages';
export * from './photos';
export * from './residents';

export const SETTING_HEADER = 'X-Setting-Id';

/** On every reply of our server. A reply without it comes from a proxy or a Wi-Fi login page. */
export const SERVER_HEADER = 'X-Care-Server';

export interface Page<Item> {
  items: Item[];
  /** The cursor of the following page; null at the end. */
  next: string | null;
}
