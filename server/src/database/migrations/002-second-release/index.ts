import type { Queries } from '../../engine';
import { credentials, hashSendTokens } from './credentials';
import { messages } from './messages';
import type { KeyType } from '../part';
import { people } from './people';
import { storage } from './storage';

export async function secondRelease(tx: Queries, key: KeyType): Promise<void> {
  for (const part of [people, messages, storage, credentials])
    for (const statement of part(key)) await statement.execute(tx);
  await hashSendTokens(tx);
}
