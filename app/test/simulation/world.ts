import assert from 'node:assert/strict';
import {
  NeedsServerError,
  WrongSecretError,
} from '../../src/services/account/unlock-errors';
import { Failure } from '../../src/services/failure';
import { filesOf } from '../../src/services/outbox/content';
import { recipientKey } from '../../src/services/outbox/item';
import { emailOf, PASSWORD, STAFF } from '../support/cast';
import { MINUTE } from '../support/fake-clock';
import { FakePhone } from '../support/fake-phone';
import { Carer } from './carer';
import { Ledger } from './ledger';
import { OrderLedger } from './order-ledger';
import { LastOutage } from './outage-rules';
import { chosen, USERS } from './schedules';

/** Only the first user sets one. */
const PIN = '271828';
const SENDING = ['POST /media', 'POST /messages'];
const isWriteOrRequest = (label: string) => label !== 'read';
/** A message may wait for room only while this many others are being sent. */
const PARALLEL_TRIES = 3;

const claimsOf = (token: string) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

/** One shared phone, its users and the stand-in, living through a schedule. */
export class World {
  readonly phone: FakePhone;
  readonly ledger = new Ledger();
  readonly order = new OrderLedger();
  /** The outboxes of those who have signed out. */
  readonly erased = new Set();
  private readonly carer = new Carer(this);
  private readonly roles = JSON.parse(JSON.stringify(STAFF));
  private readonly seen = { requests: 0, unanswered: new Set(), session: null };
  private readonly userOfSignIn = new Map();
  /** The ids of refused items. A failing disk may still call them queued. */
  private readonly refused = new Set();
  private readonly surprises = [];
  private holder = USERS[0];
  /** Those whose messages may have to wait for them: their sign-in was ended, or the keychain has failed. */
  private readonly excused = new Set();
  /** From a lock until someone types a PIN or a password. */
  private mustStayLocked = false;
  private isLeaving = false;
  private needsReopening = false;
  private texts = 0;
  private photosTaken = 0;

  /** `count` notes each situation that comes about. */
  constructor(
    readonly home,
    private readonly pictures,
    readonly count: (situation: string) => void,
  ) {
    this.phone = new FakePhone(home.url);
  }

  async live(schedule) {
    const { phone } = this;
    await this.setRole({ user: 'ada', setting: 'willow', role: 'contributor' });
    await phone.restart();
    await this.comeIn();
    await phone.sessions.setPin(PIN);
    await phone.steps.quiet();
    phone.steps.holdIf = isWriteOrRequest;
    for (const event of schedule) {
      await (event.kind in Carer.prototype ? this.carer : this)[event.kind](
        event,
      );
      await phone.steps.quiet();
      this.watch();
      for (let n = 0; n < event.ticks && phone.steps.held.length > 0; n++)
        await this.tick(event.turn);
      if (event.cutShort && phone.steps.held.length > 0) {
        this.crash();
        await phone.steps.quiet();
        this.watch();
      }
      this.checkNothingWaitsNeedlessly();
    }
    await this.settle();
  }

  // What people do, apart from writing.

  async reopen() {
    if (this.phone.sessions.timeUntilLock() <= 0) await this.finishTyping();
    this.meanwhile(this.phone.sessions.sendAll());
  }

  /** The phone can also lock under an open composer. `user` takes it up next. */
  async leave({ how, user }) {
    const { sessions, clock } = this.phone;
    await this.finishTyping();
    const { userId } = this;
    this.holder = user;
    if (!userId || this.isLeaving) return;
    if (how === 'sleep') {
      clock.setting += 6 * MINUTE;
      this.mustStayLocked = sessions.timeUntilLock() <= 0;
      this.meanwhile(sessions.wake());
      return;
    }
    if (how === 'sign_out') {
      this.carer.interrupt();
      this.erased.add(this.phone.outbox);
      this.ledger.signingOut(userId);
      this.order.signingOut(userId);
    }
    this.isLeaving = true;
    this.meanwhile(
      sessions
        .leave(how)
        .then(() => (this.mustStayLocked = true))
        .finally(() => (this.isLeaving = false)),
    );
  }

