import assert from 'node:assert/strict';
import { Failure } from '../../src/services/failure';
import { filesOf } from '../../src/services/outbox/item';
import { emailOf, PASSWORD, targetFor, STAFF } from '../support/cast';
import { MINUTE } from '../support/fake-clock';
import { FakePhone } from '../support/fake-phone';
import { Ledger } from './ledger';
import { USERS } from './schedules';

const SENDING = ['POST /media', 'POST /messages'];
const isWriteOrRequest = (label: string) => label !== 'read';
const chosen = (list, pick: number) => list[pick % list.length];

/** One shared phone, its users and the stand-in, living through a schedule. */
export class World {
  private readonly phone: FakePhone;
  private readonly ledger = new Ledger();
  private readonly roles = JSON.parse(JSON.stringify(STAFF));
  private readonly seen = { requests: new Set(), replies: new Set() };
  private readonly surprises = [];
  private holder = USERS[0];
  private lastSignedIn = USERS[0];
  private isTyping = false;
  /** The refused or queued items that a dialog or the composer is still busy with. */
  private occupied = new Set();
  private missedChange = false;
  private texts = 0;
  private photosTaken = 0;

  /** `count` notes each situation that comes about. */
  constructor(
    private readonly home,
    private readonly pictures,
    private readonly count: (situation: string) => void,
  ) {
    this.phone = new FakePhone(home.url);
  }

  async live(schedule) {
    const { phone } = this;
    await this.setRole({ user: 'ada', setting: 'willow', role: 'contributor' });
    await phone.restart();
    await this.signIn();
    phone.steps.holdIf = isWriteOrRequest;
    for (const event of schedule) {
      await this[event.kind](event);
      await phone.steps.quiet();
      this.watch();
      for (let n = 0; n < event.ticks && phone.steps.held.length > 0; n++)
        await this.tick(event.turn);
      if (event.cutShort && phone.steps.held.length > 0) {
        this.crash();
        await phone.steps.quiet();
        this.watch();
      }
    }
    await this.settle();
  }

  // What people do.

  /** A `doomed` message is one that the server has a reason to refuse. */
  async compose({ to, photos, ending, doomed }) {
    if (!(await this.takeUpPhone())) return;
    const target = targetFor(to);
    if (doomed && target.recipient)
      await this.setResident({ resident: to, status: 'deactivated' });
    else if (doomed)
      await this.setRole({ user: this.userId, setting: to, role: null });
    const draft = this.phone.outbox.drafts.open(target);
    this.write(draft, target, { photos, ending });
  }

  /** With `mended`, the reason for the refusal is gone. */
  async resend({ pick, to, walkAway, mended }) {
    if (!(await this.takeUpPhone())) return;
    const refused = chosen(this.itemsIn('rejected'), pick);
    if (!refused || this.occupied.has(refused.id)) return;
    this.count('resend');
    if (mended) {
      const { authorId: user, settingId: setting, recipient } = refused;
      await this.setRole({ user, setting, role: 'regular' });
      if (recipient)
        await this.setResident({
          resident: recipient.id,
          status: 'active',
        });
    }
    const draft = this.phone.outbox.drafts.resendRefused(refused);
    const other = to && targetFor(to);
    const target = other?.settingId === refused.settingId ? other : refused;
    this.meanwhile(draft.readdress(target.recipient));
    const ending = walkAway ? 'walk away' : 'publish';
    this.write(draft, target, { photos: 0, ending, replacing: refused.id });
  }

  deleteItem({ pick }) {
    const item = chosen(this.itemsIn('queued', 'rejected'), pick);
    if (!item || this.isTyping || this.occupied.has(item.id)) return;
    const { outbox } = this.phone;
    if (outbox.view().sendingId === item.id) this.count('delete during a try');
    this.ledger.deleting(item.id);
    this.occupy(item.id, async () => {
      await outbox.delete(item.id);
      this.ledger.deleted(item);
    });
  }

  retry({ pick, onMobileData }) {
    const item = chosen(this.itemsIn('queued'), pick);
    if (!item) return;
    if (onMobileData) this.ledger.allowOnMobile(item);
    this.meanwhile(this.phone.outbox.retry(item.id, { onMobileData }));
  }

  reopen() {
    if (this.phone.session) this.meanwhile(this.phone.outbox.wake());
  }

  async leave({ how, user }) {
    if (how === 'sign_out' && this.phone.session) {
      await this.finishTyping();
      this.ledger.signingOut(this.userId);
    }
    this.holder = user;
    this.meanwhile(this.phone.sessions.leave(how));
  }

  // What happens to them.

  crash() {
    const { phone } = this;
    for (const { label, outcome } of phone.steps.held) {
      const what = label.startsWith('POST') ? 'request' : 'write';
      this.count(`crash ${outcome ? 'after' : 'before'} a ${what}`);
    }
    this.isTyping = false;
    this.occupied = new Set();
    this.ledger.forgetPermissions();
    phone.boot();
    phone.steps.holdIf = isWriteOrRequest;
    this.meanwhile(phone.sessions.restore());
  }

  connect({ connection, silently }) {
    this.missedChange = silently;
    this.phone.network.change(connection, { announced: !silently });
  }

  spoilRequests({ after, mishaps }) {
    const coming = [...Array(after), ...mishaps];
    this.phone.network.mishap = () => coming.shift();
  }

  expireAccessTokens() {
    this.home.server.expireAccessTokens();
  }

  endSignIns() {
    return this.home.server.endSignIns(this.holder);
  }

  lockPhone({ locked }) {
    this.phone.keychain.locked = locked;
  }

  setDisk({ condition }) {
    this.phone.disk.condition = condition;
  }

