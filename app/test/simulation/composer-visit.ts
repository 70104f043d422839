import assert from 'node:assert/strict';
import { withoutPhoto } from '../../src/services/outbox/content';
import { targetFor } from '../support/cast';
import { attach } from '../support/pictures';
import { contentOf } from './ledger';
import { typing } from '../support/typing';

const MOST_PHOTOS = 3;

/** One stay in the composer. It works out by itself what the author means to send. */
export class ComposerVisit {
  private readonly meant;
  private readonly restoreLedger: () => void;
  private isChanged = false;
  /** The disk still has the queued or refused message as it was. */
  private isStoredAsOpened: boolean;
  private readonly requestsBefore: number;

  /** `manner` says what to change, and where the draft came from. */
  constructor(
    private readonly world,
    private readonly outbox,
    private readonly draft,
    private readonly manner,
  ) {
    this.restoreLedger = world.ledger.opened(draft.item);
    this.meant = contentOf(draft.item);
    this.requestsBefore = world.phone.network.requests.length;
    this.isStoredAsOpened = !!manner.isReopened;
    // If the app ends now, the message goes as it was.
    if (manner.isReopened) this.restoreLedger();
    if (!manner.copyOf) return;
    const { authorId, settingId, familyId, text, media } = manner.copyOf;
    const widths = media.map(photo => photo.width);
    const original = { authorId, settingId, familyId, text, widths };
    assert.deepEqual(this.meant, original, 'Copied wrongly');
  }

  async change() {
    const { world, draft, meant } = this;
    const { types, photos, removesPhoto, movesTo } = this.manner;
    if (types) {
      meant.text = world.newText();
      await this.changed(draft.change(typing(meant.text)));
    }
    if (removesPhoto && meant.widths.length > 0) {
      meant.widths = meant.widths.slice(1);
      await this.changed(
        draft.change(content => withoutPhoto(content, content.photos[0].file)),
      );
    }
    for (let n = 0; n < photos && meant.widths.length < MOST_PHOTOS; n++) {
      const photo = world.newPicture();
      this.entry.known = null;
      // A photo that cannot be kept is refused, and the composer stays open.
      const isKept = await attach(draft, photo).then(
        () => true,
        world.noteFailure,
      );
      if (!isKept) break;
      meant.widths = [...meant.widths, photo.width];
      await this.changed(draft.settled());
    }
    const target = movesTo && targetFor(movesTo);
    const familyId = target?.recipient?.familyId ?? null;
    if (target?.settingId === meant.settingId && familyId !== meant.familyId) {
      world.count('change of recipient');
      meant.familyId = familyId;
      await this.changed(draft.changeRecipient(target.recipient));
    }
  }

  async leaveBy(ending: string) {
    const { ledger, phone } = this.world;
    const meanwhile = phone.network.requests.slice(this.requestsBefore);
    if (this.manner.isReopened && this.outbox === phone.session?.outbox)
      assert(
        meanwhile.every(one => ledger.entryOfRequest(one) !== this.entry),
        'Sent while it was being edited',
      );
    // A crash during Publish could then leave either version queued, and the ledger follows only one.
    const isChangeUnsaved = this.isChanged && this.isStoredAsOpened;
    if (ending === 'back' || isChangeUnsaved) return this.goBack();
    const left =
      ending === 'discard'
        ? this.discard()
        : this.publish(ending === 'tap twice');
    await left.catch(error => {
      this.world.noteFailure(error);
      return this.goBack();
    });
  }

  private get entry() {
    return this.world.ledger.entryFor(this.draft.item);
  }

  private async changed(saving: Promise<void>) {
    this.isChanged = true;
    this.entry.known = null;
    await saving;
    if (this.draft.state().unsaved) return;
    this.isStoredAsOpened = false;
    this.entry.maySend = false;
  }

  private async goBack() {
    const { draft, manner, isChanged } = this;
    const { ledger, order, count } = this.world;
    const { item, unsaved } = draft.state();
    const goesBack = this.isStoredAsOpened;
    if (manner.isReopened)
      count(`edit left ${isChanged ? 'changed' : 'unchanged'}`);
    if (goesBack) this.restoreLedger();
    else order.release(item.id);
    await draft.leave();

    const isDropped = manner.copyOf && !manner.isKept && !isChanged;
    const stored = this.outbox.view().items.find(({ id }) => id === item.id);
    if (goesBack && stored?.status === 'queued') order.leftUnchanged(item.id);
    else if (goesBack) order.release(item.id);
    else if (!isDropped && !unsaved && !this.world.erased.has(this.outbox))
      ledger.savedDraft(item, this.meant);
  }

  private async discard() {
    const { item } = this.draft;
    const { ledger, order } = this.world;
    ledger.deleting(item);
    order.release(item.id);
    await this.draft.discard();
    ledger.deleted(item);
  }

  /** Resolves once the message is stored. The server's answer is not waited for, so that more can happen first. */
  private publish(tapsTwice: boolean) {
    const { world, outbox, draft, meant } = this;
    const { ledger, order } = world;
    const { item } = draft;
    if (this.manner.fate)
      world.phone.network.spoilNext('POST /messages', this.manner.fate);
    const version = ledger.tapped(item, meant);
    order.tapped(item.id, meant, item.position !== null);
    if (item.replaces.length > 1) world.count('chain of corrections');

    return new Promise<void>((resolve, reject) => {
      let isStored = false;
      const stopListening = draft.finished.listen(() => {
        isStored = true;
        order.stored(item.id);
        ledger.queued(item, version);
        resolve();
      });
      if (tapsTwice) world.meanwhile(outbox.publish(draft));
      outbox.publish(draft).then(
        ({ outcome }) => {
          ledger.told(version);
          world.count(`told: ${outcome}`);
        },
        error => {
          if (isStored) return world.noteFailure(error);
          stopListening();
          ledger.publishFailed(item);
          if (this.isStoredAsOpened) this.restoreLedger();
          reject(error);
        },
      );
    });
  }
}
