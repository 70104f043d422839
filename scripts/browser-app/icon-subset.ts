import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../../app/src/theme/icons';
import { requireFromRoot } from '../support/run';

const FONT = 'MaterialDesignIcons.ttf';
const GLYPH_MAP = 'MaterialDesignIcons.json';

/** Writes the icon font and its glyph map with only the app's icons: a few kB in place of 1.5 MB. */
export async function writeIconSubset(folder: string): Promise<void> {
  const library = dirname(
    requireFromRoot.resolve(
      '@react-native-vector-icons/material-design-icons/package.json',
    ),
  );
  const all = JSON.parse(
    readFileSync(join(library, 'glyphmaps', GLYPH_MAP), 'utf8'),
  );
  const ours = Object.fromEntries<number>(
    ICON_NAMES.map(name => [name, all[name]]),
  );
  const font = await subsetFont(
    readFileSync(join(library, 'fonts', FONT)),
    String.fromCodePoint(...Object.values(ours)),
    { targetFormat: 'truetype' },
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, GLYPH_MAP), JSON.stringify(ours));
  writeFileSync(join(folder, FONT), font);
}
