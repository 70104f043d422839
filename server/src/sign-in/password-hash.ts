import { passwordProblem } from '@care/contract';
import bcrypt from 'bcrypt';

const COST = 11;

/** Takes as long to check as a real hash, and fits no password. */
const NOBODYS_HASH = bcrypt.genSaltSync(COST) + '.'.repeat(31);

/** The caller has checked the password with `passwordProblem`. */
export const passwordHashOf = (password: string): Promise<string> =>
  bcrypt.hash(password, COST);

/** As slow without a hash as with one, so that the time tells nobody whether an account exists. */
export async function passwordFits(
  password: string,
  hash: string | null,
): Promise<boolean> {
  const fits = await bcrypt.compare(password, hash ?? NOBODYS_HASH);
  return fits && passwordProblem(password) !== 'too_long';
}
