/** A browser draws on a canvas, and needs no view. */
export const OffscreenScene = () => null;
