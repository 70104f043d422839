import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { runTool } from './run';

interface Target {
  name: string;
  script: string;
  inputs: string[];
  /** Inside the inputs, but of no effect on the output. */
  ignored: string[];
  /** A file that every build writes anew. */
  output: string;
}

const SHARED_INPUTS = ['contract/src', 'package-lock.json'];
const STAMPS = '.cache/builds';

const SERVER: Target = {
  name: 'server',
  script: 'server/build.ts',
  inputs: ['server/src', 'server/build.ts', ...SHARED_INPUTS],
  ignored: [],
  output: 'server/dist/main.js',
};

const BROWSER_APP: Target = {
  name: 'browser app',
  script: 'scripts/browser-app/build.ts',
  inputs: ['app', 'scripts/browser-app', ...SHARED_INPUTS],
  ignored: ['test', 'dist', 'node_modules', 'ios', 'android'].map(folder =>
    join('app', folder),
  ),
  output: 'app/dist/index.html',
};

function filesAt(path: string, ignored: string[]): string[] {
  if (ignored.includes(path) || basename(path).startsWith('.')) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap(name => filesAt(join(path, name), ignored));
}

function fingerprint({ inputs, ignored }: Target): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(input => filesAt(input, ignored)))
    hash.update(`\0${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

function buildIfChanged(target: Target): void {
  const inputs = fingerprint(target);
  const stampFile = join(STAMPS, target.name);
  // The output's time notices a build that was removed, or made from other inputs without us.
  const stamp = (): string =>
    `${inputs} ${statSync(target.output, { throwIfNoEntry: false })?.mtimeMs}`;
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp())
    return;

  console.error(`Building the ${target.name}.`);
  runTool('tsx', [target.script], {
    toStderr: true,
    // Meant for a phone build. The browser app talks to the server that serves it.
    env: { EXPO_PUBLIC_API_URL: undefined },
  });
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stampFile, stamp());
}

export const buildServer = (): void => buildIfChanged(SERVER);

export function buildEverything(): void {
  buildServer();
  buildIfChanged(BROWSER_APP);
}
