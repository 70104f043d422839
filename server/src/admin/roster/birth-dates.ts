import { Info } from 'luxon';
import { quoted, type Problems } from '../problems';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateCell {
  place: string;
  text: string;
}

/** A date as written. With `swappable`, its day and month may be the other way round. */
interface Spelling {
  year: string;
  month: number;
  day: number;
  swappable?: boolean;
}

const MONTH_NAMES = ['en', 'de'].map(locale =>
  Info.months('long', { locale }).map(name => name.toLowerCase()),
);

const TIME_OF_DAY = /(T|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z)?$/i;
const WEEKDAY = /^\p{L}+(day|tag|woch), /iu;
const ORDINAL_ENDING = /(?<=\d)(st|nd|rd|th)\b( of\b)?/i;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;

/** 1 to 12 for a month's name or its first three or more letters, else 0. */
function monthNamed(word: string): number {
  if (word.length < 3) return 0;
  const found = MONTH_NAMES.map(names =>
    names.findIndex(name => name.startsWith(word === 'mrz' ? 'mär' : word)),
  );
  return Math.max(...found) + 1;
}

function spellingOf(text: string): Spelling | null {
  const parts = text
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_ENDING, '')
    .replace(COMPACT, '$1 $2 $3')
    .toLowerCase()
    .split(/[ ,./\p{Pd}]+/u)
    .filter(Boolean);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return null;

  const spelled = (
    year: string,
    month: string,
    day: string,
  ): Spelling | null => {
    const monthNumber = /^\d\d?$/.test(month)
      ? Number(month)
      : monthNamed(month);
    return /^(\d\d){1,2}$/.test(year) && /^\d\d?$/.test(day) && monthNumber
      ? { year, month: monthNumber, day: Number(day) }
      : null;
  };
  if (/^\d{4}$/.test(first)) return spelled(first, second, third);
  if (monthNamed(first)) return spelled(third, first, second);
  const dayFirst = spelled(third, second, first);
  return dayFirst && { ...dayFirst, swappable: !monthNamed(second) };
}

/** Two digits name a year only if they cannot mean one of this century. */
function fullYear(year: string): string | null {
  if (year.length === 4) return year;
  return Number(`20${year}`) > new Date().getFullYear() ? `19${year}` : null;
}

/** The order that a date proves, by having a day that cannot be a month. */
function orderShownBy({ day, month, swappable }: Spelling): DateOrder | null {
  if (!swappable || day > 12 === month > 12) return null;
  return day > 12 ? 'dmy' : 'mdy';
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/**
 * Reads a column of dates as `YYYY-MM-DD`, leaving out empty cells and those it reports.
 * The column has one order of day and month: the one chosen, or the one that its dates show.
 */
export function readBirthDates(
  cells: DateCell[],
  chosen: DateOrder | undefined,
  problems: Problems,
): (string | undefined)[] {
  const dates = cells.map(cell => ({
    ...cell,
    spelling: spellingOf(cell.text),
  }));
  const witness = dates.find(
    date => date.spelling && orderShownBy(date.spelling),
  );
  const order = chosen ?? (witness?.spelling && orderShownBy(witness.spelling));
  const orderSource = chosen
    ? `--date-order ${chosen}`
    : `${witness?.place} (${witness?.text})`;

  const open = dates.find(
    ({ spelling }) => spelling?.swappable && spelling.day !== spelling.month,
  );
  if (open && !order)
    problems.add(
      open.place,
      `no date in the file shows whether the day or the month comes first in ${quoted(open.text)}. Add --date-order dmy or --date-order mdy.`,
    );

  return dates.map(({ place, text, spelling }) => {
    const report = (cause: string): undefined =>
      void problems.add(place, `the birth date ${quoted(text)} ${cause}`);
    if (!text) return undefined;
    if (!spelling) return report('is not a date. Write it like 1938-03-01.');
    const year = fullYear(spelling.year);
    if (!year) return report('needs a year of four digits.');
    if ((orderShownBy(spelling) ?? order) !== order)
      return report(
        `has its day and month the other way round from ${orderSource}.`,
      );

    const { day, month, swappable } = spelling;
    const monthAndDay =
      swappable && order === 'mdy' ? [day, month] : [month, day];
    return [year, ...monthAndDay.map(twoDigits)].join('-');
  });
}
