import { photoUrlOf, type StaffMessage, type StaffUser } from '@care/contract';
import type { StaffApi } from '../api';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import { EMPTY_CONTENT, type ContentPhoto } from './content';
import { asDraft, newMessageId } from './corrections';
import { Draft, type DraftOrigin } from './draft';
import {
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

/** A draft with something in it comes before an empty one, and a later before an earlier. */
const byRelevance = (one: OutboxItem, other: OutboxItem): number =>
  Number(isWorthKeeping(other)) - Number(isWorthKeeping(one)) ||
  Date.parse(other.createdAt) - Date.parse(one.createdAt);

/** One user's drafts, and the ways to begin one. */
export class Drafts {
  /** By id. Two objects for one record could write a draft over the message it became. */
  private readonly inUse = new Map<string, Draft>();
  /** The drafts being made, by what from, so that a second tap gets the same one. */
  private readonly inTheMaking = new Map<string, Promise<Draft>>();

  constructor(private readonly parts: DraftsParts) {}

  /** The latest draft of a new message to this recipient, or an empty one. */
  open(target: DraftTarget): Draft {
    const [latest] = this.all()
      .filter(item => recipientKey(item) === recipientKey(target))
      .filter(item => !isCorrection(item))
      .sort(byRelevance);
    return (latest && this.get(latest.id)) ?? this.use(this.blank(target));
  }

  /** Undefined once it is published or discarded. */
  get(id: string): Draft | undefined {
    const draft = this.inUse.get(id);
    if (draft) return draft.frozen ? undefined : draft;
    const item = this.parts.storage.get(id);
    const isFree = item && isDraft(item) && !this.inTheMaking.has(id);
    return isFree ? this.use(item) : undefined;
  }

  /** Makes a queued or refused item a draft again, in one write. It fails with `not_found` if the item has been sent. */
  edit(id: string): Promise<Draft> {
    const draft = this.get(id);
    return draft
      ? Promise.resolve(draft)
      : this.once(id, () => this.reopen(id));
  }

  /**
   * The correction of a message that the server has: the one begun earlier, or a copy of the message.
   * A copy that is left unchanged goes again, unless the message was `justWithdrawn` for it.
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
      const item = await this.storeCopy(message, {
        ...this.blank({ settingId, settingName, recipient }),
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

  /** A new draft with a sent message's text and photos. Left unchanged, it goes again. */
  copyTo(message: StaffMessage, target: DraftTarget): Promise<Draft> {
    const key = `copy of ${message.id} with ${message.media.length} photos to ${recipientKey(target)}`;
    return this.once(key, async () => {
      const item = await this.storeCopy(message, this.blank(target));
      return this.use(item, { kind: 'copied', item });
    });
  }

  async settled(): Promise<void> {
    await Promise.all([...this.inUse.values()].map(draft => draft.settled()));
  }

  /** As they are in memory, where that is newer than the disk. */
  private all(): OutboxItem[] {
    const stored = this.parts.storage.items.filter(
      item => isDraft(item) && !this.inUse.has(item.id),
    );
    const open = [...this.inUse.values()].filter(draft => !draft.frozen);
    return [...open.map(draft => draft.item), ...stored];
  }

  private async reopen(id: string): Promise<Draft> {
    const { storage, sender, device } = this.parts;
    const finishing = this.inUse.get(id);
    if (finishing) await finishing.settled();
    const stillDraft = this.inUse.get(id);
    if (stillDraft) return stillDraft;

    let item = storage.get(id);
    if (!item) throw new Failure('not_found');
    const resume = sender.pause(item);
    try {
      const draft = await storage.update(id, latest =>
        asDraft((item = latest), device),
      );
      if (!draft) throw new Failure('not_found');
      return this.use(draft, { kind: 'reopened', item, resume });
    } catch (error) {
      resume();
      throw error;
    }
  }

  /** Stores the message's text and photos as this draft's content: all of them, or nothing. */
  private async storeCopy(
    { settingId, text, media }: StaffMessage,
    draft: OutboxItem,
  ): Promise<OutboxItem> {
    const { storage } = this.parts;
    const downloads = await Promise.all(
      media.map(async ({ path, ...photo }) => ({
        photo,
        bytes: await this.parts.media.download(
          settingId,
          photoUrlOf(path),
          'full',
        ),
      })),
    );
    const photos: ContentPhoto[] = [];
    const item = { ...draft, content: { text, photos } };
    try {
      for (const { photo, bytes } of downloads)
        photos.push({
          ...photo,
          file: await storage.keepPhoto(bytes),
          path: null,
        });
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
    };
  }
}
