import { sql } from 'kysely';
import { digestOf } from '../src/common/secret-token';
import { DAY, timestamp } from '../src/common/time';
import { Database } from '../src/database/database';
import { firstRelease } from '../src/database/migrations/001-first-release';
import { secondRelease } from '../src/database/migrations/002-second-release';
import {
  COMMAND_LIMITS,
  PostgresEngine,
} from '../src/database/postgres-engine';
import { IN_MEMORY, SqliteEngine } from '../src/database/sqlite-engine';
import { SignInService } from '../src/sign-in/sign-in.service';
import { storageForEachTest } from './support/suite';

const storage = storageForEachTest();

test('sign-ins of release 1.0.0 can refresh and switch user, and their send tokens are not stored', async () => {
  const engine = storage.databaseUrl
    ? new PostgresEngine(storage.databaseUrl, COMMAND_LIMITS)
    : new SqliteEngine(IN_MEMORY);
  const database = new Database(engine);
  try {
    await engine.transact(async tx => {
      await firstRelease(tx, engine.keyType);
      await sql`insert into users (id, email, "displayName") values ('rita', 'rita@example.org', 'Rita')`.execute(
        tx,
      );
      for (const id of ['phone', 'tablet'])
        await sql`insert into "signIns" values (${id}, 'rita', ${digestOf(`${id} token`)}, ${timestamp(29 * DAY)})`.execute(
          tx,
        );
      await secondRelease(tx, engine.keyType);
    });
    const signIns = new SignInService(
      database,
      { issue: ({ sid }) => sid },
      null,
    );
    const sendToken = digestOf('tablet token');

    expect(await signIns.refresh('phone token')).toEqual({
      accessToken: 'phone',
    });
    expect(await signIns.switchUser(sendToken)).toEqual({
      accessToken: 'tablet',
    });
    const stored = await database.read
      .selectFrom('signIns')
      .selectAll()
      .execute();
    expect(JSON.stringify(stored)).not.toContain(sendToken);
  } finally {
    await database.close();
  }
});
