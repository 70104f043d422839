import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureView } from '../../../services/device/capture';
import { releaseImage, toJpegOfSize } from '../../../services/device/jpeg';
import type { DrawScene, Scene } from '../../../services/photos/geometry';
import { SceneView } from './SceneView';

interface Capture {
  number: number;
  scene: Scene;
  onReady(view: View): void;
  onError(error: Error): void;
}

/** A phone draws a scene by laying it out off the screen and capturing the view. Mount `offscreenView`, and draw one scene at a time. */
export function useSceneDrawing(): {
  drawScene: DrawScene;
  offscreenView: ReactNode;
} {
  const [capture, setCapture] = useState<Capture | null>(null);
  const count = useRef(0);

  const drawScene = useCallback(async (scene: Scene) => {
    const shot = await new Promise<View>((onReady, onError) =>
      setCapture({ number: ++count.current, scene, onReady, onError }),
    )
      .then(captureView)
      .finally(() => setCapture(null));
    return toJpegOfSize(shot, scene.size).finally(() => releaseImage(shot));
  }, []);

  return {
    drawScene,
    offscreenView: capture && (
      <View key={capture.number} style={styles.offscreen} aria-hidden>
        <SceneView {...capture} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -5000 },
});
