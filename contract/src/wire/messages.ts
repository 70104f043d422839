import type { MediaChoice, MediaRef } from './photos';
import type { Recipient } from './residents';

export const MESSAGE_KINDS = ['all', 'personal'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** The statuses that the server stores. A message that has not arrived has a status in the app's outbox. */
export const MESSAGE_STATUSES = [
  'pending_review',
  'published',
  'rejected',
  'removed',
] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

/** What an author writes and an administrator may edit. */
export interface MessageContent<Photo = MediaRef> {
  text: string;
  media: Photo[];
}

export interface StaffMessage extends MessageContent {
  id: string;
  settingId: string;
  authorId: string;
  authorName: string;
  kind: MessageKind;
  familyId: string | null;
  /** Personal messages only. */
  recipient?: Recipient;
  status: MessageStatus;
  rejectReason: string | null;
  removeReason: string | null;
  /** Why the message that this one corrects was rejected or removed. Null once this one is published. */
  earlierReason: string | null;
  /** The id of the message that this one corrects. */
  replaces: string | null;
  /** The id of this message's latest correction. */
  replacedBy: string | null;
  /** On a copy or a correction: the id of the first message with this note. So `copyOf ?? id` names a note. */
  copyOf: string | null;
  /** Its author has marked it or the message that it corrects as urgent. */
  urgent: boolean;
  /** It was waiting when the database was restored, so its author may since have taken it back. */
  beforeRestore: boolean;
  /** From 1; each edit and each change of status raises it. */
  version: number;
  createdAt: string;
  submittedAt: string;
  publishedAt: string | null;
  editedBy: string | null;
  editedByName: string | null;
  editedAt: string | null;
  /** Who last approved, rejected, removed or withdrew it. Null on an administrator's own post and on imported history. */
  handledBy: string | null;
  handledByName: string | null;
  /** When it got its present status. Null while it awaits review. */
  handledAt: string | null;
  /** Whether its author knows that it was rejected or removed. */
  rejectionSeen: boolean;
}

export interface NewMessage extends MessageContent<MediaChoice> {
  id: string;
  settingId: string;
  authorId: string;
  kind: MessageKind;
  familyId?: string | null;
  createdAt: string;
  /** The id of the author's own message that this one corrects, whether or not that one has arrived. */
  replaces?: string | null;
  /** If that message was itself a correction and may not have arrived, the ids of the versions before it. */
  alsoReplaces?: string[] | null;
  /** The id of the message that this one copies to another family, whether or not that one has arrived. */
  copyOf?: string | null;
}

/** The families for whom a note is waiting or live: as the first message, a copy or a correction. */
export interface NoteRecipients {
  familyIds: string[];
}

/** The answer to marking a message as urgent. */
export interface UrgentReply extends StaffMessage {
  /** The administrators whom the e-mail goes to, by name. Null where no e-mail is set up. */
  emailTo: string[] | null;
  /** 0 for at once. More when another urgent e-mail has just gone out. */
  emailInMinutes: number;
}

/** All that `POST /messages` answers to a repeat with the send token, when the author has since left the setting, or when the server keeps only the id. */
export type MessageReceipt = Pick<StaffMessage, 'id' | 'status'>;

export interface MessageEdit extends Partial<MessageContent<MediaChoice>> {
  version?: number;
}

export const HISTORY_ACTIONS = [
  'submit',
  'edit',
  'approve',
  'reject',
  'remove',
  'withdraw',
] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

/** One step in the record of who did what to a message. */
export interface HistoryEntry {
  action: HistoryAction;
  actorId: string;
  actorName: string;
  at: string;
  /** Edits only. */
  textBefore: string | null;
  /** How many photos an edit took out and put in. A changed photo counts in both. */
  photosRemoved: number;
  photosAdded: number;
}
