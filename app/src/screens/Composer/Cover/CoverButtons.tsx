import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { RoundButton } from '../../../components/basics/RoundButton';
import type { Extent } from '../../../services/photos/geometry';
import type { CoversState } from './useCovers';

/** One press moves a cover by this share of its radius. */
const STEP = 0.4;
const GROWTH = 1.2;

const DIRECTIONS = [
  ['left', -1, 0],
  ['up', 0, -1],
  ['down', 0, 1],
  ['right', 1, 0],
] as const;

interface CoverButtonsProps {
  photo: Extent;
  placed: CoversState;
  locked: boolean;
}

/** All that the gestures on the photo can do. */
export function CoverButtons({ photo, placed, locked }: CoverButtonsProps) {
  const { t } = useTranslation();
  const { covers } = placed;
  const step = (covers.at(-1)?.radius ?? 0) * STEP;
  const disabled = locked || covers.length === 0;
  return (
    <>
      <View style={styles.row}>
        {DIRECTIONS.map(([direction, x, y]) => (
          <RoundButton
            key={direction}
            icon={`arrow-${direction}`}
            label={t(`cover.${direction}`)}
            disabled={disabled}
            onPress={() => placed.move({ x: x * step, y: y * step })}
          />
        ))}
        <RoundButton
          icon="minus"
          label={t('cover.smaller')}
          disabled={disabled}
          onPress={() => placed.resize(1 / GROWTH)}
        />
        <RoundButton
          icon="plus"
          label={t('cover.larger')}
          disabled={disabled}
          onPress={() => placed.resize(GROWTH)}
        />
      </View>
      <View style={styles.row}>
        <ActionButton
          look="link"
          label={t('cover.add')}
          paused={locked}
          onPress={() =>
            placed.add({ x: photo.width / 2, y: photo.height / 2 })
          }
        />
        {covers.length > 1 && (
          <ActionButton
            look="link"
            label={t('cover.next')}
            paused={locked}
            onPress={() => placed.choose(0)}
          />
        )}
        {covers.length > 0 && (
          <ActionButton
            guarded
            actsOn={String(covers.length)}
            look="link"
            label={t('cover.remove')}
            paused={locked}
            onPress={placed.remove}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
