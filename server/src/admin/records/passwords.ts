import type { Queries, Work } from '../../database/engine';
import { replacePassword } from '../../sign-in/account-access';
import { passwordFits, passwordHashOf } from '../../sign-in/password-hash';
import { inParallel } from '../in-parallel';
import { progressOf } from '../terminal';
import { selectByKeys } from './batches';
import type { Checked } from './check-records';

/**
 * Does the slow hashing now, and returns the quick step that stores the hashes.
 * A password that is already the user's is left alone, so a repeated import signs nobody out.
 */
export async function preparePasswords(
  db: Queries,
  users: Checked<'users'>[],
): Promise<Work<void>> {
  const given = users.flatMap(({ id, password }) =>
    password ? [{ id, password }] : [],
  );
  const stored = await selectByKeys(
    given.map(({ id }) => id),
    ids =>
      db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('id', 'in', ids),
  );
  const storedHashes = new Map(stored.map(row => [row.id, row.passwordHash]));
  const advance = progressOf('Hashing passwords', given.length);
  const newHashes = new Map<string, string>();
  await inParallel(given, async ({ id, password }) => {
    const current = storedHashes.get(id);
    if (!current || !(await passwordFits(password, current)))
      newHashes.set(id, await passwordHashOf(password));
    advance(1);
  });
  return async tx => {
    for (const [id, hash] of newHashes) await replacePassword(tx, id, hash);
  };
}
