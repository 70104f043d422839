// The real server in the test's own process, on an in-memory database, behind a layer that injects faults.
// It needs decorator metadata: run it under the `transform` of server/jest.config.js.
//
//   const standIn = await startStandIn();
//   standIn.faults.next('POST /messages', { kind: 'lost_reply' });
//   ... call standIn.url as STAFF.regular.email with PASSWORD ...
//   expect(await standIn.storedMessages()).toHaveLength(1);
//   await standIn.reset();

import type { ResidentStatus, Role, StaffMessage } from '@care/contract';
import { timestamp } from '../../src/common/time';
import {
  readServerConfig,
  type ServerConfig,
} from '../../src/config/server-config';
import type { Database } from '../../src/database/database';
import { databaseOn, openDatabase } from '../../src/database/open-database';
import { IN_MEMORY, SqliteEngine } from '../../src/database/sqlite-engine';
import type { MessageRow, ResidentRow } from '../../src/database/tables';
import { openServerLog } from '../../src/logging/server-log';
import { PhotoFiles } from '../../src/media/photo-files';
import { toStaffMessage } from '../../src/messages/message-row';
import { AccessTokenService } from '../../src/access/access-token.service';
import { endSignIns } from '../../src/sign-in/account-access';
import { startServer, type RunningServer } from '../../src/start-server';
import { HttpCaller, signInAt, type StaffCaller } from './caller';
import { FaultLayer } from './fault-layer';
import { resetToFixtures, type TestUser } from './fixtures';
import { emptyDataDir, freshStorage, type TestStorage } from './test-storage';
import './write-watch';

export type { Fault, FaultPlan } from './fault-layer';
export { PASSWORD, RESIDENTS, SETTINGS, STAFF } from './fixtures';

export class StandIn {
  readonly url: string;
  readonly app: RunningServer['app'];
  readonly faults: FaultLayer;
  /** Calls without a sign-in. */
  readonly anonymous: HttpCaller;
  private readonly issuedTokens = new Set<string>();

  constructor(
    private readonly server: RunningServer,
    readonly database: Database,
    readonly storage: TestStorage,
    /** What the server has logged since the last reset, line by line. */
    readonly logLines: string[],
  ) {
    this.url = server.url;
    this.app = server.app;
    this.faults = new FaultLayer(server.app.getHttpServer());
    this.anonymous = new HttpCaller(server.url);
    this.watchTokens(server.app.get(AccessTokenService));
  }

  /** Back to the fixtures, with no message, photo, sign-in or fault. */
  async reset(): Promise<void> {
    this.faults.clear();
    this.issuedTokens.clear();
    await resetToFixtures(this.database);
    emptyDataDir(this.storage.dataDir);
    this.logLines.length = 0;
  }

  async stop(): Promise<void> {
    await this.server.stop();
    await this.database.close();
    await this.storage.remove();
  }

  signIn(user: TestUser, settingId?: string): Promise<StaffCaller> {
    return signInAt(this.url, user, settingId);
  }

  /** Every access token so far gets a 401; a refresh gives one that works. */
  expireAccessTokens(): void {
    for (const token of this.issuedTokens) this.faults.expiredTokens.add(token);
  }

  /** The user's refresh tokens get a 401 too. */
  endSignIns(userId: string): Promise<void> {
    return this.database.write(tx => endSignIns(tx, userId));
  }

  /** Gives the user this role, or with null ends the membership. */
  async setRole(userId: string, settingId: string, role: Role | null) {
    const active = role ? 1 : 0;
    await this.database.write(tx =>
      tx
        .insertInto('memberships')
        .values({ userId, settingId, role: role ?? 'regular', active })
        .onConflict(known =>
          known
            .columns(['userId', 'settingId'])
            .doUpdateSet({ role: role ?? undefined, active }),
        )
        .execute(),
    );
  }

  async setResidentStatus(residentId: string, status: ResidentStatus) {
    const deactivatedAt = status === 'deactivated' ? timestamp() : null;
    await this.changeResident(residentId, { status, deactivatedAt });
  }

  async changeResident(residentId: string, changes: Partial<ResidentRow>) {
    await this.database.write(tx =>
      tx
        .updateTable('residents')
        .set(changes)
        .where('id', '=', residentId)
        .execute(),
    );
  }

  /** Stores messages as they are given; `messageRow` makes one. */
  async addMessages(rows: MessageRow[]): Promise<void> {
    await this.database.write(tx =>
      tx.insertInto('messages').values(rows).execute(),
    );
  }

  /** For messages without photos. */
  async forgetMessages(): Promise<void> {
    await this.database.write(async tx => {
      await tx.deleteFrom('messageEvents').execute();
      await tx.deleteFrom('messages').execute();
    });
  }

  /** Of all settings and in every status, oldest first, without `recipient`. */
  async storedMessages(): Promise<StaffMessage[]> {
    const rows = await this.database.read
      .selectFrom('messages')
      .selectAll()
      .where('idOnly', '=', 0)
      .orderBy('submittedAt')
      .orderBy('id')
      .execute();
    return rows.map(row => toStaffMessage(row));
  }

  /** The JPEG as the server re-encoded it. */
  storedPhoto(path: string): Promise<Buffer> {
    return this.app.get(PhotoFiles).read(path);
  }

  /** As if the sweep had taken the uploads that no message uses: a message that names one gets `media_missing`. */
  async forgetUnusedUploads(): Promise<void> {
    await this.database.write(tx =>
      tx
        .deleteFrom('photos')
        .where('path', 'not in', tx.selectFrom('messagePhotos').select('path'))
        .execute(),
    );
  }

  private watchTokens(tokens: AccessTokenService): void {
    const issue = tokens.issue.bind(tokens);
    tokens.issue = signInId => {
      const token = issue(signInId);
      this.issuedTokens.add(token);
      // Within one second, a sign-in gets the same token again.
      this.faults.expiredTokens.delete(token);
      return token;
    };
  }
}

/** Runs on PostgreSQL in place of memory when TEST_DATABASE_URL is set. */
export async function startStandIn(
  settings: Partial<ServerConfig> = {},
): Promise<StandIn> {
  const storage = await freshStorage();
  const { dataDir, databaseUrl } = storage;
  const defaults = readServerConfig({ PORT: '0' });
  const config = { ...defaults, dataDir, databaseUrl, ...settings };
  const database = await (databaseUrl
    ? openDatabase(config)
    : databaseOn(new SqliteEngine(IN_MEMORY)));
  await resetToFixtures(database);

  const logLines: string[] = [];
  const log = openServerLog(config.logLevel, {
    write: line => logLines.push(line),
  });
  const server = await startServer({ config, database, log });
  return new StandIn(server, database, storage, logLines);
}
