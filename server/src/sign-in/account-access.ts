import type { Queries } from '../database/engine';
import { forgetFailedSignIns } from './rate-limit';

/** Signs the user out on every device. */
export async function endSignIns(tx: Queries, userId: string): Promise<void> {
  await tx.deleteFrom('signIns').where('userId', '=', userId).execute();
}

/** Also ends the user's sign-ins and reset links, and lifts a pause. */
export async function replacePassword(
  tx: Queries,
  userId: string,
  passwordHash: string,
): Promise<void> {
  const { email } = await tx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await endSignIns(tx, userId);
  await tx.deleteFrom('resetLinks').where('userId', '=', userId).execute();
  await forgetFailedSignIns(tx, email);
}
