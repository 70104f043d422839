/** Resolves once what has been rendered so far is on the screen. */
export const afterNextPaint = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
