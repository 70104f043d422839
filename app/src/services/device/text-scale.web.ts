/** In rem, which follows the browser's text size. React Native's types know only numbers. */
export const textSize = (points: number): number =>
  `${points / 16}rem` as unknown as number;

export const textLength = textSize;
