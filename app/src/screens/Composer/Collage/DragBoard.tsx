import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Picture } from '../../../components/photos/Picture';
import { arrange } from '../../../services/photos/collage-layouts';
import type { Box } from '../../../services/photos/geometry';
import { PHOTO_BACKDROP } from '../../../theme/colors';
import type { PhotoSource } from '../../../types/photos';
import type { CollageState } from './useCollage';

interface DragBoardProps {
  collage: CollageState;
}

/** The collage as it will be. A photo dropped on another swaps places with it. */
export function DragBoard({ collage }: DragBoardProps) {
  const [edge, setEdge] = useState(0);
  const { size, cells } = arrange(collage.photos, collage.layout, edge);

  function dropAt(from: number, x: number, y: number) {
    const to = cells.findIndex(
      ({ box }) =>
        x >= box.left &&
        x < box.left + box.width &&
        y >= box.top &&
        y < box.top + box.height,
    );
    if (to >= 0) collage.swap(from, to);
  }

  return (
    <View
      testID="collage-board"
      style={styles.board}
      onLayout={event => setEdge(event.nativeEvent.layout.width)}
    >
      <View style={[styles.backdrop, size]}>
        {cells.map(({ item, box }, index) => (
          <DragCell
            key={item.file}
            source={collage.sourceOf(item)}
            index={index}
            box={box}
            onDrop={dropAt}
          />
        ))}
      </View>
    </View>
  );
}

interface DragCellProps {
  source: PhotoSource;
  index: number;
  box: Box;
  onDrop(index: number, x: number, y: number): void;
}

function DragCell({ source, index, box, onDrop }: DragCellProps) {
  const { t } = useTranslation();
  const grip = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  const offset = useSharedValue<{ x: number; y: number } | null>(null);

  // The gesture's own translation starts only once it has been recognised, so it lags the finger.
  const drag = Gesture.Pan()
    .withTestId(`collage-cell-${index}`)
    .minDistance(4)
    .onBegin(({ x, y, absoluteX, absoluteY }) =>
      grip.set({ x, y, absoluteX, absoluteY }),
    )
    .onUpdate(({ absoluteX, absoluteY }) =>
      offset.set({
        x: absoluteX - grip.get().absoluteX,
        y: absoluteY - grip.get().absoluteY,
      }),
    )
    .onEnd(({ absoluteX, absoluteY }, completed) => {
      const from = grip.get();
      const x = box.left + from.x + absoluteX - from.absoluteX;
      const y = box.top + from.y + absoluteY - from.absoluteY;
      if (completed) scheduleOnRN(onDrop, index, x, y);
    })
    .onFinalize(() => offset.set(null));

  const lifted = useAnimatedStyle(() => {
    const moved = offset.get();
    return {
      zIndex: moved ? 1 : 0,
      opacity: moved ? 0.85 : 1,
      transform: [{ translateX: moved?.x ?? 0 }, { translateY: moved?.y ?? 0 }],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.cell, box, lifted]}>
        <Picture
          source={source}
          size="medium"
          label={t('message.photo', { number: index + 1 })}
          style={styles.picture}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Always square, so that the controls below stay in place. It leaves a margin in which a finger can scroll.
  board: {
    width: '88%',
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  backdrop: { backgroundColor: PHOTO_BACKDROP },
  cell: { position: 'absolute' },
  // A browser would start dragging the image itself.
  picture: { flex: 1, pointerEvents: 'none' },
});
