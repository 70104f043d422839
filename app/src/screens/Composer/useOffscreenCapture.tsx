import { useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureView } from '../../services/device/capture';
import type { LocalImage } from '../../services/device/ports';
import {
  coverBox,
  type Box,
  type Extent,
} from '../../services/photos/geometry';
import { PHOTO_BACKDROP } from '../../theme/colors';
import { OffscreenPhoto } from './OffscreenPhoto';

/** In pixels of the finished picture. */
export interface Scene {
  size: Extent;
  cells: { item: LocalImage; box: Box }[];
}

interface Take extends Scene {
  number: number;
  finish(result: Promise<string>): void;
}

/**
 * Lays images out off the screen, over white, and captures them as one picture.
 * Mount `offscreenView`; `capture` resolves to the picture's temporary address. One capture runs at a time.
 */
export function useOffscreenCapture() {
  const [take, setTake] = useState<Take | null>(null);
  const takes = useRef(0);

  const capture = useCallback(
    (scene: Scene) =>
      new Promise<string>(finish =>
        setTake({ ...scene, number: ++takes.current, finish }),
      ).finally(() => setTake(null)),
    [],
  );

  return {
    capture,
    offscreenView: take && <OffscreenView key={take.number} {...take} />,
  };
}

function OffscreenView({ size, cells, finish }: Take) {
  const view = useRef<View>(null);
  const [loaded, setLoaded] = useState<ReadonlySet<number>>(new Set());
  const isReady = loaded.size === cells.length;

  useEffect(() => {
    if (!isReady) return undefined;
    // An image is drawn in the frame after it has loaded.
    const frame = requestAnimationFrame(() => {
      if (view.current) finish(captureView(view.current));
    });
    return () => cancelAnimationFrame(frame);
  }, [isReady, finish]);

  // A capture has the screen's density, so the view is that much smaller than the picture.
  const points = (pixels: number) => pixels / PixelRatio.get();

  return (
    <View style={styles.offscreen} aria-hidden>
      <View
        ref={view}
        collapsable={false}
        style={[
          styles.offscreenView,
          { width: points(size.width), height: points(size.height) },
        ]}
      >
        {cells.map(({ item, box }, index) => {
          // Each cell reaches a point under its later neighbours, so that rounding leaves no seam.
          const frame = {
            width: points(box.width) + 1,
            height: points(box.height) + 1,
          };
          return (
            <View
              key={index}
              style={[
                styles.cell,
                frame,
                { left: points(box.left), top: points(box.top) },
              ]}
            >
              <OffscreenPhoto
                uri={item.uri}
                box={coverBox(item, frame)}
                onLoad={() => setLoaded(before => new Set(before).add(index))}
                onError={() =>
                  finish(Promise.reject(new Error('A photo did not load')))
                }
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -5000 },
  offscreenView: { backgroundColor: PHOTO_BACKDROP },
  cell: { position: 'absolute', overflow: 'hidden' },
});