  wait({ time }) {
    return this.phone.wait(time);
  }

  setClock({ by }) {
    this.phone.clock.setting += by;
  }

  setRole({ user, setting, role }) {
    this.roles[user].roles[setting] = role;
    return this.home.server.setRole(user, setting, role);
  }

  setResident({ resident, status }) {
    return this.home.server.setResidentStatus(resident, status);
  }

  forgetUploads() {
    return this.home.server.forgetUnusedUploads();
  }

  // The machinery.

  private get userId() {
    return this.phone.sessions.sessionState.user?.id;
  }

  private itemsIn(...statuses) {
    if (!this.phone.session) return [];
    return this.phone.items.filter(item => statuses.includes(item.status));
  }

  /** Lets work go on beside the schedule. The app may fail, but only in ways that it can show. */
  private meanwhile(work: Promise<unknown>) {
    work.catch(error => {
      if (error instanceof Failure) this.count(`failure: ${error.code}`);
      else this.surprises.push(error);
    });
  }

  private occupy(id: string, work: () => Promise<unknown>) {
    this.occupied.add(id);
    this.meanwhile(work().finally(() => this.occupied.delete(id)));
  }

  private write(
    draft,
    { settingId, recipient },
    { photos, ending, replacing },
  ) {
    const { outbox } = this.phone;
    const authorId = this.userId;
    const text = `News ${++this.texts} 🌷\nfor ${recipient?.name ?? 'all'}`;
    const type = async () => {
      await draft.setText(text);
      for (let n = 0; n < photos; n++)
        await draft.addPhoto(chosen(this.pictures, this.photosTaken++));
    };
    const publish = async () => {
      const { id } = draft.item;
      const familyId = recipient?.familyId ?? null;
      const widths = draft.item.photos.map(photo => photo.width);
      const content = { authorId, settingId, familyId, text, widths };
      this.ledger.tapped(id, content, replacing);
      if (ending === 'tap twice') this.meanwhile(outbox.publish(draft));
      const { outcome } = await outbox.publish(draft);
      this.ledger.told(id);
      this.count(`told: ${outcome}`);
    };

    this.isTyping = true;
    const work = async () => {
      await type().finally(() => (this.isTyping = false));
      if (ending !== 'walk away') await publish();
    };
    if (replacing) this.occupy(replacing, work);
    else this.meanwhile(work());
  }

  private async finishTyping() {
    while (this.isTyping) await this.tick();
  }

  /** Whether someone is signed in and free to write, after trying to bring that about. */
  private async takeUpPhone() {
    await this.finishTyping();
    const { sessions, steps } = this.phone;
    while (!sessions.session && steps.held.length > 0) await this.tick();
    if (!sessions.session) {
      this.meanwhile(this.signIn());
      await steps.quiet();
      while (!sessions.session && steps.held.length > 0) await this.tick();
    }
    return sessions.session !== null;
  }

  private signIn() {
    return this.phone.sessions.signIn(emailOf(this.holder), PASSWORD);
  }

  private async tick(turn = 0) {
    const { steps } = this.phone;
    assert(steps.held.length > 0, 'The app hangs');
    await steps.advance(chosen(steps.held, turn));
    this.watch();
  }

  /** What must hold at every moment. */
  private watch() {
    if (this.surprises.length > 0) throw this.surprises[0];
    this.lastSignedIn = this.userId ?? this.lastSignedIn;
    const { requests, replies } = this.seen;
    for (const request of this.phone.network.requests) {
      if (!SENDING.includes(request.route)) continue;
      if (!requests.has(request)) {
        requests.add(request);
        this.ledger.checkDeparture(request, this.lastSignedIn);
        this.count(`request on ${request.connection}`);
      }
      if (request.reply && !replies.has(request)) {
        replies.add(request);
        this.checkReply(request);
      }
    }
    for (const { authorId } of this.phone.session ? this.phone.items : [])
      assert.equal(authorId, this.userId, 'Shown to the next user');
  }

  private checkReply({ route, body, reply }) {
    const { status, code } = JSON.parse(reply.data);
    this.count(`${route}: ${code ?? reply.status}`);
    if (!body || reply.status !== 201) return;
    const { authorId, settingId } = this.ledger.contentOf(body.id);
    const role = this.roles[authorId].roles[settingId];
    assert(role, 'Accepted from someone who has left');
    assert.equal(status, role === 'admin' ? 'published' : 'pending_review');
  }

  /** All troubles end, and each user has the phone in turn. */
  private async settle() {
    const { phone, ledger } = this;
    phone.network.mishap = () => undefined;
    this.lockPhone({ locked: false });
    this.setDisk({ condition: 'sound' });
    const needsReopening = this.missedChange;
    this.connect({ connection: 'wifi', silently: false });
    if (needsReopening) this.reopen();
    await phone.steps.quiet();
    while (phone.steps.held.length > 0) await this.tick();
    await phone.steps.letGo();

    await phone.wait(30 * MINUTE);
    this.watch();
    assert.deepEqual(this.itemsIn('queued'), [], 'Not sent without a tap');

    const left = [];
    for (const user of USERS) {
      await phone.sessions.leave('switch_user');
      this.holder = user;
      await this.signIn();
      await phone.steps.quiet();
      this.watch();
      left.push(...phone.items);
    }
    ledger.checkOutcome(await this.home.messages(), left);

    const files = phone.disk.pathsUnder('kept/').map(p => p.split('/').at(-1));
    const shown = new Set(left.flatMap(item => filesOf(item)));
    assert.deepEqual(files.sort(), [...shown].sort(), 'Photo files differ');
  }
}
