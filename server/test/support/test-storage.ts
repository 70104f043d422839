import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

export interface TestStorage {
  dataDir: string;
  /** Null on SQLite. */
  databaseUrl: string | null;
  remove(): Promise<void>;
}

export async function runOnPostgres(url: string, statement: string) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** An empty DATA_DIR and, when the suite runs on PostgreSQL, an empty schema there. */
export async function freshStorage(
  postgres = process.env.TEST_DATABASE_URL,
): Promise<TestStorage> {
  const dataDir = mkdtempSync(join(tmpdir(), 'care-test-'));
  const removeFolder = async () =>
    rmSync(dataDir, { recursive: true, force: true });
  if (!postgres) return { dataDir, databaseUrl: null, remove: removeFolder };

  const schema = `test_${randomBytes(8).toString('hex')}`;
  await runOnPostgres(postgres, `create schema ${schema}`);
  const url = new URL(postgres);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    dataDir,
    databaseUrl: url.href,
    async remove() {
      await runOnPostgres(postgres, `drop schema ${schema} cascade`);
      await removeFolder();
    },
  };
}
