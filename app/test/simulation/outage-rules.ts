import assert from 'node:assert/strict';
import { MINUTE, SECOND } from '../support/fake-clock';
import type { FakePhone } from '../support/fake-phone';

const FAULTS = ['proxy 502', 'portal page', 'server 500', 'silence'];
const SENDING = ['POST /media', 'POST /messages'];
const OUTAGE_TIME = 4 * MINUTE;

/** A last outage, which meets the phone in whatever state a schedule has left it. */
export class LastOutage {
  private readonly earlierRequests: number;
  private readonly mend: () => void;
  /** Null if the phone never noticed it, since a message may then still wait out an older failure. */
  private endedAt: number | null = null;

  constructor(private readonly phone: FakePhone) {
    const { network } = phone;
    this.earlierRequests = network.requests.length;
    this.mend = network.breakDown(FAULTS[this.earlierRequests % FAULTS.length]);
  }

  /** Lets it last and end, awaiting `react` after each timer. Returns whether the phone noticed it. */
  async liveThrough(react: () => Promise<void>) {
    const { clock, network } = this.phone;
    await clock.pass(OUTAGE_TIME, react);
    const failures = network.mostFailuresInAMinute(this.earlierRequests);
    assert(failures <= 20, `${failures} requests failed in a minute`);

    this.mend();
    if (this.phone.reachability.outage) this.endedAt = clock.uptime();
    return this.endedAt !== null;
  }

  /** For when enough time has passed for every backoff. */
  checkSendingResumed() {
    if (this.endedAt === null) return;
    for (const { route, leftAt } of this.phone.network.requests)
      assert(
        !SENDING.includes(route) || leftAt <= this.endedAt + 90 * SECOND,
        `${route} left ${(leftAt - this.endedAt) / SECOND} s after the outage`,
      );
  }
}