  guessPin() {
    const guess = { kind: 'pin', text: '000001' };
    if (!this.userId)
      this.meanwhile(this.phone.sessions.unlock(USERS[0], guess));
  }

  async judge({ pick, status }) {
    const waiting = (await this.home.messages()).filter(
      message => message.status === 'pending_review',
    );
    if (waiting.length > 0)
      await this.home.judge(chosen(waiting, pick).id, status);
  }

  // What happens to them.

  crash() {
    const { phone } = this;
    for (const { label, outcome } of phone.steps.held) {
      const what = /^(POST|GET)/.test(label) ? 'request' : 'write';
      this.count(`crash ${outcome ? 'after' : 'before'} a ${what}`);
    }
    this.carer.crashed();
    this.ledger.crashed(
      phone.disk
        .keysWith('/outbox/')
        .map(key => JSON.parse(phone.disk.values.get(key))),
    );
    phone.boot();
    phone.steps.holdIf = isWriteOrRequest;
    this.isLeaving = false;
    const { hasOpenKey } = phone.keychain;
    const { sessions } = phone;
    this.meanwhile(
      sessions.restore().then(() => {
        if (hasOpenKey && !sessions.session) this.count('locked at a start');
        return sessions.wake();
      }),
    );
  }

  connect({ connection, silently }) {
    this.needsReopening ||= silently;
    this.phone.network.change(connection, { announced: !silently });
  }

  spoilRequests({ after, mishaps }) {
    const coming = [...Array(after), ...mishaps];
    this.phone.network.mishap = () => coming.shift();
  }

  slowLink({ paces }) {
    const coming = [...paces];
    this.phone.network.pace = ({ route }) =>
      SENDING.includes(route) ? coming.shift() : undefined;
  }

  deliverLate() {
    return this.phone.network.deliverLate();
  }

  expireAccessTokens() {
    this.home.server.expireAccessTokens();
  }

  endSignIns() {
    this.excused.add(this.holder);
    return this.home.server.endSignIns(this.holder);
  }

  lockPhone({ locked }) {
    if (locked) for (const user of USERS) this.excused.add(user);
    this.needsReopening ||= locked;
    this.phone.keychain.locked = locked;
  }

  setDisk({ condition }) {
    this.phone.disk.condition = condition;
  }

  /** Time alone must not end a request whose bytes still move. */
  async wait({ time }) {
    const { network } = this.phone;
    const slow = network.requests.filter(
      ({ crawling, signal, connection }) =>
        crawling === 'slow' &&
        !signal.aborted &&
        connection === network.connection,
    );
    await this.phone.wait(time);
    for (const request of slow) {
      if (request.file && !request.crawling) this.count('slow upload has left');
      assert(
        !request.crawling || !request.signal.aborted,
        'A slow request was cut off',
      );
    }
  }

