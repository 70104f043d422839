/** In rem, which follows the browser's text size, up to `cap` times. React Native's types know only numbers. */
export function textSize(points: number, cap?: number): number {
  const size = `${points / 16}rem`;
  return (cap ? `min(${size}, ${points * cap}px)` : size) as unknown as number;
}

export const textLength = (points: number): number => textSize(points);
