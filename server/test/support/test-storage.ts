import { randomBytes } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { dataPaths } from '../../src/config/data-dir';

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

/** Removes photos and e-mails. The file that ties the folder to its database stays. */
export function emptyDataDir(dataDir: string): void {
  const { photos, mail } = dataPaths(dataDir);
  const folders = existsSync(photos)
    ? readdirSync(photos, { withFileTypes: true })
        .filter(entry => entry.isDirectory())
        .map(entry => join(photos, entry.name))
    : [];
  for (const folder of [...folders, mail])
    rmSync(folder, { recursive: true, force: true });
}

/** The names of all photo files, temporary ones included. */
export function photoFilesIn(dataDir: string): string[] {
  const { photos } = dataPaths(dataDir);
  if (!existsSync(photos)) return [];
  return readdirSync(photos, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && entry.parentPath !== photos)
    .map(entry => entry.name);
}
