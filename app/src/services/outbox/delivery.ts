// The requests that hand one item to the server. Repeating them is safe at any point.
import type {
  MediaChoice,
  MessageReceipt,
  NewMessage,
  UploadedPhoto,
} from '@care/contract';
import type { StaffApi } from '../api';
import type { RequestControl } from '../api/request';
import { Failure, failureCode } from '../failure';
import { withoutUploads, withUpload } from './content';
import type { OutboxItem } from './item';
import type { OutboxStorage } from './storage';

export interface UploadProgress {
  /** The photo being uploaded, from 1. */
  photo: number;
  photos: number;
  /** Of all the photos, from 0 to 1. */
  fraction: number;
}

export interface DeliveryParts {
  storage: OutboxStorage;
  api: Pick<StaffApi, 'media' | 'messages'>;
  /** Its signal ends the try, which then requests and stores nothing more. */
  control: RequestControl;
  /** Runs one photo's upload, and a second one beside it if that stalls. */
  runUpload(
    upload: (signal: AbortSignal) => Promise<UploadedPhoto>,
  ): Promise<UploadedPhoto>;
  onProgress(progress: UploadProgress): void;
}

export const needsUpload = ({ content }: OutboxItem): boolean =>
  content.photos.some(photo => photo.path === null);

/** Uploads the photos that the server lacks, and stores the path of each as it arrives. */
export async function uploadPhotos(
  item: OutboxItem,
  parts: DeliveryParts,
): Promise<MediaChoice[]> {
  const { storage, api, control } = parts;
  const photos = item.content.photos.length;
  const media: MediaChoice[] = [];

  for (const [index, photo] of item.content.photos.entries()) {
    const onProgress = (ofPhoto: number) =>
      parts.onProgress({
        photo: index + 1,
        photos,
        fraction: (index + ofPhoto) / photos,
      });
    const upload = async () => {
      onProgress(0);
      const part = await storage.photos.uploadPart(photo.file);
      if (!part) throw new Failure('photo_lost');
      const { path } = await parts.runUpload(signal =>
        api.media.upload(item.settingId, part, {
          ...control,
          signal,
          onProgress,
        }),
      );
      await store(item, parts, ({ content }) => ({
        content: withUpload(content, photo.file, path),
      }));
      return path;
    };
    const path = photo.path ?? (await upload());
    media.push({ path, isCollage: photo.isCollage });
  }
  return media;
}

/** Submits the message. Photos that the server no longer has are uploaded again, once. */
export async function deliver(
  item: OutboxItem,
  parts: DeliveryParts,
): Promise<MessageReceipt> {
  try {
    return await uploadAndSubmit(item, parts);
  } catch (error) {
    if (failureCode(error) !== 'media_missing') throw error;
    const reset = await store(item, parts, ({ content }) => ({
      content: withoutUploads(content),
    }));
    return uploadAndSubmit(reset, parts);
  }
}

async function uploadAndSubmit(
  item: OutboxItem,
  parts: DeliveryParts,
): Promise<MessageReceipt> {
  const media = await uploadPhotos(item, parts);
  await store(item, parts, () => ({ mayHaveArrived: true }));
  return parts.api.messages.submit(toNewMessage(item, media), parts.control);
}

function toNewMessage(item: OutboxItem, media: MediaChoice[]): NewMessage {
  const { settingId, authorId, recipient, createdAt, replaces } = item;
  return {
    id: item.messageId,
    settingId,
    authorId,
    kind: recipient ? 'personal' : 'all',
    familyId: recipient?.familyId,
    text: item.content.text,
    media,
    createdAt,
    copyOf: item.copyOf?.id,
    replaces: replaces.at(-1),
    alsoReplaces: replaces.length > 1 ? replaces.slice(0, -1) : undefined,
  };
}

async function store(
  { id }: OutboxItem,
  { storage, control }: DeliveryParts,
  patchFor: (item: OutboxItem) => Partial<OutboxItem>,
): Promise<OutboxItem> {
  const stored =
    !control.signal?.aborted && (await storage.update(id, patchFor));
  if (!stored) throw new Failure('cancelled');
  return stored;
}
