// A phone draws a scene by laying it out off the screen and capturing that view.
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { Emitter } from '../../utils/emitter';
import { SerialQueue } from '../../utils/serial-queue';
import type { Scene } from '../photos/geometry';

export interface SceneRequest {
  number: number;
  scene: Scene;
  /** Every image has been drawn. */
  onReady(view: View): void;
  onError(error: Error): void;
}

const queue = new SerialQueue();
const changed = new Emitter();
let request: SceneRequest | null = null;
let requestCount = 0;

/** The scene that waits for a view. It outlasts the composer, which a lock unmounts, and is drawn by the next one. */
export const sceneToShow = { listen: changed.listen, get: () => request };

function show(next: SceneRequest | null): void {
  request = next;
  changed.emit();
}

/** A picture of the scene, about its size in pixels, at a temporary address. */
export const captureScene = (scene: Scene): Promise<string> =>
  queue.run(() =>
    new Promise<View>((onReady, onError) =>
      show({ number: ++requestCount, scene, onReady, onError }),
    )
      .then(captureView)
      .finally(() => show(null)),
  );

async function captureView(view: View): Promise<string> {
  const location = await captureRef(view, {
    format: 'jpg',
    quality: 1,
    // iOS's other way of drawing fails for a large view that is off the screen.
    useRenderInContext: true,
  });
  // iOS answers with a bare path.
  return location.startsWith('/') ? `file://${location}` : location;
}
