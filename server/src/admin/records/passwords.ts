import { digestOf } from '../../common/secret-token';
import type { Queries, Work } from '../../database/engine';
import { replacePassword } from '../../sign-in/account-access';
import { passwordFits, passwordHashOf } from '../../sign-in/password-hash';
import { inParallel } from '../in-parallel';
import { progressOf } from '../terminal';
import { selectByKeys } from './batches';
import type { Checked } from './check-records';
import type { ImportReport } from './import-report';

async function storedPasswords(db: Queries, users: { id: string }[]) {
  const rows = await selectByKeys(
    users.map(({ id }) => id),
    ids =>
      db
        .selectFrom('users')
        .select(['id', 'passwordHash', 'importedHashDigest'])
        .where('id', 'in', ids),
  );
  return new Map(rows.map(row => [row.id, row]));
}

const markAsImported = (tx: Queries, id: string, hash: string) =>
  tx
    .updateTable('users')
    .set({ importedHashDigest: digestOf(hash) })
    .where('id', '=', id)
    .execute();

/**
 * Does the slow hashing now, and returns the quick step that stores the hashes.
 * A password that is already the user's is left alone, so a repeated import signs nobody out.
 * Another one replaces only a password that an import set.
 */
export async function preparePasswords(
  db: Queries,
  users: Checked<'users'>[],
  report: ImportReport,
): Promise<Work<void>> {
  const given = users.flatMap(({ id, displayName, password }) =>
    password ? [{ id, displayName, password }] : [],
  );
  const earlier = await storedPasswords(db, given);
  const advance = progressOf('Hashing passwords', given.length);
  const hashes = new Map<string, string>();
  await inParallel(given, async ({ id, password }) => {
    const current = earlier.get(id)?.passwordHash;
    const fits = current && (await passwordFits(password, current));
    hashes.set(id, fits ? current : await passwordHashOf(password));
    advance(1);
  });

  return async tx => {
    // Read again, since a user may have chosen a password during the hashing.
    const stored = await storedPasswords(tx, given);
    for (const { id, displayName } of given) {
      const [hash, user] = [hashes.get(id), stored.get(id)];
      if (!hash || !user) continue;
      const { passwordHash, importedHashDigest } = user;
      const name = `the user ${displayName} (id ${id})`;
      if (hash === passwordHash) {
        if (!importedHashDigest) await markAsImported(tx, id, hash);
      } else if (
        passwordHash &&
        digestOf(passwordHash) !== importedHashDigest
      ) {
        report.warnings.push(
          `${name} keeps the password that was set here. To follow the file, use "user set --new-password".`,
        );
      } else {
        await replacePassword(tx, id, hash);
        await markAsImported(tx, id, hash);
        if (earlier.has(id)) report.listChange(name, ['a new password']);
      }
    }
  };
}
