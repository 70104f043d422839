import i18next from 'i18next';
import { DateTime } from 'luxon';

/** English dates put the day first. */
const locale = () => (i18next.language === 'en' ? 'en-GB' : i18next.language);

const toDateTime = (moment: string | number): DateTime =>
  DateTime.fromMillis(new Date(moment).getTime(), { locale: locale() });

/** A calendar day such as a birth date: the same in every time zone. */
export const formatDay = (day: string): string =>
  DateTime.fromISO(day, { zone: 'utc', locale: locale() }).toLocaleString(
    DateTime.DATE_FULL,
  );

/** The calendar day of a moment, in this device's time zone. */
export const localDayOf = (moment: string): string =>
  new Date(moment).toDateString();

/** "3 January", with the year if that is not the year of `readAt`. */
export function formatDayOf(
  moment: string,
  readAt: string | number = Date.now(),
): string {
  const time = toDateTime(moment);
  const year = time.year === toDateTime(readAt).year ? undefined : 'numeric';
  return time.toLocaleString({ day: 'numeric', month: 'long', year });
}

export const formatMoment = (moment: string | number): string =>
  toDateTime(moment).toLocaleString(DateTime.DATETIME_MED);

export const formatClock = (moment: number): string =>
  toDateTime(moment).toLocaleString(DateTime.TIME_SIMPLE);

/** Hermes has no `Intl.RelativeTimeFormat`, without which luxon answers in English. */
export function formatAgo(moment: string, now: number): string {
  const minutes = Math.floor((now - new Date(moment).getTime()) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return i18next.t('time.justNow');
  if (hours < 1) return i18next.t('time.minutesAgo', { count: minutes });
  if (hours < 24) return i18next.t('time.hoursAgo', { count: hours });
  return i18next.t('time.daysAgo', { count: Math.floor(hours / 24) });
}
