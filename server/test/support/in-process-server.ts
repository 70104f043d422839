// The real server on a test's storage, without the second that a process takes to start. It stops when the test ends.
import { readServerConfig } from '../../src/config/server-config';
import { openDatabase } from '../../src/database/open-database';
import { openServerLog } from '../../src/logging/server-log';
import { startServer } from '../../src/start-server';
import type { TestStorage } from './test-storage';

const stops: (() => Promise<void>)[] = [];

export async function stopServers(): Promise<void> {
  await Promise.all(stops.splice(0).map(stop => stop()));
}
afterEach(stopServers);

/** Returns its address. */
export async function serveInProcess({ dataDir, databaseUrl }: TestStorage) {
  const config = { ...readServerConfig({ PORT: '0' }), dataDir, databaseUrl };
  const database = await openDatabase(config);
  const log = openServerLog('silent');
  const { url, stop } = await startServer({ config, database, log });
  stops.push(() => stop().then(() => database.close()));
  return url;
}
