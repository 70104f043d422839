import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { ButtonRow } from '../../../components/basics/ButtonRow';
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

/** All that the gestures on the photo can do. Every button is always there, so that the photo never moves under a finger. */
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
      <ButtonRow>
        <ActionButton
          grow
          look="soft"
          label={t('cover.add')}
          disabled={locked}
          onPress={() =>
            placed.add({ x: photo.width / 2, y: photo.height / 2 })
          }
        />
        <ActionButton
          grow
          look="soft"
          label={t('cover.next')}
          disabled={locked || covers.length < 2}
          onPress={() => placed.choose(0)}
        />
        <ActionButton
          grow
          guarded
          look="soft"
          label={t('cover.remove')}
          disabled={disabled}
          onPress={placed.remove}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: 8,
  },
});
