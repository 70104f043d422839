import type { Queries, Work } from '../../database/engine';
import { replacePassword } from '../../sign-in/account-access';
import { passwordHashOf } from '../../sign-in/password-hash';
import { inParallel } from '../in-parallel';
import { counted, progressOf } from '../terminal';
import { selectByKeys } from './batches';
import type { Checked } from './check-records';
import type { ImportReport } from './import-report';

async function withoutStoredPassword<User extends { id: string }>(
  db: Queries,
  users: User[],
): Promise<User[]> {
  const rows = await selectByKeys(
    users.map(({ id }) => id),
    ids =>
      db
        .selectFrom('users')
        .select('id')
        .where('id', 'in', ids)
        .where('passwordHash', 'is not', null),
  );
  const withPassword = new Set(rows.map(row => row.id));
  return users.filter(({ id }) => !withPassword.has(id));
}

/** Does the slow hashing now, and returns the quick step that stores the hashes. Only a user who has no password gets the file's. */
export async function preparePasswords(
  db: Queries,
  users: Checked<'users'>[],
  report: ImportReport,
): Promise<Work<void>> {
  const given = users.flatMap(({ id, password }) =>
    password ? [{ id, password }] : [],
  );
  const wanted = await withoutStoredPassword(db, given);
  const advance = progressOf('Hashing passwords', wanted.length);
  const hashed: { id: string; hash: string }[] = [];
  await inParallel(wanted, async ({ id, password }) => {
    hashed.push({ id, hash: await passwordHashOf(password) });
    advance(1);
  });

  return async tx => {
    // Read again, since a user may have chosen a password during the hashing.
    const first = await withoutStoredPassword(tx, hashed);
    for (const { id, hash } of first) await replacePassword(tx, id, hash);
    if (first.length < given.length)
      report.list(
        'Keep',
        `the stored password of ${counted(given.length - first.length, 'user')}. To replace one, use "user set --new-password"`,
      );
  };
}
