import type { MediaChoice, MessageReceipt } from '@care/contract';
import type { StaffApi } from '../api';
import type { RequestControl } from '../api/request';
import { Failure, failureCode } from '../failure';
import type { OutboxItem } from './item';
import type { OutboxStorage } from './storage';

export interface DeliveryRoute {
  storage: OutboxStorage;
  api: Pick<StaffApi, 'media' | 'messages'>;
  /** Cancels a request unless the present connection may carry this item. */
  control: RequestControl;
}

/** One try at handing an item to the server. Repeating it is safe at any point. */
export async function deliver(
  item: OutboxItem,
  route: DeliveryRoute,
): Promise<MessageReceipt> {
  await route.storage.dropReplaced(item);
  try {
    return await uploadAndSubmit(item, route);
  } catch (error) {
    if (failureCode(error) !== 'media_missing') throw error;
    const photos = item.photos.map(photo => ({ ...photo, path: null }));
    const reset = await store(item, route, { photos, mayHaveArrived: false });
    return uploadAndSubmit(reset, route);
  }
}

async function uploadAndSubmit(
  item: OutboxItem,
  route: DeliveryRoute,
): Promise<MessageReceipt> {
  const { storage, api, control } = route;
  const photos = [...item.photos];
  const media: MediaChoice[] = [];

  for (const [index, photo] of item.photos.entries()) {
    let { path } = photo;
    if (path === null) {
      const part = await storage.photos.uploadPart(photo.file);
      if (!part) throw new Failure('photo_lost');
      ({ path } = await api.media.upload(item.settingId, part, control));
      photos[index] = { ...photo, path };
      await store(item, route, { photos: [...photos] });
    }
    media.push({ path, isCollage: photo.isCollage });
  }

  await store(item, route, { mayHaveArrived: true });
  const { id, settingId, authorId, recipient, text, createdAt } = item;
  return api.messages.submit(
    {
      id,
      settingId,
      authorId,
      kind: recipient ? 'personal' : 'all',
      familyId: recipient?.familyId,
      text,
      media,
      createdAt,
    },
    control,
  );
}

async function store(
  { id }: OutboxItem,
  { storage }: DeliveryRoute,
  patch: Partial<OutboxItem>,
): Promise<OutboxItem> {
  const stored = await storage.update(id, patch);
  if (!stored) throw new Failure('cancelled');
  return stored;
}
