import type { HistoryAction, HistoryEntry, StaffMessage } from '@care/contract';
import type { Flag } from './flag';

/**
 * A column for each field of the API's message, and two more.
 * The id is in lower case. Imported history may name an author who has no account.
 */
export interface MessageRow extends Omit<
  StaffMessage,
  'recipient' | 'media' | 'rejectionSeen'
> {
  /** JSON: `MediaRef[]`. `messagePhotos` lists the same paths. */
  media: string;
  rejectionSeen: Flag;
  /** The version with which it got its present status. */
  statusVersion: number;
  /** 1 for a row that only keeps its id from being used: the message was erased, or corrected before it arrived. */
  idOnly: Flag;
}

/** What was done to a stored message. Who submitted it, and when, is in the message's own row. */
export interface MessageEventRow extends HistoryEntry {
  messageId: string;
  /** From 1, in the order of events. */
  step: number;
  action: Exclude<HistoryAction, 'submit'>;
}

export interface MessageTables {
  messages: MessageRow;
  messageEvents: MessageEventRow;
}
