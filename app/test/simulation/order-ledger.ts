import assert from 'node:assert/strict';

const recipientOf = ({ authorId, settingId, familyId }) =>
  `${authorId} ${settingId} ${familyId}`;

/** Which messages must have been answered before another may leave. Times are counts of events. */
export class OrderLedger {
  /** By the record's id. A place holds others back from `since`, and waits for those that did so before `writtenAt`. */
  private readonly places = new Map();
  private now = 0;

  /** Publish is tapped. Only an edit of a queued message keeps its place. */
  tapped(id: string, content, keepsPlace: boolean) {
    const before = keepsPlace ? this.places.get(id) : undefined;
    const to = recipientOf(content);
    const since = before?.to === to ? before.since : undefined;
    this.places.set(id, {
      to,
      since,
      isInComposer: true,
      writtenAt: before?.writtenAt ?? ++this.now,
    });
  }

  stored(id: string) {
    const place = this.places.get(id);
    place.since ??= ++this.now;
    place.isInComposer = false;
  }

  editing(id: string) {
    if (this.places.has(id)) this.places.get(id).isInComposer = true;
  }

  leftUnchanged(id: string) {
    if (this.places.has(id)) this.places.get(id).isInComposer = false;
  }

  /** It was answered, deleted or left as a draft. */
  release(id: string) {
    if (this.places.has(id)) this.places.get(id).since = undefined;
  }

  closeComposer() {
    for (const place of this.places.values())
      if (place.isInComposer)
        Object.assign(place, { since: undefined, isInComposer: false });
  }

  signingOut(userId: string) {
    for (const [id, { to }] of this.places)
      if (to.startsWith(`${userId} `)) this.release(id);
  }

  sentFirst(id: string) {
    this.places.get(id).writtenAt = 0;
  }

  checkDeparture(id: string) {
    const { to, writtenAt } = this.places.get(id);
    for (const [other, place] of this.places)
      assert(
        other === id || place.to !== to || !(place.since < writtenAt),
        `${id} was sent before ${other}`,
      );
  }
}
