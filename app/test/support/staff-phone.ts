import { emailOf, PASSWORD, targetFor } from './cast';
import { FakePhone } from './fake-phone';
import { attach, picture } from './pictures';
import { typing } from './typing';

/** A fake phone with the things that people do on it. Each resolves once the app has come to rest. */
export class StaffPhone extends FakePhone {
  static async of(home, userId: string, connection = 'wifi') {
    const phone = new StaffPhone(home.url);
    await phone.restart();
    await phone.signIn(userId);
    await phone.join(connection);
    return phone;
  }

  async signIn(userId: string) {
    await this.sessions.signIn(emailOf(userId), PASSWORD);
    await this.steps.quiet();
  }

  /** Like a carer, it unlocks again if the idle time has passed. */
  async restart() {
    const holder = this.sessions?.sessionState.user?.id;
    await super.restart();
    if (holder && !this.session) await this.unlock(holder);
  }

  /** Kills the app and starts it as the screens do, with nobody there to unlock. */
  async reopen() {
    this.boot();
    await this.sessions.sendAll();
    await this.steps.quiet();
  }

  async lock() {
    await this.sessions.leave('switch_user');
    await this.steps.quiet();
  }

  /** With a PIN if `text` is digits, else with a password. */
  async unlock(userId: string, text = PASSWORD) {
    const kind = /^\d+$/.test(text) ? 'pin' : 'password';
    await this.sessions.unlock(userId, { kind, text });
    await this.steps.quiet();
  }

  /** Who is unlocked, if anyone. */
  get holder() {
    return this.sessions.sessionState.user?.id ?? null;
  }

  /** What the lock screen knows of a person. */
  person(userId: string) {
    return this.sessions.peopleView.people.find(({ id }) => id === userId);
  }

  async handTo(userId: string) {
    await this.sessions.leave('switch_user');
    await this.signIn(userId);
  }

  draftFor(to: string) {
    return this.outbox.drafts.open(targetFor(to));
  }

  /** `photos` lists the width of each. */
  async write({ to = 'maple', text = 'Tea in the garden', photos = [] } = {}) {
    const draft = this.draftFor(to);
    await draft.change(typing(text));
    for (const width of photos) await attach(draft, await picture(width));
    return draft;
  }

  /** Writes and publishes. Returns the message's id and what the toast would say. */
  async post(message = {}) {
    const draft = await this.write(message);
    const result = await this.outbox.publish(draft);
    await this.steps.quiet();
    return { id: draft.item.id, ...result };
  }

  /** Opens a queued or refused item, changes its text and publishes it. */
  async correct(id: string, text: string) {
    const draft = await this.outbox.drafts.edit(id);
    await draft.change(typing(text));
    const result = await this.outbox.publish(draft);
    await this.steps.quiet();
    return result;
  }

  read(id: string, settingId = 'maple') {
    return this.session.api.messages.read({ id, settingId });
  }

  /** As an administrator. Returns the message as it then is. */
  async decide(id: string, verdict: string, reason?: string) {
    const { moderation } = this.session;
    return (await moderation.decide(await this.read(id), verdict, reason))
      .message;
  }

  /** Holds each step whose label starts like this, until `steps.letGo`. */
  hold(start: string) {
    this.steps.holdIf = label => label.startsWith(start);
  }
}
