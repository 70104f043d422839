import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Picture } from '../../../components/photos/Picture';
import { coverAt, discsOf } from '../../../services/photos/covers';
import type { Extent, Point } from '../../../services/photos/geometry';
import { colors, sizes } from '../../../theme';
import type { PhotoSource } from '../../../types/photos';
import { Discs } from '../Scene/Discs';
import type { CoversState } from './useCovers';

/** A slow tap is still a tap. */
const LONGEST_TAP = 5000;
/** A finger that goes further than this many points is dragging. */
const DRAG_DISTANCE = 8;

interface CoverBoardProps {
  photo: Extent;
  source: PhotoSource;
  placed: CoversState;
  locked: boolean;
}

/** The photo with its covers. A tap adds one, a touch chooses one, a drag moves it, and a pinch resizes it. */
export function CoverBoard({ photo, source, placed, locked }: CoverBoardProps) {
  const { t } = useTranslation();
  const { covers } = placed;
  const chosen = covers.at(-1);
  const [room, setRoom] = useState<Extent>({ width: 0, height: 0 });
  const scale = Math.min(room.width / photo.width, room.height / photo.height);
  const onPhoto = ({ x, y }: Point) => ({ x: x / scale, y: y / scale });

  const reach = sizes.target / 2 / scale;

  const tap = Gesture.Tap()
    .withTestId('cover-tap')
    .runOnJS(true)
    .enabled(!locked)
    .maxDuration(LONGEST_TAP)
    .maxDistance(DRAG_DISTANCE)
    .onEnd((event, completed) => {
      const at = onPhoto(event);
      if (completed && coverAt(covers, at, reach) < 0) placed.add(at);
    });

  const drag = Gesture.Pan()
    .withTestId('cover-drag')
    .runOnJS(true)
    .enabled(!locked)
    .maxPointers(1)
    .minDistance(DRAG_DISTANCE)
    .onBegin(event => placed.grip(onPhoto(event), reach))
    .onUpdate(event => placed.dragTo(onPhoto(event)));

  const pinch = Gesture.Pinch()
    .withTestId('cover-pinch')
    .runOnJS(true)
    .enabled(!locked)
    .onChange(({ scaleChange }) => placed.resize(scaleChange));

  return (
    <View
      testID="cover-board"
      style={styles.room}
      onLayout={e => setRoom(e.nativeEvent.layout)}
    >
      <GestureDetector gesture={Gesture.Race(pinch, drag, tap)}>
        <View
          testID="cover-photo"
          collapsable={false}
          style={[
            styles.board,
            { width: photo.width * scale, height: photo.height * scale },
          ]}
        >
          <Picture
            source={source}
            size="full"
            label={t('cover.photo', { count: covers.length })}
            style={styles.picture}
          />
          <Discs discs={covers.flatMap(discsOf)} scale={scale} />
          {chosen && (
            <View
              style={[
                styles.ring,
                {
                  left: (chosen.x - chosen.radius) * scale,
                  top: (chosen.y - chosen.radius) * scale,
                  width: 2 * chosen.radius * scale,
                  height: 2 * chosen.radius * scale,
                  borderRadius: chosen.radius * scale,
                },
              ]}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    marginHorizontal: sizes.edge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  board: { position: 'absolute', overflow: 'hidden' },
  // A browser would start dragging the image itself.
  picture: { flex: 1, pointerEvents: 'none' },
  // It lies inside the cover, so that it hides nothing which the family will see.
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.brand,
    pointerEvents: 'none',
  },
});
