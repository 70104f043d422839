import assert from 'node:assert/strict';
import { isDraft } from '../../src/services/outbox/item';
import { targetFor } from '../support/cast';
import { ComposerVisit } from './composer-visit';
import { chosen } from './schedules';

/** What whoever holds the phone does with messages, as the screens let them. */
export class Carer {
  /** Set while their fingers are in the composer. */
  isBusy = false;
  /** A composer that is still open, also behind the lock: its session, its draft, and how it will be left. */
  private lingering = null;
  /** The items that a dialog or a spinner is still busy with. */
  private occupied = new Set();

  constructor(private readonly world) {}

  get isInComposer() {
    return this.isBusy || this.lingering !== null;
  }

  /** A `doomed` message is one that the server has a reason to refuse. */
  async compose({ to, doomed, ...manner }) {
    const { world } = this;
    if (!(await world.takeUpPhone())) return;
    const target = targetFor(to);
    if (doomed && target.recipient)
      await world.setResident({ resident: to, status: 'deactivated' });
    else if (doomed)
      await world.setRole({ user: world.userId, setting: to, role: null });
    this.inComposer(manner, async () => {
      const draft = world.phone.outbox.drafts.open(target);
      assert.equal(draft.item.recipient?.id, target.recipient?.id);
      return draft;
    });
  }

  /** Opens a card under Awaiting connection. With `mended`, the reason for a refusal is gone. With `isApproved`, it is published if it has arrived. */
  async edit({ pick, mended, isApproved, ...manner }) {
    const { world } = this;
    if (!(await world.takeUpPhone())) return;
    const item =
      this.freeItem(pick, 'queued', 'rejected') ??
      this.freeItem(pick, 'draft_local');
    if (!item) return;
    const { outbox } = world.phone;
    if (mended && item.status === 'rejected') {
      const { authorId: user, settingId: setting, recipient } = item;
      await world.setRole({ user, setting, role: 'regular' });
      if (recipient)
        await world.setResident({ resident: recipient.id, status: 'active' });
    }
    if (isApproved) await world.home.judge(item.messageId, 'published');
    world.count(`edit: ${item.status}`);
    if (outbox.view().tries.has(item.id)) world.count('edit during a try');
    this.inComposer({ ...manner, isReopened: !isDraft(item) }, () =>
      this.openForEdit(item, () => outbox.drafts.edit(item.id)),
    );
  }

  /** Opens a message and changes nothing. */
  readQueued(manner) {
    return this.edit({ ...manner, photos: 0 });
  }

  /** "Edit and resend" under My messages, which withdraws a waiting message first. */
  async correctSent({ pick, isRejected, ...manner }) {
    const { world } = this;
    if (!(await world.takeUpPhone())) return;
    if (isRejected) await world.judge({ pick, status: 'rejected' });
    const shown = await this.ownMessage(
      pick,
      ({ status, replacedBy }) => status !== 'published' && !replacedBy,
    );
    const begun = world.phone.items.find(item =>
      item.replaces.includes(shown?.id),
    );
    if (!shown || this.occupied.has(begun?.id)) return;
    const { drafts } = world.phone.outbox;
    const justWithdrawn = shown.status === 'pending_review';
    const correct = message =>
      drafts.correctSent(message, 'Home', { justWithdrawn });
    world.count(`correct: ${shown.status}`);
    if (begun)
      return this.inComposer({ ...manner, isReopened: !isDraft(begun) }, () =>
        this.openForEdit(begun, () => correct(shown)),
      );
    const open = async () =>
      correct(justWithdrawn ? await this.takeBack(shown) : shown);
    this.inComposer({ ...manner, copyOf: shown, isKept: justWithdrawn }, open);
  }

  async copy({ pick, to, ...manner }) {
    const { world } = this;
    if (!(await world.takeUpPhone())) return;
    const target = targetFor(to);
    const shown = await this.ownMessage(
      pick,
      ({ settingId }) => settingId === target.settingId,
    );
    if (!shown) return;
    const copyOf = { ...shown, familyId: target.recipient?.familyId ?? null };
    const { drafts } = world.phone.outbox;
    world.count('copy');
    this.inComposer({ ...manner, copyOf }, () => drafts.copyTo(shown, target));
  }

