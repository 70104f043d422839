import {
  photoUrlOf,
  shownName,
  type StaffMessage,
  type StaffUser,
} from '@care/contract';
import type { StaffApi } from '../api';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import { EMPTY_CONTENT, type ContentPhoto } from './content';
import { asDraft, newMessageId } from './corrections';
import { Draft, type DraftOrigin } from './draft';
import {
  anyVersionMayHaveArrived,
  isCorrection,
  isDraft,
  isWorthKeeping,
  NO_FAILURE,
  recipientKey,
  type DraftTarget,
  type OutboxItem,
} from './item';
import type { OutboxSender } from './sender';
import type { OutboxStorage } from './storage';

export interface DraftsParts {
  device: Device;
  storage: OutboxStorage;
  sender: Pick<OutboxSender, 'pause'>;
  media: StaffApi['media'];
  author: Pick<StaffUser, 'id' | 'displayName'>;
}

/** A temporary address, or JPEG bytes. */
type PhotoData = Parameters<OutboxStorage['keepPhoto']>[0];

type FetchPhoto = (photoUrl: string) => Promise<PhotoData>;

interface PhotoToCopy extends Omit<ContentPhoto, 'file'> {
  data: PhotoData;
}

/** The id that a message shares with all its copies and corrections. */
export const firstIdOf = ({ id, copyOf }: StaffMessage): string => copyOf ?? id;

/** A draft with something in it comes before an empty one, and a later before an earlier. */
const byRelevance = (one: OutboxItem, other: OutboxItem): number =>
  Number(isWorthKeeping(other)) - Number(isWorthKeeping(one)) ||
  Date.parse(other.createdAt) - Date.parse(one.createdAt);

/** One user's drafts, and the ways to begin one. */
export class Drafts {
  /** By id. Each record has one object, or a second could write a draft over the message that it has become. */
  private readonly inUse = new Map<string, Draft>();
  /** The drafts that are being made, by their source, so that a second tap gets the same one. */
  private readonly inTheMaking = new Map<string, Promise<Draft>>();

  constructor(private readonly parts: DraftsParts) {}

  /** The latest draft of a new message to this recipient, or an empty one. */
  open(target: DraftTarget): Draft {
    const [latest] = this.newMessagesTo(target);
    return (latest && this.get(latest.id)) ?? this.use(this.blank(target));
  }

  /** The next of the other drafts to this one's recipient. Going from each to the next visits them all. */
  nextBeside({ item }: Draft): OutboxItem | undefined {
    if (isCorrection(item)) return undefined;
    const others = this.newMessagesTo(item)
      .filter(other => other.id !== item.id && isWorthKeeping(other))
      .sort((one, other) => (one.id < other.id ? -1 : 1));
    return others.find(other => other.id > item.id) ?? others[0];
  }

  /** Undefined once it is published or discarded. */
  get(id: string): Draft | undefined {
    const draft = this.inUse.get(id);
    if (draft) return draft.frozen ? undefined : draft;
    const item = this.parts.storage.get(id);
    const isFree = item && isDraft(item) && !this.inTheMaking.has(id);
    return isFree ? this.use(item) : undefined;
  }

  /** Opens a queued or refused item as a draft, and keeps it from sending meanwhile. It fails with `not_found` if the item has been sent. */
  edit(id: string): Promise<Draft> {
    const draft = this.get(id);
    return draft
      ? Promise.resolve(draft)
      : this.once(id, () => this.reopen(id));
  }

  /**
   * The correction of a message that the server has: the one begun earlier, or a copy of the message.
   * A copy that is left unchanged is deleted, unless the message was `justWithdrawn` for it.
   */
  correctSent(
    message: StaffMessage,
    settingName: string,
    { justWithdrawn = false } = {},
  ): Promise<Draft> {
    const { id, settingId, recipient = null, kind, status } = message;
    return this.once(`correction of ${id}`, async () => {
      const begun = this.parts.storage.items.find(item =>
        item.replaces.includes(id),
      );
      if (begun) return this.edit(begun.id);
      if (kind === 'personal' && !recipient) throw new Failure('not_found');
      const photos = await this.photosOf(message);
      const item = await this.storeCopy(message.text, photos, {
        ...this.blank({ settingId, settingName, recipient }),
        copyOf: message.copyOf ? { id: message.copyOf, about: null } : null,
        replaces: [id],
        originalMayHaveArrived:
          status === 'pending_review' || status === 'published',
        earlierReason:
          message.rejectReason ?? message.removeReason ?? message.earlierReason,
      });
      return this.use(
        item,
        justWithdrawn ? undefined : { kind: 'copied', item },
      );
    });
  }

  /** The copy of a sent message that was begun for this family, if there is one. */
  copyBegunFor(message: StaffMessage, target: DraftTarget): Draft | undefined {
    const begun = this.newMessagesTo(target).find(
      item => item.copyOf?.id === firstIdOf(message) && isWorthKeeping(item),
    );
    return begun && this.get(begun.id);
  }

  /** A new draft with a sent message's text and photos. It is deleted if it is left unchanged. */
  copyTo(
    message: StaffMessage,
    target: DraftTarget,
    fetchPhoto?: FetchPhoto,
  ): Promise<Draft> {
    const { id, text, media, recipient } = message;
    const key = `copy of ${id} with ${media.length} photos to ${recipientKey(target)}`;
    return this.once(key, async () => {
      const photos = await this.photosOf(message, fetchPhoto);
      const item = await this.storeCopy(text, photos, {
        ...this.blank(target),
        copyOf: {
          id: firstIdOf(message),
          about: recipient ? shownName(recipient) : null,
        },
      });
      return this.use(item, { kind: 'copied', item });
    });
  }

