import { Injectable } from '@nestjs/common';
import { digestOf, newSecretToken } from '../common/secret-token';
import { timestamp } from '../common/time';
import { Database } from '../database/database';

@Injectable()
export class FeedKeyService {
  constructor(private readonly database: Database) {}

  /** Returns the key, which cannot be read again: only its digest is stored. The setting must exist. */
  async create(settingId: string): Promise<string> {
    const key = `feed_${newSecretToken()}`;
    await this.database.write(tx =>
      tx
        .insertInto('feedKeys')
        .values({ digest: digestOf(key), settingId, createdAt: timestamp() })
        .execute(),
    );
    return key;
  }

  /** Ends all keys of the setting, and returns how many there were. */
  async revokeAll(settingId: string): Promise<number> {
    const { numDeletedRows } = await this.database.write(tx =>
      tx
        .deleteFrom('feedKeys')
        .where('settingId', '=', settingId)
        .executeTakeFirstOrThrow(),
    );
    return Number(numDeletedRows);
  }

  /** The id of the setting that the key opens, or null. */
  async settingOf(key: string): Promise<string | null> {
    const row = await this.database.read
      .selectFrom('feedKeys')
      .select('settingId')
      .where('digest', '=', digestOf(key))
      .executeTakeFirst();
    return row?.settingId ?? null;
  }
}
