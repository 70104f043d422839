// The stored form of a draft or an unsent message. A change to it needs a step in item-steps.ts.
import {
  PHOTO_CONSENTS,
  RESIDENT_STATUSES,
  type Recipient,
} from '@care/contract';
import * as v from 'valibot';
import { FAILURE_CODES } from '../failure';
import { storedFormat } from '../stored-format';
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

const PhotoSchema = v.object({
  /** Its name in the owner's photo folder. */
  file: v.string(),
  width: v.number(),
  height: v.number(),
  isCollage: v.boolean(),
  /** The server's path, once uploaded. */
  path: v.nullable(v.string()),
});

const ItemSchema = v.object({
  /** The message's id on the server too. */
  id: v.string(),
  status: v.picklist(['draft_local', 'queued', 'rejected']),
  settingId: v.string(),
  settingName: v.string(),
  authorId: v.string(),
  authorName: v.string(),
  /** Null for a message to all. */
  recipient: v.nullable(RecipientSchema),
  text: v.string(),
  photos: v.array(PhotoSchema),
  /** The id of the rejected message that this one replaces. */
  resendOf: v.nullable(v.string()),
  createdAt: v.string(),
  /** The place in the queue. The clock can be changed, so it orders nothing. */
  position: v.number(),
  attempts: v.number(),
  lastError: v.nullable(v.fallback(v.picklist(FAILURE_CODES), 'unexpected')),
  /** For display; a timer does the waiting. */
  nextTryAt: v.nullable(v.number()),
  /** A `POST /messages` was begun and the server has not refused it since. */
  mayHaveArrived: v.boolean(),
});

/** What a draft is for. A user has one draft for each. */
export const DraftTargetSchema = v.pick(ItemSchema, [
  'settingId',
  'settingName',
  'recipient',
  'resendOf',
]);

export type DraftTarget = v.InferOutput<typeof DraftTargetSchema>;
export type OutboxPhoto = v.InferOutput<typeof PhotoSchema>;
export type OutboxItem = v.InferOutput<typeof ItemSchema>;

export const itemFormat = storedFormat(ItemSchema, ITEM_STEPS);

export const isDraft = (item: OutboxItem): boolean =>
  item.status === 'draft_local';

export const filesOf = (item?: OutboxItem): string[] =>
  item?.photos.map(photo => photo.file) ?? [];

export const targetOf = (item: OutboxItem): DraftTarget =>
  v.parse(DraftTargetSchema, item);
