// Random schedules of everything that can happen to a shared phone, against the real server.
// SIMULATION_RUNS sets how many, and SIMULATION_SEED which.
import fc from 'fast-check';
import { careHome } from '../support/care-home';
import { MINUTE, SECOND } from '../support/fake-clock';
import { picture } from '../support/pictures';
import { schedules } from './schedules';
import { World } from './world';

const USUAL_RUNS = 300;
const numRuns = Number(process.env.SIMULATION_RUNS || USUAL_RUNS);
const seed = Number(process.env.SIMULATION_SEED || 1);

/** A schedule takes a small part of a second, so one that takes this long hangs. */
const SCHEDULE_TIME_LIMIT = 60 * SECOND;

/** A run of the usual length that misses one of these has stopped proving much. */
const SITUATIONS = [
  'crash before a write',
  'crash after a write',
  'crash before a request',
  'crash after a request',
  'delete during a try',
  'edit during a try',
  'edit: queued',
  'edit: rejected',
  'edit left changed',
  'edit left unchanged',
  'change of recipient',
  'correct: pending_review',
  'correction stored',
  'copy',
  'send first',
  'request that is: slow',
  'request that is: stalls',
  'request for a locked author',
  'unlocked by pin',
  'unlocked by password',
  'unlocked offline',
  'back in the composer',
  'locked at a start',
  'wrong PIN',
  'last outage',
  'told: held_back',
  'request on mobile',
  'failure: device_storage',
  'told: delivered',
  'told: refused',
  'told: waiting',
  'POST /messages: 200',
  'POST /messages: signed_out',
  'POST /messages: not_member',
  'POST /messages: resident_deactivated',
];

const home = careHome();

test(
  `nothing is lost, doubled or misdirected in ${numRuns} schedules`,
  async () => {
    const pictures = await Promise.all(
      Array.from({ length: 12 }, (_, n) => picture(10 + n)),
    );
    const tally = {};
    const count = situation => (tally[situation] = (tally[situation] ?? 0) + 1);

    // Each shorter schedule that hangs too would take the whole limit, so a hang is not shrunk.
    let isHanging = false;
    const property = fc.asyncProperty(schedules, async schedule => {
      if (isHanging) return;
      isHanging = true;
      await home.server.reset();
      await new World(home, pictures, count)
        .live(schedule)
        .finally(() => (isHanging = false));
    });
    const run = await fc.check(property, {
      seed,
      numRuns,
      timeout: SCHEDULE_TIME_LIMIT,
    });
    if (run.failed)
      throw new Error(
        [
          `Replay with SIMULATION_SEED=${seed} SIMULATION_RUNS=${run.numRuns}`,
          run.errorInstance.stack,
          'The shortest schedule found:',
          ...run.counterexample[0].map(event => JSON.stringify(event)),
        ].join('\n'),
      );

    if (process.env.SIMULATION_RUNS)
      console.table(Object.fromEntries(Object.entries(tally).sort()));
    if (numRuns >= USUAL_RUNS)
      expect(Object.keys(tally)).toEqual(expect.arrayContaining(SITUATIONS));
  },
  10 * MINUTE + numRuns * SECOND,
);
