// The browser app draws its collages on a canvas, so the view that phones capture is shown on a page of its own.
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { join } from 'node:path';
import sharp from 'sharp';
import {
  CHART_COLLAGE,
  chartPhotos,
  expectChartCollage,
} from './support/chart';
import { coloursAt } from './support/photos';

const PAGE_SCRIPT = `
  import { createRoot } from 'react-dom/client';
  import { SceneView } from './src/screens/Composer/Scene/SceneView';
  import { arrange } from './src/services/photos/collage-layouts';
  import { discsOf } from './src/services/photos/covers';

  const discs = discsOf({ x: 512, y: 768, radius: 128 });

  window.showCollage = photos =>
    new Promise((resolve, onError) =>
      createRoot(document.querySelector('main')).render(
        <SceneView scene={{ ...arrange(photos, 'grid', 2048), discs }} onReady={() => resolve()} onError={onError} />,
      ),
    );`;

for (const deviceScaleFactor of [1, 2.75, 3])
  test(`at screen density ${deviceScaleFactor} the view that phones capture has the pixels of a collage and a cover`, async ({
    browser,
  }) => {
    const { outputFiles } = await build({
      stdin: {
        contents: PAGE_SCRIPT,
        loader: 'jsx',
        resolveDir: join(__dirname, '../app'),
      },
      alias: { 'react-native': 'react-native-web' },
      tsconfigRaw: {},
      jsx: 'automatic',
      bundle: true,
      write: false,
    });
    const photos = await Promise.all(
      (await chartPhotos()).map(async ({ buffer }) => {
        const { width, height } = await sharp(buffer).metadata();
        const uri = `data:image/jpeg;base64,${buffer.toString('base64')}`;
        return { uri, width, height };
      }),
    );

    const side = Math.ceil(CHART_COLLAGE.width / deviceScaleFactor) + 8;
    const page = await browser.newPage({
      viewport: { width: side, height: side },
      deviceScaleFactor,
    });
    await page.setContent(
      '<body style="margin: 0; background: black"><main></main></body>',
    );
    await page.addScriptTag({ content: outputFiles[0].text });
    await page.evaluate(photos => window.showCollage(photos), photos);
    const screen = await page.screenshot();
    await page.close();

    const capture = await sharp(screen)
      .extract({ left: 0, top: 0, ...CHART_COLLAGE })
      .toBuffer();
    await expectChartCollage(capture);
    const acrossCover = (...offsets: number[]) =>
      coloursAt(
        capture,
        offsets.map(x => [(512 + x) / 2048, 0.75]),
      );
    expect(await acrossCover(-122, -60, 0, 60, 122)).not.toContain('blue');
    expect(await acrossCover(-134, 134)).toEqual(['blue', 'blue']);
  });
