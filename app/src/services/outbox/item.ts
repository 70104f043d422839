// The stored form of a draft or an unsent message. A change to it needs a step in item-steps.ts.
import {
  PHOTO_CONSENTS,
  RESIDENT_STATUSES,
  type Recipient,
} from '@care/contract';
import * as v from 'valibot';
import { FAILURE_CODES } from '../failure';
import { storedFormat } from '../storage/stored-format';
import { ContentSchema, isEmpty } from './content';
import { ITEM_STEPS } from './item-steps';

const RecipientSchema = v.object({
  id: v.string(),
  familyId: v.string(),
  name: v.string(),
  knownAs: v.nullable(v.string()),
  room: v.nullable(v.string()),
  status: v.picklist(RESIDENT_STATUSES),
  photoConsent: v.picklist(PHOTO_CONSENTS),
}) satisfies v.GenericSchema<Recipient>;

const ItemSchema = v.object({
  /** The record's own id, which never changes. */
  id: v.string(),
  /** The id on the server. It equals `id` until a message that may have left is changed. */
  messageId: v.string(),
  status: v.picklist(['draft_local', 'queued', 'rejected']),
  settingId: v.string(),
  settingName: v.string(),
  authorId: v.string(),
  authorName: v.string(),
  /** Null for a message to all. */
  recipient: v.nullable(RecipientSchema),
  content: ContentSchema,
  /** When it was queued or, for a draft that never was, last changed. */
  createdAt: v.string(),
  /** The place in the queue, which an edited message keeps. Times cannot give the order, since the clock can be changed. */
  position: v.nullable(v.number()),
  attempts: v.number(),
  lastError: v.nullable(v.fallback(v.picklist(FAILURE_CODES), 'unexpected')),
  /** The server's words for a refusal that this release has no words for. */
  serverMessage: v.nullable(v.string()),
  /** For display; a timer does the waiting. */
  nextTryAt: v.nullable(v.number()),
  /** A `POST /messages` under `messageId` was begun and never answered. */
  mayHaveArrived: v.boolean(),
  /** The ids of the earlier versions that the server may have, oldest first. */
  replaces: v.array(v.string()),
  /** One of those may be waiting for review, or published. */
  originalMayHaveArrived: v.boolean(),
  /** Why an administrator rejected or removed the message that this one corrects. */
  earlierReason: v.nullable(v.string()),
  /** Set on a copy for another family. */
  copyOf: v.nullable(
    v.object({
      /** The message that was copied first. All copies of it, and copies of those, have the same id here. */
      id: v.string(),
      /** The resident whom the copied text was written about, where that is known. */
      about: v.nullable(v.string()),
    }),
  ),
  /** Format 1 kept a refused message in a record beside its resend. That record is hidden, and goes with this one. */
  supersededRecord: v.optional(v.string()),
});

/** Whom a message is for. */
export const DraftTargetSchema = v.pick(ItemSchema, [
  'settingId',
  'settingName',
  'recipient',
]);

export type DraftTarget = v.InferOutput<typeof DraftTargetSchema>;
export type OutboxItem = v.InferOutput<typeof ItemSchema>;

export const itemFormat = storedFormat(ItemSchema, ITEM_STEPS);

/** The fields of an item that has not been tried. */
export const NO_FAILURE = {
  attempts: 0,
  lastError: null,
  serverMessage: null,
  nextTryAt: null,
} satisfies Partial<OutboxItem>;

export const isDraft = (item: OutboxItem): boolean =>
  item.status === 'draft_local';

/** A draft that was a queued message, and keeps that message's place in the queue. */
export const isEditOfQueued = (item: OutboxItem): boolean =>
  isDraft(item) && item.position !== null;

/** A draft that takes the place of a message which was queued, refused or sent. It counts as unsent. */
export const isCorrection = (item: OutboxItem): boolean =>
  isEditOfQueued(item) ||
  (isDraft(item) &&
    (item.attempts > 0 || item.lastError !== null || item.replaces.length > 0));

/** Whether deleting the item could leave some version of it on its way to a family. */
export const anyVersionMayHaveArrived = (item: OutboxItem): boolean =>
  item.mayHaveArrived || item.originalMayHaveArrived;

/** An empty draft is kept only to warn of a version that may have arrived. */
export const isWorthKeeping = (item: OutboxItem): boolean =>
  !isEmpty(item.content) || anyVersionMayHaveArrived(item);

/** Equal for two messages to the same family, or to all families of the same setting. */
export const recipientKey = ({
  settingId,
  recipient,
}: Omit<DraftTarget, 'settingName'>): string =>
  `${settingId} ${recipient?.familyId ?? ''}`;

export const targetOf = (item: OutboxItem): DraftTarget =>
  v.parse(DraftTargetSchema, item);
