import { execFile, execFileSync } from 'node:child_process';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './waiting';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of initdb, pg_ctl and pg_dump, if this machine has them. */
export function postgresPrograms(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
    : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map(version => join(DEBIAN_VERSIONS, version, 'bin')).reverse(),
  ].find(folder =>
    ['initdb', 'pg_dump'].every(name => existsSync(join(folder, name))),
  );
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

export interface PostgresCluster {
  url: string;
  start(): Promise<unknown>;
  /** `immediate` is a crash: the next start recovers from the log. */
  stop(mode: 'fast' | 'immediate'): Promise<unknown>;
  remove(): Promise<void>;
}

/** A PostgreSQL of its own on loopback, with default settings, that may be stopped without harm to anyone. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const programs = postgresPrograms();
  if (!programs) throw new Error("Put PostgreSQL's initdb on the PATH.");
  const cwd = mkdtempSync(join(tmpdir(), 'care-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(cwd, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], {
      cwd,
      ...owner,
    });

  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', '-l', 'log', '-o', options, '-w', 'start'),
    stop: mode => run('pg_ctl', '-m', mode, 'stop'),
    async remove() {
      if (existsSync(join(cwd, 'data', 'postmaster.pid')))
        await cluster.stop('immediate');
      rmSync(cwd, { recursive: true, force: true });
    },
  };
  await run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '-N');
  await cluster.start();
  return cluster;
}
