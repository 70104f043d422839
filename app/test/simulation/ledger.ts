import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { countItems } from '../../src/services/outbox/counts';
import { anyVersionMayHaveArrived } from '../../src/services/outbox/item';

/** These tell the author that another version got through. What they send next is a new message. */
const OVERTAKEN = ['original_published', 'already_replaced'];

/** The refusals that a schedule can earn. Any other means that the app sent something wrong. */
const FAIR_REASONS = [
  'not_member',
  'resident_deactivated',
  'media_missing',
  'original_removed',
  'refused',
  ...OVERTAKEN,
];

const isWaitingOrLive = ({ status }) =>
  status === 'pending_review' || status === 'published';

/** An outbox item in the form that `careHome().messages()` gives. */
export const contentOf = item => ({
  authorId: item.authorId,
  settingId: item.settingId,
  familyId: item.recipient?.familyId ?? null,
  text: item.content.text,
  widths: item.content.photos.map(photo => photo.width),
});

/**
 * What people did and were told, kept apart from the app, and what must follow from it.
 * An entry follows one outbox record, and each tap on Publish gives it a version.
 * A message and its corrections are one piece of news.
 */
export class Ledger {
  private readonly entries = new Map();
  /** By the server's id: the version that left the phone under it. */
  private readonly departed = new Map();
  private readonly withdrawn = new Set();
  private readonly allowedOnMobile = new Set();

  entryFor({ id, authorId, replaces }) {
    if (!this.entries.has(id)) {
      const news = this.departed.get(replaces[0])?.news ?? {};
      this.entries.set(id, { id, authorId, news, versions: [] });
    }
    return this.entries.get(id);
  }

  /** The entry that this upload or `POST /messages` is for. */
  entryOfRequest({ body, file }) {
    return [...this.entries.values()].find(({ versions }) =>
      versions.some(({ id, files }) =>
        body ? id === body.id : files.includes(file),
      ),
    );
  }

  /** Edit is tapped. From here on a draft may be found in the message's place. */
  editing(item) {
    Object.assign(this.entryFor(item), { isEditTapped: true, wasEdited: true });
  }

  editFailed(item) {
    this.entryFor(item).isEditTapped = false;
  }

  /** The composer shows this item, which must be as it was last seen. Returns what takes the entry back to before. */
  opened(item) {
    const entry = this.entryFor(item);
    const { known, maySend } = entry;
    if (known) assert.deepEqual(contentOf(item), known, 'Opened changed');
    Object.assign(entry, { known: null, maySend: false, isEditTapped: false });
    return () => Object.assign(entry, { known, maySend });
  }

  /** The composer has closed on a draft with this content, and gave no warning. */
  savedDraft(item, content) {
    this.entryFor(item).known = content;
  }

  /** Publish is tapped. `content` is what the author means to send. */
  tapped(item, content) {
    const entry = this.entryFor(item);
    const news = OVERTAKEN.includes(item.lastError) ? {} : this.newsOf(entry);
    const files = item.content.photos.map(photo => photo.file);
    const version = { id: item.messageId, content, files, news };
    entry.versions.push(version);
    entry.maySend = true;
    return version;
  }

  queued(item, version) {
    this.entryFor(item).known = version.content;
    version.isStored = true;
  }

  publishFailed(item) {
    const entry = this.entryFor(item);
    entry.versions.pop();
    entry.maySend = false;
  }

  /** The author was told "Saved", or what the server answered. */
  told(version) {
    version.isTold = true;
  }

  withdrawing(id: string) {
    this.withdrawn.add(id);
  }

  deleting(item) {
    Object.assign(this.entryFor(item), { isGivenUp: true, known: null });
  }

  /** `item` is what the question was asked about. */
  deleted(item) {
    const wasWarned =
      anyVersionMayHaveArrived(item) || OVERTAKEN.includes(item.lastError);
    Object.assign(this.entryFor(item), { isDeleted: true, wasWarned });
  }

  signingOut(userId: string) {
    for (const entry of this.entries.values())
      if (entry.authorId === userId)
        Object.assign(entry, { isGivenUp: true, known: null });
  }

  allowOnMobile(item) {
    this.allowedOnMobile.add(item.id);
  }

