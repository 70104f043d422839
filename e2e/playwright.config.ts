import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './support/phone';

const SWEEP = 'double-tap.spec.ts';

export default defineConfig({
  testDir: '.',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  projects: [
    {
      name: 'screens',
      testIgnore: SWEEP,
      outputDir: '../test-results/screens',
    },
    { name: 'sweep', testMatch: SWEEP, outputDir: '../test-results/sweep' },
  ],
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
