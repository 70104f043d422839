import { readFileSync } from 'node:fs';

const faces = [400, 600, 700].map(weight => ({
  weight: String(weight),
  bytes: readFileSync(
    require.resolve(
      `@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`,
    ),
    'base64',
  ),
}));

/**
 * Gives the page Roboto, Android's font, whichever fonts the machine has.
 * It goes under the first name in the list of system fonts that the app asks for.
 */
export const FIXED_FONT = `
  for (const { weight, bytes } of ${JSON.stringify(faces)})
    document.fonts.add(new FontFace('-apple-system', Uint8Array.from(atob(bytes), char => char.charCodeAt(0)), { weight }));`;