  /** `onDisk` holds every outbox record. A tap on Publish that did not reach the disk has not happened. */
  crashed(onDisk) {
    this.allowedOnMobile.clear();
    for (const entry of this.entries.values()) {
      entry.isEditTapped = false;
      const version = entry.versions.at(-1);
      if (!version || version.isStored) continue;
      const item = onDisk.find(({ id }) => id === entry.id);
      version.isStored =
        item?.status === 'queued' &&
        item.messageId === version.id &&
        isDeepStrictEqual(contentOf(item), version.content);
      if (!version.isStored) entry.versions.pop();
    }
  }

  /** For each upload and each `POST /messages`, as it leaves the phone with this user's token. */
  checkDeparture(request, userId: string) {
    const { connection, body } = request;
    const entry = this.entryOfRequest(request);
    assert(entry, 'Sent without a tap on Publish');
    assert(!entry.isDeleted, 'Sent after it was deleted');
    assert(
      entry.maySend && !entry.isEditTapped,
      'Sent while it was being edited',
    );
    assert.equal(entry.authorId, userId, 'Sent with another user’s token');
    if (connection === 'mobile')
      assert(this.allowedOnMobile.has(entry.id), 'Sent on mobile data unasked');
    if (!body) return;

    const version = entry.versions.at(-1);
    assert.equal(body.id, version.id, 'An earlier version was sent');
    const before = this.departed.get(body.id) ?? version;
    assert.deepEqual(
      version.content,
      before.content,
      'Two versions left under one id',
    );
    this.departed.set(body.id, version);
  }

  contentOf(id: string) {
    return this.departed.get(id).content;
  }

  /** Once the network has settled. `left` holds every user's outbox. */
  checkOutcome(onServer, left) {
    const reachedFamilies = new Set();
    for (const { id, status, ...content } of onServer) {
      const { news, content: meant } = this.departed.get(id);
      assert.deepEqual(content, meant, `${id} arrived changed`);
      if (!isWaitingOrLive({ status })) continue;
      assert(
        !reachedFamilies.has(news),
        `${id} is there beside another version`,
      );
      reachedFamilies.add(news);
    }

    const stored = new Map(onServer.map(message => [message.id, message]));
    for (const item of left) this.checkLeft(item, stored, reachedFamilies);
    for (const entry of this.entries.values()) {
      const item = left.find(({ id }) => id === entry.id);
      if (entry.known && !entry.maySend)
        assert.deepEqual(
          item && contentOf(item),
          entry.known,
          `The draft ${entry.id} is lost`,
        );
      if (entry.isDeleted && !entry.wasWarned)
        assert(
          !entry.versions.some(
            ({ id, news }) =>
              news === this.newsOf(entry) &&
              isWaitingOrLive(stored.get(id) ?? {}),
          ),
          `${entry.id} arrived with no warning on Delete`,
        );
      if (!item && !entry.isGivenUp) this.checkArrived(entry, stored);
    }
  }

  private newsOf(entry) {
    return (entry.versions.at(-1) ?? entry).news;
  }

  private checkLeft(item, stored, reachedFamilies) {
    const { id, messageId, status, lastError } = item;
    const entry = this.entryFor(item);
    assert(!entry.isDeleted, `${id} came back after Delete`);
    assert.notEqual(status, 'queued', `${id} still waits`);
    if (stored.has(messageId))
      assert(item.mayHaveArrived, `${id} is both here and on the server`);
    if (status === 'rejected') {
      assert(FAIR_REASONS.includes(lastError), `${id} failed as ${lastError}`);
      if (lastError === 'original_published')
        assert(
          reachedFamilies.has(this.newsOf(entry)),
          `${id} has no published original`,
        );
    } else if (entry.versions.some(version => version.isTold)) {
      assert(entry.wasEdited, `${id} became a draft by itself`);
      assert.equal(
        countItems([item]).queued + countItems([item]).unfinished,
        1,
        `${id} is not counted as unsent`,
      );
    }
  }

  /** The last version that was confirmed, or a later one, is on the server. Only its author has taken it back. */
  private checkArrived({ id, versions }, stored) {
    const lastTold = versions.findLastIndex(version => version.isTold);
    if (lastTold < 0) return;
    const hasArrived = version =>
      stored.has(version.id) &&
      (stored.get(version.id).status !== 'removed' ||
        this.withdrawn.has(version.id));
    assert(versions.slice(lastTold).some(hasArrived), `${id} is lost`);
  }
}
