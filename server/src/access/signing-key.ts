import { createSecretKey, type KeyObject } from 'node:crypto';
import { newSecretToken } from '../common/secret-token';
import type { Database } from '../database/database';

export const SIGNING_KEY = Symbol('signing key');

/** Made at the first start and shared through the database, so a token outlives a restart and works on every server. */
export async function loadSigningKey(database: Database): Promise<KeyObject> {
  const stored = database.read
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'access_token');
  if (!(await stored.executeTakeFirst()))
    await database.write(tx =>
      tx
        .insertInto('secrets')
        .values({ name: 'access_token', value: newSecretToken() })
        .onConflict(taken => taken.doNothing())
        .execute(),
    );
  const { value } = await stored.executeTakeFirstOrThrow();
  // Given a string, the JWT library would first try to parse it as a public key, on every request.
  return createSecretKey(value, 'base64url');
}
