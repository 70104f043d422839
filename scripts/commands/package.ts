import { cpSync, existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import project from '../../package.json';
import server from '../../server/package.json';
import { buildEverything } from '../support/builds';
import { giveUp, runNode } from '../support/run';

const RELEASE = 'release';

/** In place of npm's shell, Node gets the signals that npm passes on. */
const NODE = process.platform === 'win32' ? 'node' : 'exec node';

const COPIED = [
  'server/dist/main.js',
  'server/dist/admin.js',
  'app/dist',
  'docs',
  // npm keeps the locked versions and drops the packages that the release does not use.
  'package-lock.json',
  '.npmrc',
];

function writeManifest(folder: string, manifest: object): void {
  writeFileSync(
    join(RELEASE, folder, 'package.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

export default function makeRelease(): void {
  const npm = process.env.npm_execpath ?? giveUp('Run "npm run package".');
  if (existsSync(join(RELEASE, 'data')))
    giveUp(
      `${RELEASE}/data holds an installation's data, and ${RELEASE}/ is made anew. Move it elsewhere first.`,
    );

  buildEverything();
  rmSync(RELEASE, { recursive: true, force: true });
  for (const path of COPIED)
    cpSync(path, join(RELEASE, path), { recursive: true });
  writeManifest('server', { ...server, devDependencies: undefined });
  writeManifest('.', {
    ...project,
    workspaces: ['server'],
    devDependencies: undefined,
    scripts: {
      serve: `${NODE} server/dist/main.js`,
      admin: `${NODE} server/dist/admin.js`,
    },
  });
  runNode([npm, 'install', '--omit=dev', '--no-audit', '--no-fund'], {
    cwd: RELEASE,
  });
  console.log(
    `Made ${RELEASE}/. Copy it to the server and run "npm run serve" in it.`,
  );
}
