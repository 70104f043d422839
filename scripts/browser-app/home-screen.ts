import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { colors } from '../../app/src/theme/colors';

const ICON = 'app/src/assets/icon.png';
/** index.html names this one, which is what iOS takes. */
const APPLE_EDGE = 180;
const MANIFEST_EDGES = [192, 512];

const iconName = (edge: number) => `icon-${edge}.png`;

/** Writes the web manifest and icons with which the browser app goes on a home screen. */
export async function writeHomeScreenFiles(folder: string): Promise<void> {
  for (const edge of [APPLE_EDGE, ...MANIFEST_EDGES])
    await sharp(ICON)
      .resize(edge)
      .png({ palette: true })
      .toFile(join(folder, iconName(edge)));

  const manifest = {
    name: 'Care Home Messaging',
    short_name: 'Care Home',
    start_url: './',
    scope: './',
    display: 'standalone',
    background_color: colors.page,
    theme_color: colors.page,
    icons: MANIFEST_EDGES.map(edge => ({
      src: iconName(edge),
      sizes: `${edge}x${edge}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  };
  writeFileSync(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
}
