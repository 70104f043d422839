import { LIMITS } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionButton } from '../../../components/basics/ActionButton';
import { Notice } from '../../../components/basics/Notice';
import { Spinner } from '../../../components/basics/Spinner';
import { AppText } from '../../../components/basics/AppText';
import { RowGroup } from '../../../components/layout/RowGroup';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { Scroller } from '../../../components/layout/Scroller';
import { describeFailure } from '../../../i18n';
import { COLLAGE_LAYOUTS } from '../../../services/photos/collage-layouts';
import { colors } from '../../../theme';
import { ActionFooter } from '../ActionFooter';
import { IntakeNotices } from '../IntakeNotices';
import type { PhotoIntake } from '../usePhotoIntake';
import { DragBoard } from './DragBoard';
import { LayoutChoice } from './LayoutChoice';
import { PieceRow } from './PieceRow';
import type { CollageState } from './useCollage';

const RANGE = { min: LIMITS.photosPerCollageMin, max: LIMITS.photosPerMessage };

interface CollageEditorProps {
  collage: CollageState;
  intake: PhotoIntake;
}

export default function CollageEditor({ collage, intake }: CollageEditorProps) {
  const { t } = useTranslation();
  const { pieces, busy, error } = collage;
  const isPreparing = intake.preparing > 0;
  const hasEnough = pieces.length >= RANGE.min;

  return (
    <ScreenFrame
      compact
      title={t('composer.collage')}
      actions={isPreparing && <Spinner label={t('composer.preparing')} />}
    >
      {/* Above the scroller, which on Android would otherwise take an upward drag for itself. */}
      <GestureHandlerRootView style={styles.fill}>
        <Scroller>
          <IntakeNotices intake={intake} />
          {!!error && <Notice tone="bad" text={describeFailure(error)} />}
          {!collage.fits && (
            <Notice tone="bad" text={t('composer.full', RANGE)} />
          )}
          <View style={styles.board}>
            <DragBoard collage={collage} />
          </View>
          <AppText face="detail" centered>
            {hasEnough || isPreparing
              ? t('collage.hint')
              : t('collage.needMore', RANGE)}
          </AppText>
          <View
            role="radiogroup"
            aria-label={t('collage.layout')}
            style={styles.layouts}
          >
            {COLLAGE_LAYOUTS.map(layout => (
              <LayoutChoice
                key={layout}
                layout={layout}
                pieces={pieces}
                chosen={layout === collage.layout}
                onPress={() => collage.setLayout(layout)}
              />
            ))}
          </View>
          <ActionButton
            look="soft"
            icon="image-outline"
            label={t('collage.add')}
            disabled={busy || isPreparing || pieces.length >= RANGE.max}
            onPress={collage.addFromGallery}
          />
          <RowGroup title={t('collage.order')}>
            {pieces.map((piece, index) => (
              <PieceRow
                key={piece.key}
                piece={piece}
                index={index}
                collage={collage}
              />
            ))}
          </RowGroup>
        </Scroller>
      </GestureHandlerRootView>
      <ActionFooter>
        <ActionButton
          label={t('collage.use')}
          busy={busy}
          disabled={!hasEnough || isPreparing || !collage.fits}
          onPress={collage.finish}
        />
      </ActionFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Narrower than the screen, which leaves an edge to scroll by.
  board: {
    width: '88%',
    aspectRatio: 1,
    alignSelf: 'center',
    backgroundColor: colors.hairline,
  },
  layouts: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