  setClock({ by }) {
    this.phone.clock.setting += by;
    // A key that could not be deleted in time is judged by the clock alone.
    if (this.phone.keychain.hasOpenKey) this.mustStayLocked = false;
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

  get userId() {
    return this.phone.sessions.sessionState.user?.id;
  }

  itemsIn(...statuses) {
    if (!this.phone.session) return [];
    return this.phone.items.filter(item => statuses.includes(item.status));
  }

  newText() {
    return `News ${++this.texts} 🌷\nfrom the garden`;
  }

  newPicture() {
    return chosen(this.pictures, this.photosTaken++);
  }

  /** The app may fail, but only in ways that it can show. */
  readonly noteFailure = (error: unknown) => {
    if (error instanceof Failure) this.count(`failure: ${error.code}`);
    else if (error instanceof WrongSecretError) this.count('wrong PIN');
    else if (error instanceof NeedsServerError) this.count('needs the server');
    else this.surprises.push(error);
  };

  /** Lets work go on beside the schedule. */
  meanwhile(work: Promise<unknown>) {
    work.catch(this.noteFailure);
  }

  /** Whether someone is signed in and free to write, after trying to bring that about. */
  async takeUpPhone() {
    const { sessions, steps } = this.phone;
    await this.finishTyping();
    while (this.isLeaving) await this.tick();
    sessions.noteActivity();
    await steps.quiet();
    this.watch();
    while (!sessions.session && steps.held.length > 0) await this.tick();
    if (!sessions.session) {
      this.meanwhile(this.comeIn());
      await steps.quiet();
      while (!sessions.session && steps.held.length > 0) await this.tick();
    }
    await this.leaveComposer();
    return sessions.session !== null;
  }

  private async finishTyping() {
    await this.phone.steps.quiet();
    this.watch();
    while (this.carer.isBusy) await this.tick();
  }

  async leaveComposer() {
    await this.finishTyping();
    this.carer.stopLingering();
    await this.finishTyping();
  }

  /** The holder takes the easiest way that the lock screen offers. */
  private async comeIn() {
    const { holder, phone } = this;
    const { sessions } = phone;
    this.mustStayLocked = false;
    const person = sessions.peopleView.people.find(({ id }) => id === holder);
    if (!person || person.signIn === 'ended')
      return sessions.signIn(emailOf(holder), PASSWORD);
    const secret =
      person.hasPin && person.signIn === 'confirmed'
        ? { kind: 'pin', text: PIN }
        : { kind: 'password', text: PASSWORD };
    await sessions.unlock(holder, secret);
    this.count(`unlocked by ${secret.kind}`);
    if (phone.network.connection === 'none') this.count('unlocked offline');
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
    const { phone, seen } = this;
    if (this.mustStayLocked) assert(!phone.session, 'Unlocked by itself');
    if (seen.session !== phone.session)
      this.carer.sessionChanged(phone.session);
    seen.session = phone.session;
    for (const request of seen.unanswered)
      if (request.reply) {
        seen.unanswered.delete(request);
        this.checkReply(request);
      }
    for (const request of phone.network.requests.slice(seen.requests)) {
      seen.requests++;
      if (SENDING.includes(request.route)) this.checkDeparture(request);
      if (request.reply) this.checkReply(request);
      else seen.unanswered.add(request);
    }
    for (const { authorId } of phone.session ? phone.items : [])
      assert.equal(authorId, this.userId, 'Shown to the next user');
  }

  private checkDeparture(request) {
    const sender = this.userOfSignIn.get(claimsOf(request.authorization).sid);
    this.ledger.checkDeparture(request, sender);
    if (request.body)
      this.order.checkDeparture(this.ledger.entryOfRequest(request).id);
    this.count(`request on ${request.connection}`);
    if (request.crawling) this.count(`request that is: ${request.crawling}`);
    if (sender !== this.userId) this.count('request for a locked author');
  }

  /** With nothing else to do, the app is sending the first message to each recipient, unless that one has failed. */
  private checkNothingWaitsNeedlessly() {
    const { phone, carer } = this;
    const isIdle =
      phone.session && phone.steps.held.length === 0 && !carer.isInComposer;
    if (!isIdle) return;
    const { connection, isInDoubt } = phone.reachability;
    if (
      connection !== 'wifi' ||
      isInDoubt ||
      phone.tries.count() >= PARALLEL_TRIES
    )
      return;
    const { tries, backoffIds } = phone.outbox.view();
    const recipients = new Set();
    for (const item of this.itemsIn('queued')) {
      const isFirst = !recipients.has(recipientKey(item));
      recipients.add(recipientKey(item));
      if (isFirst && !backoffIds.has(item.id))
        assert(tries.has(item.id), `${item.id} is held back`);
    }
  }

  private checkReply(request) {
    const { route, body, reply } = request;
    if (route === 'POST /auth/sign-in' && reply.status < 300) {
      const { accessToken, user } = JSON.parse(reply.data);
      this.userOfSignIn.set(claimsOf(accessToken).sid, user.id);
    }
    if (request.authorization && claimsOf(request.authorization).sendOnly)
      assert(
        SENDING.includes(route) || reply.status === 401,
        'Read while locked',
      );
    if (!SENDING.includes(route)) return;
    const { status, code } = JSON.parse(reply.data);
    this.count(`${route}: ${code ?? reply.status}`);
    const isAnswered = reply.status < 300 ? !!body : reply.status !== 401;
    const { id } = this.ledger.entryOfRequest(request);
    if (isAnswered) this.order.release(id);
    if (isAnswered && reply.status >= 400) this.refused.add(id);
    if (body?.replaces && reply.status === 201) this.count('correction stored');
    if (!body || reply.status !== 201) return;
    const { authorId, settingId } = this.ledger.contentOf(body.id);
    const role = this.roles[authorId].roles[settingId];
    assert(role, 'Accepted from someone who has left');
    assert.equal(status, role === 'admin' ? 'published' : 'pending_review');
  }

  /** All troubles end, and each user has the phone in turn. */
  private async settle() {
    const { phone, ledger } = this;
    await this.leaveComposer();
    phone.network.mishap = () => undefined;
    phone.network.pace = () => undefined;
    const outage = new LastOutage(phone);
    this.lockPhone({ locked: false });
    this.setDisk({ condition: 'sound' });
    this.connect({ connection: 'wifi', silently: false });
    // A composer behind the lock keeps later messages to its family waiting.
    if (this.carer.isInComposer) this.crash();
    if (this.needsReopening) await this.reopen();
    await phone.steps.quiet();
    while (phone.steps.held.length > 0) await this.tick();
    await phone.steps.letGo();

    const react = async () => {
      await phone.steps.quiet();
      this.watch();
    };
    if (await outage.liveThrough(react)) this.count('last outage');
    await phone.clock.pass(60 * MINUTE, react);
    outage.checkSendingResumed();
    assert.deepEqual(this.itemsIn('queued'), [], 'Not sent without a tap');
    for (const user of USERS.filter(one => !this.excused.has(one)))
      for (const key of phone.disk.keysWith(`/users/${user}/outbox/`)) {
        const { id, status } = JSON.parse(phone.disk.values.get(key));
        assert(
          status !== 'queued' || this.refused.has(id),
          'Not sent while locked',
        );
      }
    await phone.sessions.wake();
    assert(!phone.session, 'Still unlocked after an hour');
    assert(!phone.keychain.hasOpenKey, 'A key lies open while locked');
    assert.equal(phone.keychain.sendTokens, 0, 'A token outlives its messages');

    // Photos that a failing disk did not delete go at the next start.
    phone.boot();
    await phone.sessions.sendAll();
    const left = [];
    const hasOutbox = (user: string) =>
      [...phone.disk.values.keys(), ...phone.disk.files.keys()].some(name =>
        new RegExp(`/users/${user}/(outbox/|.*jpg)`).test(name),
      );
    for (const user of USERS.filter(hasOutbox)) {
      await phone.sessions.leave('switch_user');
      this.holder = user;
      this.mustStayLocked = false;
      await phone.sessions.signIn(emailOf(user), PASSWORD);
      await phone.steps.quiet();
      this.watch();
      left.push(...phone.items);
    }
    await this.deliverLate();
    this.watch();
    ledger.checkOutcome(await this.home.messages(), left);

    const files = phone.disk.pathsUnder('kept/').map(p => p.split('/').at(-1));
    const shown = new Set(left.flatMap(item => filesOf(item.content)));
    assert.deepEqual(files.sort(), [...shown].sort(), 'Photo files differ');
  }
}
