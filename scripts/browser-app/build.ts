// Builds app/dist: the browser app, its service worker, and a compressed copy of each file.
import {
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { runTool } from '../support/run';
import { writeHomeScreenFiles } from './home-screen';
import { writeIconSubset } from './icon-subset';
import { writeNotices } from './notices';

const OUTPUT = resolve('app/dist');
/** Metro must be able to see it, and its path becomes the font's address, where a dot folder would be hidden. */
const ICONS = resolve('app/node_modules/icon-subset');

function precompress(folder: string): void {
  for (const name of readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  })) {
    if (!/\.(js|html|css|ttf|txt)$/.test(name)) continue;
    const file = join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
}

async function build(): Promise<void> {
  const staging = resolve(`app/.cache/browser-${process.pid}`);
  await writeIconSubset(ICONS);
  runTool(
    'expo',
    ['export', '-p', 'web', '--source-maps', '--output-dir', staging],
    {
      cwd: 'app',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        BROWSER_APP_PATH: '/app',
        ICON_SUBSET_DIR: ICONS,
      },
    },
  );

  writeNotices(staging);
  await writeHomeScreenFiles(staging);

  // The worker keeps the app's own files and nothing else.
  const { warnings } = await generateSW({
    globDirectory: staging,
    globPatterns: ['**/*.{html,js,css,ttf,ico,webmanifest}'],
    // The HEIC decoder is several times the app's size, so it is kept only once it has been needed.
    globIgnores: ['**/heic-to-*.js'],
    runtimeCaching: [
      {
        urlPattern: /\/heic-to-[^/]*\.js$/,
        handler: 'CacheFirst',
        options: { cacheName: 'heic-decoder', expiration: { maxEntries: 1 } },
      },
    ],
    // These names hold a hash already. Chromium uses the code that it compiled at installation only for a
    // script that is cached under its own address.
    dontCacheBustURLsMatching: /-[\da-f]{32}\.js$/,
    swDest: join(staging, 'sw.js'),
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    ignoreURLParametersMatching: [/.*/],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  precompress(staging);
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(staging, OUTPUT);
}

void build();
