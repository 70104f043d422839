import { passwordProblem } from '@care/contract';
import bcrypt from 'bcrypt';
import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { boundedQueue } from '../common/bounded-queue';

const COST = 11;

/** bcrypt shares Node's four worker threads with photos and files. */
const AT_ONCE = 2;
const checking = boundedQueue({ running: AT_ONCE, waiting: 100 });
let checksUnderWay = 0;

/** How long the latest checks took, without their wait in the queue. */
const recentDurations: number[] = [];
const DURATIONS_KEPT = 5;
let firstCheck: Promise<unknown> | undefined;

async function timedCompare(password: string, hash: string): Promise<boolean> {
  const start = performance.now();
  const fits = await bcrypt.compare(password, hash);
  recentDurations.unshift(performance.now() - start);
  recentDurations.splice(DURATIONS_KEPT);
  return fits;
}

/** The caller has checked the password with `passwordProblem`. */
export const passwordHashOf = (password: string): Promise<string> =>
  bcrypt.hash(password, COST);

export async function passwordFits(
  password: string,
  hash: string,
): Promise<boolean> {
  checksUnderWay += 1;
  const fits = await checking(() => timedCompare(password, hash)).finally(
    () => {
      checksUnderWay -= 1;
    },
  );
  return fits && passwordProblem(password) !== 'too_long';
}

/**
 * For an address without a password. It lasts as long as a check would now, so that the time does not tell
 * whether an account exists, and does none of the work, so that guessed addresses hold up nobody.
 */
export async function waitAsIfChecking(): Promise<void> {
  const duration = recentDurations[randomInt(recentDurations.length || 1)];
  if (duration !== undefined)
    return setTimeout(duration * (1 + Math.floor(checksUnderWay / AT_ONCE)));
  // Nothing has been measured yet. This hash fits no password.
  firstCheck ??= timedCompare('', bcrypt.genSaltSync(COST) + '.'.repeat(31));
  await firstCheck;
}
