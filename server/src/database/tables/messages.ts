import type { MessageKind, MessageStatus, Verdict } from '@care/contract';
import type { Flag } from './flag';

export interface MessageRow {
  /** A UUID in lower case. */
  id: string;
  settingId: string;
  /** Imported history may name an author who has no account. */
  authorId: string;
  authorName: string;
  kind: MessageKind;
  /** Set exactly when the kind is `personal`. */
  familyId: string | null;
  text: string;
  /** JSON: `MediaRef[]`. `messagePhotos` lists the same paths. */
  media: string;
  status: MessageStatus;
  rejectReason: string | null;
  version: number;
  createdAt: string;
  submittedAt: string;
  /** Required while the status is `published`. */
  publishedAt: string | null;
  editedBy: string | null;
  editedAt: string | null;
  handledBy: string | null;
  rejectionSeen: Flag;
}

/** What an administrator did to a message. Who submitted it, and when, is in the message's own row. */
export interface MessageEventRow {
  messageId: string;
  /** From 1, in the order of events. */
  step: number;
  action: 'edit' | Verdict;
  actorId: string;
  actorName: string;
  at: string;
  /** Edits only. */
  textBefore: string | null;
}

export interface MessageTables {
  messages: MessageRow;
  messageEvents: MessageEventRow;
}
