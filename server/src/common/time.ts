export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Now, or so many milliseconds from now, as times are stored: text that sorts by time. */
export const timestamp = (fromNow = 0): string =>
  new Date(Date.now() + fromNow).toISOString();
