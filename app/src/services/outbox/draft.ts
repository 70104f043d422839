import { contentProblem, type Recipient } from '@care/contract';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import {
  filesOf,
  isSameContent,
  withoutUploads,
  type ContentChange,
} from './content';
import { answersRefusal, asNewVersion } from './corrections';
import {
  isCorrection,
  isDraft,
  isWorthKeeping,
  NO_FAILURE,
  recipientKey,
  type OutboxItem,
} from './item';
import { byPosition } from './order';
import type { OutboxStorage } from './storage';

export interface DraftState {
  item: OutboxItem;
  /** The last save failed, so the newest changes are in memory only. */
  unsaved: boolean;
}

/** What a draft was made from, which matters until its composer closes. */
export type DraftOrigin =
  /** The record stays this queued or refused item for as long as the draft is unchanged. `resume` lets the queue go on. */
  | { kind: 'reopened'; item: OutboxItem; resume(): void }
  /** Left unchanged, the draft is deleted. */
  | { kind: 'copied'; item: OutboxItem };

const isSameMessage = (one: OutboxItem, other: OutboxItem): boolean =>
  isSameContent(one.content, other.content) &&
  recipientKey(one) === recipientKey(other);

/** A message being written. Every change shows at once and is stored straight after. */
export class Draft {
  readonly changed = new Emitter();
  /** It has been published, discarded or put back into the queue. */
  readonly finished = new Emitter();
  /** It is finished or being finished, and takes no more changes. */
  frozen = false;

  private current: DraftState;
  private readonly queue = new SerialQueue();
  private waitingSave: Promise<void> | null = null;
  private publishing: Promise<void> | null = null;
  /** Every file that it has had since its composer opened, so that removing one can be undone. */
  private readonly files: Set<string>;

  constructor(
    item: OutboxItem,
    private readonly storage: OutboxStorage,
    private readonly device: Pick<Device, 'clock' | 'newUuid'>,
    private origin?: DraftOrigin,
  ) {
    this.current = { item, unsaved: false };
    this.files = new Set(filesOf(item.content));
    this.finished.listen(storage.reserveFiles(this.files));
  }

  readonly state = (): DraftState => this.current;

  get item(): OutboxItem {
    return this.current.item;
  }

  /** It was opened from the queue, and says what it said there. */
  get isUnchangedQueued(): boolean {
    return this.untouchedOrigin()?.item.status === 'queued';
  }

  /** It was opened from the queue and changed, so leaving it lets a later message to its recipient go first. */
  get wouldBeOvertaken(): boolean {
    const { item, origin } = this;
    return (
      origin?.item.status === 'queued' &&
      !this.isUnchangedQueued &&
      this.storage.items.some(
        other =>
          other.status === 'queued' &&
          recipientKey(other) === recipientKey(item) &&
          byPosition(item, other) < 0,
      )
    );
  }

  change(change: ContentChange): Promise<void> {
    return this.edit({ content: change(this.item.content) });
  }

  /** To another family of its setting or, with null, to all. */
  changeRecipient(recipient: Recipient | null): Promise<void> {
    return this.edit({ recipient });
  }

  /** Copies an image, from a temporary address or as JPEG bytes, and returns the file name for the content. */
  async keepPhoto(source: string | Uint8Array<ArrayBuffer>): Promise<string> {
    const file = await this.storage.keepPhoto(source);
    if (this.frozen) {
      await this.storage.releasePhotos([file]);
      throw new Failure('cancelled');
    }
    this.files.add(file);
    return file;
  }

  /** The one write that turns the draft into a queued message. If it fails, the draft is as it was. */
  publish(): Promise<void> {
    return (this.publishing ??= this.enqueue().catch((error: unknown) => {
      this.publishing = null;
      throw error;
    }));
  }

  async discard(): Promise<void> {
    if (!this.frozen)
      await this.finish(() => this.storage.remove(this.item.id));
  }

