// The stored form of a draft or an unsent message. A change to it needs a new format number and a migration.
import * as v from 'valibot';
import { parseJson } from '../../utils/json';
import { FAILURE_CODES } from '../failure';

const AddresseeSchema = v.object({
  residentId: v.string(),
  familyId: v.string(),
  name: v.string(),
  room: v.nullable(v.string()),
});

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
  format: v.literal(1),
  /** The message's id on the server too. */
  id: v.string(),
  status: v.picklist(['draft_local', 'queued', 'rejected']),
  settingId: v.string(),
  settingName: v.string(),
  authorId: v.string(),
  authorName: v.string(),
  /** Null for a message to all. */
  addressee: v.nullable(AddresseeSchema),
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
  'addressee',
  'resendOf',
]);

export type DraftTarget = v.InferOutput<typeof DraftTargetSchema>;
export type Addressee = v.InferOutput<typeof AddresseeSchema>;
export type OutboxPhoto = v.InferOutput<typeof PhotoSchema>;
export type OutboxItem = v.InferOutput<typeof ItemSchema>;

export function parseItem(stored: string | null): OutboxItem | null {
  const result = v.safeParse(ItemSchema, parseJson(stored));
  return result.success ? result.output : null;
}

export const isDraft = (item: OutboxItem): boolean =>
  item.status === 'draft_local';

export const filesOf = (item?: OutboxItem): string[] =>
  item?.photos.map(photo => photo.file) ?? [];

export const targetOf = (item: OutboxItem): DraftTarget =>
  v.parse(DraftTargetSchema, item);
