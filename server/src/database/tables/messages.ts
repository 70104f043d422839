import type { HistoryAction, HistoryEntry, StaffMessage } from '@care/contract';
import type { Generated } from 'kysely';
import type { Flag } from './flag';

/**
 * A column for each field of the API's message, and a few more.
 * The id is in lower case. Imported history may name an author who has no account.
 */
export interface MessageRow extends Omit<
  StaffMessage,
  'recipient' | 'media' | 'rejectionSeen' | 'urgent' | 'beforeRestore'
> {
  /** JSON: `MediaRef[]`. `messagePhotos` lists the same paths. */
  media: string;
  rejectionSeen: Flag;
  beforeRestore: Flag;
  /** When it was marked as urgent. */
  urgentAt: string | null;
  /** The version with which it got its present status. */
  statusVersion: number;
  /** 1 for a row that only keeps its id from being used: the message was erased, or corrected before it arrived. */
  idOnly: Flag;
}

/** Columns that only queries look at, and that `selectMessages` leaves out. */
export interface MessageFilterColumns {
  /** The words of the text and of the author's name, as `searchTextOf` gives them. */
  searchText: Generated<string>;
  /**
   * The `departureCount` when it was published or, for a message to all, last edited.
   * Null if that happened before departures were counted, or in an imported history.
   */
  departuresBefore: number | null;
  /** The id of the last correction that was refused because its author had not seen that this was turned down. */
  refusedCorrection: string | null;
}

/** What was done to a stored message. Who submitted it, and when, is in the message's own row. */
export interface MessageEventRow extends Omit<
  HistoryEntry,
  'photosRemoved' | 'photosAdded'
> {
  messageId: string;
  /** From 1, in the order of events. */
  step: number;
  action: Exclude<HistoryAction, 'submit'>;
  photosRemoved: Generated<number>;
  photosAdded: Generated<number>;
}

/** The last read of the family feed for a resident. It says nothing about any other code than its own. */
export interface CodeUseRow {
  residentId: string;
  familyCode: string;
  /** Null for a code from before uses were recorded, which has not been used since. */
  usedAt: string | null;
}

/** A resident's latest deactivation. It counts only while the resident is deactivated. */
export interface DepartureRow {
  residentId: string;
  /** The `departureCount` that it brought about; 0 if it came before departures were counted. */
  number: number;
  /** The latest `publishedAt` on the community wall at that moment, so that the feed need not look at later posts. */
  lastPostAt: string | null;
}

export interface MessageTables {
  /** Exactly one row. It rises with each command that deactivates residents. */
  departureCount: { count: number };
  departures: DepartureRow;
  codeUses: CodeUseRow;
  /** When each setting's last urgent e-mail went out, and whether a message has been marked since. */
  urgentMail: { settingId: string; sentAt: string; isDue: Flag };
  messages: MessageRow & MessageFilterColumns;
  messageEvents: MessageEventRow;
}
