import { photoUrlOf, type StaffMessage, type StaffUser } from '@care/contract';
import type { StaffApi } from '../api';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import { Draft } from './draft';
import { isDraft, type DraftTarget, type OutboxItem } from './item';
import type { OutboxStorage } from './storage';

type DraftKey = Omit<DraftTarget, 'settingName'>;

const keyOf = ({ settingId, recipient, resendOf }: DraftKey): string =>
  JSON.stringify(resendOf ?? [settingId, recipient?.familyId]);

/** One user's drafts. */
export class Drafts {
  /** By id. Two objects for one record could write a draft over the message it became. */
  private readonly inUse = new Map<string, Draft>();

  constructor(
    private readonly device: Device,
    private readonly storage: OutboxStorage,
    private readonly media: StaffApi['media'],
    private readonly author: Pick<StaffUser, 'id' | 'displayName'>,
  ) {}

  /** The draft for this target as it was left, or an empty one. */
  open(target: DraftTarget): Draft {
    return this.find(target) ?? this.hold(this.blank(target));
  }

  /** A draft to replace an item that the server refused. Both show the same photo files. */
  resendRefused(refused: OutboxItem): Draft {
    const target = { ...refused, resendOf: refused.id };
    const photos = refused.photos.map(photo => ({ ...photo, path: null }));
    return (
      this.find(target) ??
      this.hold({ ...this.blank(target), text: refused.text, photos })
    );
  }

  /** A draft to replace a message that an administrator rejected, with copies of its photos. */
  async resendRejected(
    { id, settingId, recipient, kind, text, media }: StaffMessage,
    settingName: string,
  ): Promise<Draft> {
    if (kind === 'personal' && !recipient) throw new Failure('not_found');

    const target = {
      settingId,
      settingName,
      recipient: recipient ?? null,
      resendOf: id,
    };
    const copies = this.find(target)
      ? []
      : await Promise.all(
          media.map(async ({ path, ...photo }) => ({
            ...photo,
            source: await this.media.download(
              settingId,
              photoUrlOf(path),
              'full',
            ),
          })),
        );
    const begun = this.find(target);
    if (begun) return begun;

    const draft = this.hold({ ...this.blank(target), text });
    try {
      for (const copy of copies) await draft.addPhoto(copy);
    } catch (error) {
      await draft.discard();
      throw error;
    }
    return draft;
  }

  /** The draft that is to replace this message, if one was begun. */
  findResendOf({
    id,
    settingId,
  }: Pick<OutboxItem, 'id' | 'settingId'>): Draft | undefined {
    return this.find({ settingId, recipient: null, resendOf: id });
  }

  /** Discards the draft that was to replace this message, if there is one. */
  async discardResendOf(item: OutboxItem): Promise<void> {
    await this.findResendOf(item)?.discard();
  }

  async settled(): Promise<void> {
    await Promise.all([...this.inUse.values()].map(draft => draft.settled()));
  }

  /** The draft for this target, if one was begun. */
  find(target: DraftKey): Draft | undefined {
    const key = keyOf(target);
    const held = [...this.inUse.values()].find(
      draft => !draft.frozen && keyOf(draft.item) === key,
    );
    if (held) return held;
    const stored = this.storage.items.find(
      item => isDraft(item) && !this.inUse.has(item.id) && keyOf(item) === key,
    );
    return stored && this.hold(stored);
  }

  private hold(item: OutboxItem): Draft {
    const draft = new Draft(item, this.storage, this.device.clock);
    this.inUse.set(item.id, draft);
    return draft;
  }

  private blank(target: DraftTarget): OutboxItem {
    return {
      id: this.device.newUuid().toLowerCase(),
      status: 'draft_local',
      settingId: target.settingId,
      settingName: target.settingName,
      authorId: this.author.id,
      authorName: this.author.displayName,
      recipient: target.recipient,
      text: '',
      photos: [],
      resendOf: target.resendOf,
      createdAt: new Date(this.device.clock.now()).toISOString(),
      position: 0,
      attempts: 0,
      lastError: null,
      nextTryAt: null,
      mayHaveArrived: false,
    };
  }
}
