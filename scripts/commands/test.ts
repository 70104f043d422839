import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from '../support/browser';
import { buildEverything } from '../support/builds';
import { runTool } from '../support/run';

function step(title: string, work: () => void): void {
  console.log(`\n== ${title}`);
  work();
}

function jest(workspace: string, databaseUrl?: string): void {
  runTool('jest', [], {
    cwd: workspace,
    env: { TEST_DATABASE_URL: databaseUrl },
  });
}

/** Catches imports that only a browser accepts. The bundles themselves are thrown away. */
function exportPhoneBundles(): void {
  const folder = mkdtempSync(join(tmpdir(), 'phone-bundles-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  const args = ['-p', 'ios', '-p', 'android', '--output-dir', folder];
  // The Hermes compiler has no build for Arm.
  if (process.arch.startsWith('arm')) args.push('--no-bytecode');
  runTool('expo', ['export', ...args], {
    cwd: 'app',
    env: { EXPO_OFFLINE: '1' },
  });
}

export default function test(): void {
  const postgres = process.env.TEST_DATABASE_URL;

  step('Format', () => runTool('prettier', ['--check', '.']));
  step('Lint', () => runTool('eslint', ['--max-warnings', '0', '.']));
  for (const project of ['contract', 'server', 'app', 'tsconfig.json'])
    step(`Types: ${project}`, () =>
      runTool('tsc', ['-p', project, '--noEmit']),
    );
  step('Build', buildEverything);
  step('Contract', () => jest('contract'));
  step('Server on SQLite', () => jest('server'));
  step('Server on PostgreSQL', () => {
    if (postgres) jest('server', postgres);
    else console.log('Not run. Set TEST_DATABASE_URL to run it.');
  });
  step('App', () => jest('app'));
  step('iOS and Android bundles', exportPhoneBundles);
  step('Browser', () =>
    runTool('playwright', ['test', '-c', 'e2e/playwright.config.ts'], {
      env: { CHROMIUM_PATH: findChromium() },
    }),
  );
  console.log('\nEvery check that ran has passed.');
}
