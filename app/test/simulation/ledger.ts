import assert from 'node:assert/strict';

/** The refusals that a schedule can earn. Any other means that the app sent something wrong. */
const FAIR_REASONS = ['not_member', 'resident_deactivated', 'media_missing'];

/**
 * What people did and were told, kept apart from the app, and what must follow from it.
 * A message and those sent in its place after a refusal are one piece of news.
 */
export class Ledger {
  private readonly entries = new Map();
  private readonly allowedOnMobile = new Set();

  /** Publish is tapped. `content` is what the composer shows. */
  tapped(id: string, content, replacing?: string) {
    assert(!this.entries.get(id)?.told, `${id} was saved before`);
    const news = this.entries.get(replacing)?.news ?? {};
    this.entries.set(id, { id, content, news });
  }

  told(id: string) {
    this.entries.get(id).told = true;
  }

  contentOf(id: string) {
    return this.entries.get(id).content;
  }

  deleting(id: string) {
    this.entries.get(id).news.givenUp = true;
  }

  deleted({ id, mayHaveArrived }) {
    Object.assign(this.entries.get(id), { deleted: true, mayHaveArrived });
  }

  signingOut(userId: string) {
    for (const { id, content } of this.entries.values())
      if (content.authorId === userId) this.deleting(id);
  }

  allowOnMobile({ id, photos }) {
    for (const name of [id, ...photos.map(photo => photo.file)])
      this.allowedOnMobile.add(name);
  }

  forgetPermissions() {
    this.allowedOnMobile.clear();
  }

  /** For each upload and each `POST /messages`, as it leaves the phone. */
  checkDeparture({ connection, body, file }, userId: string) {
    if (connection === 'mobile')
      assert(
        this.allowedOnMobile.has(file ?? body.id),
        'Sent on mobile data unasked',
      );
    if (!body) return;
    const entry = this.entries.get(body.id);
    assert(entry, 'Sent without a tap on Publish');
    assert(!entry.deleted, 'Sent after it was deleted');
    assert.equal(entry.content.authorId, userId, 'Sent by the next user');
  }

  /** Once the network has settled. `left` holds every user's outbox. */
  checkOutcome(onServer, left) {
    const stored = new Set(onServer.map(message => message.id));
    const accounted = new Set();
    const accountFor = (id: string) => {
      const { news } = this.entries.get(id);
      assert(!accounted.has(news), `${id} is there twice`);
      accounted.add(news);
    };

    for (const { id, status: _status, ...content } of onServer) {
      const entry = this.entries.get(id);
      assert.deepEqual(content, entry.content, `${id} arrived changed`);
      if (entry.deleted)
        assert(entry.mayHaveArrived, `${id} arrived with no warning on Delete`);
      accountFor(id);
    }

    for (const { id, status, lastError } of left) {
      if (status === 'draft_local') {
        assert(!stored.has(id), `${id} is both a draft and a message`);
        continue;
      }
      assert.equal(status, 'rejected', `${id} still waits`);
      assert(FAIR_REASONS.includes(lastError), `${id} failed as ${lastError}`);
      assert(!this.entries.get(id).deleted, `${id} came back after Delete`);
      accountFor(id);
    }

    for (const { id, told, news } of this.entries.values())
      if (told && !news.givenUp) assert(accounted.has(news), `${id} is lost`);
  }
}
