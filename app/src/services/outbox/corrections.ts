// How an item is linked to its earlier versions, so that the server lets at most one of them reach a family.
import type { Device } from '../device/ports';
import type { FailureCode } from '../failure';
import { hasSamePhotos, isSameContent, withoutUploads } from './content';
import { anyVersionMayHaveArrived, NO_FAILURE, type OutboxItem } from './item';

type Ids = Pick<Device, 'newUuid'>;

export const newMessageId = (device: Ids): string =>
  device.newUuid().toLowerCase();

/** The item under a new id, as a correction of what may have left under the old one. */
export const asNewVersion = (item: OutboxItem, device: Ids): OutboxItem => ({
  ...item,
  messageId: newMessageId(device),
  content: withoutUploads(item.content),
  replaces: item.mayHaveArrived
    ? [...item.replaces, item.messageId]
    : item.replaces,
  mayHaveArrived: false,
  originalMayHaveArrived: anyVersionMayHaveArrived(item),
});

const FINAL_REFUSALS: (FailureCode | null)[] = [
  'original_published',
  'already_replaced',
  'id_taken',
];

/** Refused for good as a correction. Its author, having been told so, may still send it as a new message. */
export const canOnlyGoAsNew = ({ lastError }: OutboxItem): boolean =>
  FINAL_REFUSALS.includes(lastError);

/** A queued item as a draft that keeps its place, or a refused one as a draft that keeps the reason. */
export function asDraft(item: OutboxItem, device: Ids): OutboxItem {
  const status = 'draft_local';
  if (item.status !== 'rejected') return { ...item, ...NO_FAILURE, status };
  const linked = canOnlyGoAsNew(item)
    ? {
        ...item,
        replaces: [],
        mayHaveArrived: false,
        originalMayHaveArrived: false,
      }
    : item;
  return { ...asNewVersion(linked, device), status, position: null };
}

/** Whether a change to a refused message has put right what it was refused for. */
export function answersRefusal(
  { lastError, content, recipient }: OutboxItem,
  changed: OutboxItem,
): boolean {
  switch (lastError) {
    case 'resident_deactivated':
    case 'family_unlinked':
      return recipient?.familyId !== changed.recipient?.familyId;
    case 'photos_not_allowed':
      return (
        recipient?.familyId !== changed.recipient?.familyId ||
        changed.content.photos.length === 0
      );
    case 'photo_lost':
    case 'media_missing':
    case 'too_large':
      return !hasSamePhotos(content, changed.content);
    case 'invalid':
      return !isSameContent(content, changed.content);
    default:
      return false;
  }
}
