import type { Queries } from '../../engine';
import type { KeyType } from '../part';
import { credentials } from './credentials';
import { messages } from './messages';
import { people } from './people';
import { storage } from './storage';

export async function thirdRelease(tx: Queries, key: KeyType): Promise<void> {
  for (const part of [people, messages, storage, credentials])
    for (const statement of part(key)) await statement.execute(tx);
}
