export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The time `fromNow` milliseconds from now, in the stored form: ISO 8601 text, which sorts by time. */
export const timestamp = (fromNow = 0): string =>
  new Date(Date.now() + fromNow).toISOString();

const TIME_WITH_ZONE =
  /^\d{4}-\d\d-\d\d[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;

/** `YYYY-MM-DD`. `Date` alone would roll 30 February over into March. */
export const isCalendarDay = (day: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(day) &&
  new Date(day).getUTCDate() === Number(day.slice(8));

/** An ISO 8601 time with its zone, as it is stored; null for any other text. */
export function parseTime(text: string): string | null {
  if (!TIME_WITH_ZONE.test(text) || !isCalendarDay(text.slice(0, 10)))
    return null;
  const time = new Date(text);
  return Number.isNaN(time.getTime()) ? null : time.toISOString();
}
