import type { Queries, Work } from '../../database/engine';
import { passwordHashOf } from '../../sign-in/password-hash';
import { inParallel } from '../in-parallel';
import { counted, progressOf } from '../terminal';
import { selectByKeys } from '../../database/batches';
import type { Checked } from './check-records';
import type { ImportReport } from './import-report';

/** Does the slow hashing now, and returns the quick step that stores the hashes. Only a user who has no password gets the file's. */
export async function preparePasswords(
  db: Queries,
  users: Checked<'users'>[],
  report: ImportReport,
): Promise<Work<void>> {
  const given = users.flatMap(({ id, password }) =>
    password ? [{ id, password }] : [],
  );
  const kept = await selectByKeys(
    given.map(({ id }) => id),
    ids =>
      db
        .selectFrom('users')
        .select('id')
        .where('id', 'in', ids)
        .where('passwordHash', 'is not', null),
  );
  if (kept.length > 0)
    report.list(
      'Keep',
      `the stored password of ${counted(kept.length, 'user')}. To replace one, use "user set --new-password"`,
    );
  const keptIds = new Set(kept.map(({ id }) => id));
  const wanted = given.filter(({ id }) => !keptIds.has(id));
  const advance = progressOf('Hashing passwords', wanted.length);
  const hashed: { id: string; hash: string }[] = [];
  await inParallel(wanted, async ({ id, password }) => {
    hashed.push({ id, hash: await passwordHashOf(password) });
    advance(1);
  });

  return async tx => {
    for (const { id, hash } of hashed)
      await tx
        .updateTable('users')
        .set({ passwordHash: hash })
        .where('id', '=', id)
        // The user may have chosen one during the hashing.
        .where('passwordHash', 'is', null)
        .execute();
  };
}