  /**
   * Stores a colleague's refused message as a draft of this user's, which counts as unsent.
   * A photo whose file is gone is left out, and the draft says so.
   */
  takeOver(
    item: OutboxItem,
    photoUri: (file: string) => Promise<string | null>,
  ): Promise<Draft> {
    return this.once(`takeover of ${item.id}`, async () => {
      const { content, lastError, serverMessage, earlierReason, copyOf } = item;
      const photos: PhotoToCopy[] = [];
      for (const { file, width, height, isCollage } of content.photos) {
        const data = await photoUri(file);
        if (data) photos.push({ data, width, height, isCollage, path: null });
      }
      const isWhole = photos.length === content.photos.length;
      return this.use(
        await this.storeCopy(content.text, photos, {
          ...this.blank(item),
          lastError: isWhole ? lastError : 'photo_lost',
          serverMessage,
          attempts: item.attempts,
          originalMayHaveArrived: anyVersionMayHaveArrived(item),
          earlierReason,
          copyOf,
        }),
      );
    });
  }

  /** For when the user's screens close for good. */
  async leaveAll(): Promise<void> {
    await Promise.all([...this.inUse.values()].map(draft => draft.leave()));
  }

  /** Lets the queued messages that were opened and not changed go on sending. */
  async leaveUnchangedQueued(exceptId?: string): Promise<void> {
    const unchanged = [...this.inUse.values()].filter(
      draft => draft.isUnchangedQueued && draft.item.id !== exceptId,
    );
    await Promise.all(unchanged.map(draft => draft.leave()));
  }

  async settled(): Promise<void> {
    await Promise.all([...this.inUse.values()].map(draft => draft.settled()));
  }

  /** The drafts that are no corrections, as they are in memory where that is newer than the disk. */
  private newMessagesTo(target: DraftTarget): OutboxItem[] {
    const stored = this.parts.storage.items.filter(
      item => isDraft(item) && !this.inUse.has(item.id),
    );
    const open = [...this.inUse.values()].filter(draft => !draft.frozen);
    return [...open.map(draft => draft.item), ...stored]
      .filter(item => recipientKey(item) === recipientKey(target))
      .filter(item => !isCorrection(item))
      .sort(byRelevance);
  }

  private async reopen(id: string): Promise<Draft> {
    const { storage, sender, device } = this.parts;
    const finishing = this.inUse.get(id);
    if (finishing) await finishing.settled();
    const stillDraft = this.inUse.get(id);
    if (stillDraft) return stillDraft;

    const asFound = storage.get(id);
    if (!asFound) throw new Failure('not_found');
    const resume = sender.pause(asFound);
    // The sender's last writes say whether the item has left, or may have.
    await storage.settled();
    const item = storage.get(id);
    if (!item) {
      resume();
      throw new Failure('not_found');
    }
    return this.use(asDraft(item, device), { kind: 'reopened', item, resume });
  }

  /** Each keeps its path, so that a cover which an administrator puts on it later reaches the copies too. */
  private photosOf(
    { settingId, media }: StaffMessage,
    fetchPhoto: FetchPhoto = url =>
      this.parts.media.download(settingId, url, 'full'),
  ): Promise<PhotoToCopy[]> {
    return Promise.all(
      media.map(async photo => ({
        ...photo,
        data: await fetchPhoto(photoUrlOf(photo.path)),
      })),
    );
  }

  /** Stores a draft with this text and copies of these photos: all of them, or nothing. */
  private async storeCopy(
    text: string,
    originals: PhotoToCopy[],
    draft: OutboxItem,
  ): Promise<OutboxItem> {
    const { storage } = this.parts;
    const photos: ContentPhoto[] = [];
    const item = { ...draft, content: { text, photos } };
    try {
      for (const { data, ...photo } of originals)
        photos.push({ ...photo, file: await storage.keepPhoto(data) });
      await storage.put(item);
      return item;
    } catch (error) {
      await storage.releasePhotos(photos.map(photo => photo.file));
      throw error;
    }
  }

  private once(key: string, make: () => Promise<Draft>): Promise<Draft> {
    const draft =
      this.inTheMaking.get(key) ??
      make().finally(() => this.inTheMaking.delete(key));
    this.inTheMaking.set(key, draft);
    return draft;
  }

  private use(item: OutboxItem, origin?: DraftOrigin): Draft {
    const { storage, device } = this.parts;
    const draft =
      this.inUse.get(item.id) ?? new Draft(item, storage, device, origin);
    this.inUse.set(item.id, draft);
    draft.finished.listen(() => this.inUse.delete(item.id));
    return draft;
  }

  private blank({
    settingId,
    settingName,
    recipient,
  }: DraftTarget): OutboxItem {
    const { device, author } = this.parts;
    const id = newMessageId(device);
    return {
      id,
      messageId: id,
      status: 'draft_local',
      settingId,
      settingName,
      authorId: author.id,
      authorName: author.displayName,
      recipient,
      content: EMPTY_CONTENT,
      createdAt: new Date(device.clock.now()).toISOString(),
      position: null,
      ...NO_FAILURE,
      mayHaveArrived: false,
      replaces: [],
      originalMayHaveArrived: false,
      earlierReason: null,
      copyOf: null,
    };
  }
}
