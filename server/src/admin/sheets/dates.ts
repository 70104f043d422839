import { Info } from 'luxon';
import { timestamp } from '../../common/time';
import { quoted, type Problems } from '../problems';
import type { DateOrder } from './options';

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

/** The order that a date proves, by having a day that cannot be a month. */
function orderShownBy({ day, month, swappable }: Spelling): DateOrder | null {
  if (!swappable || day > 12 === month > 12) return null;
  return day > 12 ? 'dmy' : 'mdy';
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const isoDay = (
  year: string,
  { day, month, swappable }: Spelling,
  order: DateOrder,
): string =>
  [
    year,
    ...(swappable && order === 'mdy' ? [day, month] : [month, day]).map(
      twoDigits,
    ),
  ].join('-');

/** Reads a sheet's dates. All have the same order of day and month: that of `--date-order`, or the one that some date proves. */
export class SheetDates {
  private readonly order: DateOrder | undefined;
  private readonly orderSource: string;
  private readonly today = timestamp().slice(0, 10);
  private readonly thisYear = Number(this.today.slice(0, 4));
  private hasAskedForOrder = false;

  constructor(
    cells: DateCell[],
    chosen: DateOrder | undefined,
    private readonly problems: Problems,
  ) {
    const shownBy = ({ text }: DateCell) => {
      const spelling = spellingOf(text);
      return (spelling && orderShownBy(spelling)) ?? undefined;
    };
    const witness = cells.find(shownBy);
    this.order = chosen ?? (witness && shownBy(witness));
    this.orderSource = chosen
      ? `--date-order ${chosen}`
      : `${witness?.place} (${witness?.text})`;
  }

  /** As `YYYY-MM-DD`. Two digits name a year only if they cannot mean one of this century. */
  birthDate(cell: DateCell): string | undefined {
    const spelling = this.spellingIn(cell, 'birth date');
    if (!spelling) return undefined;
    const { year } = spelling;
    if (year.length === 2 && Number(`20${year}`) <= this.thisYear)
      return this.report(cell, 'birth date', 'needs a year of four digits.');
    return this.inOrder(cell, order =>
      isoDay(year.padStart(4, '19'), spelling, order),
    );
  }

  /** Whether a day of leaving has come. It needs the order of day and month only where that decides. */
  hasCome(cell: DateCell): boolean | undefined {
    const spelling = this.spellingIn(cell, 'date of leaving');
    if (!spelling) return undefined;
    const century =
      Number(`20${spelling.year}`) > this.thisYear + 1 ? '19' : '20';
    return this.inOrder(
      cell,
      order =>
        isoDay(spelling.year.padStart(4, century), spelling, order) <=
        this.today,
    );
  }

  private spellingIn(cell: DateCell, what: string): Spelling | undefined {
    const spelling = spellingOf(cell.text);
    if (!spelling)
      return this.report(
        cell,
        what,
        'is not a date. Write it like 1938-03-01 or, if it is a bare number, format the column as dates.',
      );
    if ((orderShownBy(spelling) ?? this.order) === this.order) return spelling;
    return this.report(
      cell,
      what,
      `has its day and month the other way round from ${this.orderSource}.`,
    );
  }

  private inOrder<Result>(
    cell: DateCell,
    read: (order: DateOrder) => Result,
  ): Result | undefined {
    if (this.order) return read(this.order);
    if (read('dmy') === read('mdy')) return read('dmy');
    if (!this.hasAskedForOrder)
      this.problems.add(
        cell.place,
        `no date in the file shows whether the day or the month comes first in ${quoted(cell.text)}. Add --date-order dmy or --date-order mdy.`,
      );
    this.hasAskedForOrder = true;
    return undefined;
  }

  private report(
    { place, text }: DateCell,
    what: string,
    cause: string,
  ): undefined {
    this.problems.add(place, `the ${what} ${quoted(text)} ${cause}`);
    return undefined;
  }
}
