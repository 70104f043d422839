import type { Queries } from '../database/engine';
import { forgetFailedSignIns } from './rate-limit';

/** In this order, so that an e-mail which is being sent just now leaves no working link. */
const CREDENTIAL_TABLES = ['queuedMail', 'resetLinks', 'signIns'] as const;

/** Signs the user out on every device, locked ones too, and ends their reset links and queued e-mails. */
export async function endSignIns(tx: Queries, userId: string): Promise<void> {
  for (const table of CREDENTIAL_TABLES)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
}

/** `endSignIns` for every user. */
export async function endAllSignIns(tx: Queries): Promise<void> {
  for (const table of CREDENTIAL_TABLES) await tx.deleteFrom(table).execute();
}

/** Also does `endSignIns`, and forgets the failed sign-ins that may have paused the address. */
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
  await forgetFailedSignIns(tx, email);
}
