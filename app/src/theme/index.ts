import type { TextStyle } from 'react-native';
import { textSize } from '../services/device/text-scale';

export { colors, tones, type Tone } from './colors';
export { textLength } from '../services/device/text-scale';

/** Title bars, tabs and badges do not scroll, so their text grows at most this many times. */
export const BAR_TEXT_CAP = 1.3;

/** The sign-in title starts out large, and would break in mid-word if it grew more than this. */
export const WELCOME_TEXT_CAP = 1.4;

function faces(cap?: number) {
  const face = (
    size: number,
    lineHeight: number,
    fontWeight: TextStyle['fontWeight'],
    most = cap,
  ) => ({
    fontSize: textSize(size, most),
    lineHeight: textSize(lineHeight, most),
    fontWeight,
  });
  return {
    title: face(26, 32, '700'),
    welcome: face(26, 32, '600', WELCOME_TEXT_CAP),
    heading: face(18, 24, '600'),
    label: face(16, 22, '600'),
    body: face(16, 23, '400'),
    link: face(14, 20, '600'),
    detail: face(14, 20, '400'),
    small: face(13, 17, '600'),
    group: {
      ...face(13, 17, '700'),
      letterSpacing: 0.5,
      textTransform: 'uppercase',
    },
    code: { ...face(28, 36, '700'), letterSpacing: 3 },
  } satisfies Record<string, TextStyle>;
}

export const typefaces = faces();
export const barTypefaces = faces(BAR_TEXT_CAP);

export const radii = {
  input: 8,
  field: 12,
  card: 16,
  tile: 18,
  bar: 24,
  round: 999,
};

export const sizes = {
  /** The least that a thumb can hit. */
  target: 48,
  control: 50,
  edge: 16,
  /** In a wide window the app is a column of this width. */
  column: 560,
};

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.08)',
  tile: '0 2px 8px rgba(0, 122, 255, 0.16)',
  floating: '0 4px 16px rgba(15, 23, 42, 0.16)',
};
