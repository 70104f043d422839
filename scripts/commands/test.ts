import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from '../support/browser';
import { buildServer } from '../support/builds';
import {
  giveUp,
  runNodeQuietly,
  toolScript,
  type RunOptions,
  type Tool,
} from '../support/run';

interface Step extends Pick<RunOptions, 'cwd' | 'env'> {
  title: string;
  args: string[];
}

const tool = (name: Tool, ...args: string[]) => [toolScript(name), ...args];

const types = (project: string): Step => ({
  title: `Types: ${project}`,
  args: tool('tsc', '-p', project, '--noEmit'),
});

const jest = (title: string, cwd: string, databaseUrl?: string): Step => ({
  title,
  args: tool('jest', '--maxWorkers=50%'),
  cwd,
  env: { TEST_DATABASE_URL: databaseUrl },
});

/** Catches imports that only a browser accepts. The bundles themselves are thrown away. */
function phoneBundles(): Step {
  const folder = mkdtempSync(join(tmpdir(), 'phone-bundles-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  const args = ['-p', 'ios', '-p', 'android', '--output-dir', folder];
  // The Hermes compiler has no build for Arm.
  if (process.arch.startsWith('arm')) args.push('--no-bytecode');
  return {
    title: 'iOS and Android bundles',
    args: tool('expo', 'export', ...args),
    cwd: 'app',
    env: { EXPO_OFFLINE: '1' },
  };
}

const failed: string[] = [];

/** Runs steps one after the other, and prints each one's output when it ends. */
async function inTurn(...steps: Step[]): Promise<void> {
  for (const { title, args, ...options } of steps) {
    const start = performance.now();
    const { passed, output } = await runNodeQuietly(args, options);
    const seconds = Math.round((performance.now() - start) / 1000);
    console.log(
      `\n== ${title}: ${passed ? 'passed' : 'FAILED'} in ${seconds} s\n${output}`,
    );
    if (!passed) failed.push(title);
  }
}

export default async function test(): Promise<void> {
  const postgres = process.env.TEST_DATABASE_URL;
  const env = { CHROMIUM_PATH: findChromium() };
  const browser = (title: string, ...args: string[]): Step => ({
    title,
    args: tool('playwright', 'test', '-c', 'e2e/playwright.config.ts', ...args),
    env,
  });
  buildServer();
  console.log('Running the checks side by side. Each reports when it ends.');
  await Promise.all([
    inTurn(
      { title: 'Build', args: ['scripts/bootstrap.js', 'build'] },
      // The sweep mostly waits between taps, so more of its tests run at once.
      browser('Double-tap sweep', '--project=sweep', '--workers=150%'),
      browser('Browser', '--project=screens'),
    ),
    inTurn(
      { title: 'Format', args: tool('prettier', '--check', '.') },
      { title: 'Lint', args: tool('eslint', '--max-warnings', '0', '.') },
      ...['contract', 'server', 'app', 'tsconfig.json'].map(types),
      phoneBundles(),
      ...(postgres ? [jest('Server on PostgreSQL', 'server', postgres)] : []),
    ),
    inTurn(
      jest('Contract', 'contract'),
      jest('Server on SQLite', 'server'),
      jest('App', 'app'),
    ),
  ]);
  if (!postgres)
    console.log(
      '\nThe server was not tested on PostgreSQL. Set TEST_DATABASE_URL for that.',
    );
  if (failed.length > 0) giveUp(`\nFailed: ${failed.join(', ')}.`);
  console.log('\nEvery check that ran has passed.');
}
