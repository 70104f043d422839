import type { ImportFlags } from '../records/import-report';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The flags of `residents import` and `staff import`. */
export interface SheetFlags extends ImportFlags {
  setting: string;
  dateOrder?: DateOrder;
  encoding?: string;
  sheet?: string;
  skipColumn?: string[];
}

export const SHEET_MEGABYTES = 10;
export const MOST_PEOPLE = 50_000;
/** Titles, notes and empty rows count here. */
export const MOST_ROWS = 4 * MOST_PEOPLE;
