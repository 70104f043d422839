import { drawOnCanvas } from '../../../services/device/jpeg.web';

/** A browser draws on a canvas, and needs no view. */
export const useSceneDrawing = () => ({
  drawScene: drawOnCanvas,
  offscreenView: null,
});
