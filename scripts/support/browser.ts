import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { giveUp, requireFromRoot, runTool } from './run';

const NAMES_ON_PATH = [
  // It draws no browser window, which saves a quarter of the tests' work.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function usualPlaces(): string[] {
  return [
    ...(process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(folder => NAMES_ON_PATH.map(name => join(folder, name))),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    ...[process.env.PROGRAMFILES, process.env.LOCALAPPDATA].flatMap(folder =>
      folder ? join(folder, 'Google/Chrome/Application/chrome.exe') : [],
    ),
  ];
}

function playwrightChromium(): string {
  const playwright: typeof import('@playwright/test') =
    requireFromRoot('@playwright/test');
  const path = playwright.chromium.executablePath();
  if (!existsSync(path)) {
    console.error('No Chromium or Chrome found. Installing one.');
    runTool('playwright', ['install', '--no-shell', 'chromium']);
  }
  return path;
}

/** The browser in `CHROMIUM_PATH`, else an installed Chromium or Chrome, else Playwright's. */
export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen))
    giveUp(`CHROMIUM_PATH names ${chosen}, which does not exist.`);
  return chosen || (usualPlaces().find(existsSync) ?? playwrightChromium());
}
