import { passwordProblem } from '@care/contract';
import bcrypt from 'bcrypt';
import { boundedQueue } from '../common/bounded-queue';

const COST = 11;

/** Takes as long to check as a real hash, and fits no password. */
const NOBODYS_HASH = bcrypt.genSaltSync(COST) + '.'.repeat(31);

/** bcrypt shares Node's four worker threads with photos and files. */
const checking = boundedQueue({ running: 2, waiting: 200 });

/** The caller has checked the password with `passwordProblem`. */
export const passwordHashOf = (password: string): Promise<string> =>
  bcrypt.hash(password, COST);

/** As slow without a hash as with one, so that the time tells nobody whether an account exists. */
export async function passwordFits(
  password: string,
  hash: string | null,
): Promise<boolean> {
  const fits = await checking(() =>
    bcrypt.compare(password, hash ?? NOBODYS_HASH),
  );
  return fits && passwordProblem(password) !== 'too_long';
}
