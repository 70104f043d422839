import { PixelRatio } from 'react-native';

/** A font size or line height. Phones apply the user's text size to these themselves, and `AppText` tells them the cap. */
export const textSize = (points: number, _cap?: number): number => points;

/** A length that grows with the user's text size. */
export const textLength = (points: number): number =>
  points * PixelRatio.getFontScale();
