import { useEffect, useRef, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { fillingBox, type Scene } from '../../../services/photos/geometry';
import { PHOTO_BACKDROP } from '../../../theme/colors';
import { Discs } from './Discs';

interface SceneViewProps {
  scene: Scene;
  /** Every image has been drawn. */
  onReady(view: View): void;
  onError(error: Error): void;
}

/** The view that a phone captures. */
export function SceneView({ scene, onReady, onError }: SceneViewProps) {
  const { size, cells, discs = [] } = scene;
  const view = useRef<View>(null);
  const [loaded, setLoaded] = useState<ReadonlySet<number>>(new Set());
  const isReady = loaded.size === cells.length;

  useEffect(() => {
    if (!isReady) return undefined;
    // An image is drawn in the frame after it has loaded.
    const frame = requestAnimationFrame(() => {
      if (view.current) onReady(view.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [isReady, onReady]);

  // A capture has the screen's density, so the view is that much smaller than the picture.
  const points = (pixels: number) => pixels / PixelRatio.get();

  return (
    <View
      ref={view}
      collapsable={false}
      style={[
        styles.backdrop,
        { width: points(size.width), height: points(size.height) },
      ]}
    >
      {cells.map(({ item, box }, index) => {
        const frame = {
          left: points(box.left),
          top: points(box.top),
          width: points(box.width),
          height: points(box.height),
        };
        return (
          <View key={index} style={[styles.cell, frame]}>
            <Image
              source={{ uri: item.uri }}
              onLoad={() =>
                setLoaded(before =>
                  before.has(index) ? before : new Set(before).add(index),
                )
              }
              onError={() => onError(new Error('A photo did not load'))}
              // Android would otherwise be captured while it fades in, or decode a smaller copy.
              fadeDuration={0}
              resizeMethod="none"
              resizeMode="stretch"
              style={[styles.image, fillingBox(item, frame)]}
            />
          </View>
        );
      })}
      <Discs discs={discs} scale={points(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: PHOTO_BACKDROP },
  cell: { position: 'absolute', overflow: 'hidden' },
  image: { position: 'absolute' },
});
