import type { MediaChoice, MediaRef } from './photos';
import type { Recipient } from './residents';

export const MESSAGE_KINDS = ['all', 'personal'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** The statuses that the server stores. The ones before them live in the app's outbox. */
export const MESSAGE_STATUSES = [
  'pending_review',
  'published',
  'rejected',
  'removed',
] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export interface StaffMessage {
  id: string;
  settingId: string;
  authorId: string;
  authorName: string;
  kind: MessageKind;
  familyId: string | null;
  /** Personal messages only. */
  recipient?: Recipient;
  text: string;
  media: MediaRef[];
  status: MessageStatus;
  rejectReason: string | null;
  /** From 1; each edit raises it. */
  version: number;
  createdAt: string;
  submittedAt: string;
  publishedAt: string | null;
  editedBy: string | null;
  editedAt: string | null;
  /** The administrator who last approved, rejected or removed it. */
  handledBy: string | null;
  /** Whether its author has seen that it was rejected. */
  rejectionSeen: boolean;
}

export interface NewMessage {
  id: string;
  settingId: string;
  authorId: string;
  kind: MessageKind;
  familyId?: string | null;
  text: string;
  media: MediaChoice[];
  createdAt: string;
}

/** All that a replayed `POST /messages` tells an author who has since left the setting. */
export type MessageReceipt = Pick<StaffMessage, 'id' | 'status'>;

export interface MessageEdit {
  text?: string;
  media?: MediaChoice[];
  version?: number;
}