  async withdraw({ pick }) {
    if (!(await this.world.takeUpPhone())) return;
    const shown = await this.ownMessage(
      pick,
      ({ status }) => status === 'pending_review',
    );
    if (shown) this.world.meanwhile(this.takeBack(shown));
  }

  async deleteItem({ pick }) {
    await this.world.leaveComposer();
    const { phone, ledger, order, count } = this.world;
    const item = this.freeItem(pick, 'queued', 'rejected', 'draft_local');
    if (!item) return;
    const { outbox } = phone;
    if (outbox.view().tries.has(item.id)) count('delete during a try');
    ledger.deleting(item);
    order.release(item.id);
    this.occupy(item.id, async () => {
      await outbox.delete(item.id);
      ledger.deleted(item);
    });
  }

  async retry({ pick, onMobileData, leavesWifi }) {
    const { world } = this;
    await world.leaveComposer();
    const item = this.freeItem(pick, 'queued');
    if (!item) return;
    if (onMobileData) {
      if (leavesWifi) world.connect({ connection: 'mobile', silently: false });
      world.ledger.allowOnMobile(item);
      world.order.sentFirst(item.id);
    }
    world.meanwhile(world.phone.outbox.retry(item.id, { onMobileData }));
  }

  async sendFirst({ pick }) {
    const { world } = this;
    await world.leaveComposer();
    const heldBack = world.phone.session?.outbox.view().heldBackIds;
    const item = chosen(
      this.freeItems('queued').filter(({ id }) => heldBack.has(id)),
      pick,
    );
    if (!item) return;
    world.count('send first');
    world.order.sentFirst(item.id);
    world.meanwhile(world.phone.outbox.sendFirst(item.id));
  }

  /** Leaves a composer that was lingered in, the way it was meant to be left. */
  stopLingering() {
    const { leave, session, wasLocked } = this.lingering ?? {};
    if (session !== this.world.phone.session) return;
    this.lingering = null;
    if (wasLocked) this.world.count('back in the composer');
    this.busyWith(leave());
  }

  /** Someone has unlocked or, with null, the phone has locked. A composer waits behind the lock for the same person. */
  sessionChanged(session) {
    const { lingering } = this;
    const stays =
      lingering &&
      !lingering.draft.frozen &&
      (!session || session === lingering.session);
    if (stays) lingering.wasLocked = true;
    else this.interrupt();
  }

  /** The screens are gone, with whatever was open on them. */
  interrupt() {
    this.lingering = null;
    this.world.order.closeComposer();
  }

  crashed() {
    this.interrupt();
    this.isBusy = false;
    this.occupied = new Set();
  }

  private freeItems(...statuses) {
    return this.world
      .itemsIn(...statuses)
      .filter(({ id }) => !this.occupied.has(id));
  }

  private freeItem(pick: number, ...statuses) {
    return chosen(this.freeItems(...statuses), pick);
  }

  private async ownMessage(pick: number, fits) {
    const { home, userId } = this.world;
    const messages = await home.server.storedMessages();
    const message = chosen(
      messages.filter(one => one.authorId === userId && fits(one)),
      pick,
    );
    const to = message?.familyId?.replace('family-', '');
    return message && { ...message, recipient: to && targetFor(to).recipient };
  }

  private takeBack(message) {
    const { ledger, phone } = this.world;
    ledger.withdrawing(message.id);
    return phone.session.api.messages.withdraw(message);
  }

  private async openForEdit(item, open) {
    const { ledger, order } = this.world;
    ledger.editing(item);
    order.editing(item.id);
    try {
      return await open();
    } catch (error) {
      ledger.editFailed(item);
      order.leftUnchanged(item.id);
      throw error;
    }
  }

  private occupy(id: string, work: () => Promise<unknown>) {
    const { occupied } = this;
    occupied.add(id);
    this.world.meanwhile(work().finally(() => occupied.delete(id)));
  }

  private busyWith(work: Promise<unknown>) {
    this.isBusy = true;
    this.world.meanwhile(work.finally(() => (this.isBusy = false)));
  }

  private inComposer({ linger, ending, ...manner }, open) {
    const { world } = this;
    const { session } = world.phone;
    const work = async () => {
      const draft = await open();
      const visit = new ComposerVisit(world, session.outbox, draft, manner);
      await visit.change();
      const leave = () => visit.leaveBy(ending);
      if (!linger || session !== world.phone.session) return leave();
      this.lingering = { leave, session, draft };
    };
    this.busyWith(work());
  }
}