  /** For when its composer closes. It never fails. */
  async leave(): Promise<void> {
    if (this.frozen) await this.settled();
    else await tolerate('Closing a draft', this.close());
    await this.release();
  }

  /** Resolves once the changes so far are stored, or have failed to be. */
  settled(): Promise<void> {
    return this.queue.idle();
  }

  private async close(): Promise<void> {
    const { item, origin, storage } = this;
    const isUntouched = !!this.untouchedOrigin();
    const isStoredAsOrigin = () => {
      const stored = storage.get(item.id);
      return !!stored && !isDraft(stored);
    };
    if (isUntouched && origin?.kind === 'reopened')
      return this.finish(async () => {
        if (!isStoredAsOrigin()) await storage.put(origin.item);
      });
    if (isUntouched || (isCorrection(item) && !isWorthKeeping(item)))
      return this.discard();
    await this.settled();
    // Changes that could not be stored are given up, since the message now goes as it was.
    if (!this.frozen && isStoredAsOrigin()) await this.finish(async () => {});
  }

  private untouchedOrigin(): DraftOrigin | undefined {
    const { origin } = this;
    return origin && isSameMessage(origin.item, this.item) ? origin : undefined;
  }

  private async enqueue(): Promise<void> {
    const { item, storage } = this;
    const { content } = item;
    if (this.frozen || contentProblem(content.text, content.photos.length))
      throw new Failure('invalid');
    const unchanged = this.untouchedOrigin()?.item;
    const queued: OutboxItem =
      unchanged?.status === 'queued'
        ? unchanged
        : {
            ...item,
            ...NO_FAILURE,
            status: 'queued',
            // The version that it corrects may have used these uploads, so they are made again.
            content:
              item.replaces.length > 0 ? withoutUploads(content) : content,
            position: item.position ?? storage.nextPosition(),
            createdAt: this.writtenAt(),
          };
    await this.finish(() => storage.put(queued));
  }

  private writtenAt(): string {
    return this.item.position === null
      ? new Date(this.device.clock.now()).toISOString()
      : this.item.createdAt;
  }

  private async finish(lastWrite: () => Promise<void>): Promise<void> {
    this.frozen = true;
    await this.queue.run(async () => {
      try {
        await lastWrite();
      } catch (error) {
        this.frozen = false;
        throw error;
      }
      this.finished.emit();
    });
    await this.release();
  }

  /** Gives up what only an open composer needs: the place in the queue, and the photos that were removed. */
  private async release(): Promise<void> {
    if (this.origin?.kind === 'reopened') this.origin.resume();
    this.origin = undefined;
    const files = [...this.files];
    this.files.clear();
    for (const file of filesOf(this.item.content)) this.files.add(file);
    await this.storage.releasePhotos(files);
  }

  /** All changes that are made while a save is running are stored together by the next one. */
  private async edit(patch: Partial<OutboxItem>): Promise<void> {
    if (this.frozen) return;
    const edited = { ...this.item, ...patch, createdAt: this.writtenAt() };
    if (answersRefusal(this.item, edited))
      Object.assign(edited, { lastError: null, serverMessage: null });
    // The server would answer an id that it knows with the old text.
    const needsNewId =
      edited.mayHaveArrived && !isSameMessage(edited, this.item);
    this.set({ item: needsNewId ? asNewVersion(edited, this.device) : edited });
    await (this.waitingSave ??= this.queue.run(() => {
      this.waitingSave = null;
      return this.save();
    }));
  }

  private async save(): Promise<void> {
    const origin = this.untouchedOrigin();
    const item = origin?.kind === 'reopened' ? origin.item : this.item;
    const write = isWorthKeeping(item)
      ? this.storage.put(item)
      : this.storage.remove(item.id);
    const unsaved = await write.then(
      () => false,
      () => true,
    );
    if (unsaved !== this.current.unsaved) this.set({ unsaved });
  }

  private set(change: Partial<DraftState>): void {
    this.current = { ...this.current, ...change };
    this.changed.emit();
  }
}
