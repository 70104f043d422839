import { LIMITS } from '@care/contract';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { Notice } from '../../../components/basics/Notice';
import { Spinner } from '../../../components/basics/Spinner';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { Scroller } from '../../../components/layout/Scroller';
import { describeFailure } from '../../../i18n';
import { COLLAGE_LAYOUTS } from '../../../services/photos/collage-layouts';
import { ActionFooter } from '../Form/ActionFooter';
import { IntakeNotice } from '../Photos/IntakeNotice';
import { UndoRow } from '../Photos/UndoRow';
import { useScrollToNotice } from '../Form/useScrollToNotice';
import { DragBoard } from './DragBoard';
import { LayoutChoice } from './LayoutChoice';
import { LeftOutRows, OrderRows } from './PhotoRows';
import { useCollage, type CollageEditorProps } from './useCollage';

const RANGE = { min: LIMITS.photosPerCollageMin, max: LIMITS.photosPerMessage };

export function CollageEditor(props: CollageEditorProps) {
  const { intake, removal } = props;
  const { t } = useTranslation();
  const collage = useCollage(props);
  const { busy, error, isComplete } = collage;
  const { preparing, problem } = useSyncExternalStore(
    intake.changed.listen,
    intake.state,
  );
  const isPreparing = preparing > 0;
  const [showsOrder, setShowsOrder] = useState(false);
  const scroller = useScrollToNotice({ top: error ?? problem });

  return (
    <ScreenFrame
      compact
      title={t('composer.collage')}
      actions={isPreparing && <Spinner label={t('composer.preparing')} />}
    >
      {/* Above the scroller, which on Android would otherwise take an upward drag for itself. */}
      <GestureHandlerRootView style={styles.fill}>
        <Scroller ref={scroller}>
          {problem && (
            <IntakeNotice problem={problem} onDismiss={intake.dismiss} />
          )}
          {!!error && <Notice tone="bad" text={describeFailure(error)} />}
          <DragBoard collage={collage} />
          <AppText face="detail" centered>
            {isComplete || isPreparing
              ? t('collage.hint')
              : t('collage.needMore', RANGE)}
          </AppText>
          <View
            role="radiogroup"
            aria-label={t('collage.layout')}
            style={styles.layouts}
          >
            {COLLAGE_LAYOUTS.map(layout => (
              <LayoutChoice key={layout} layout={layout} collage={collage} />
            ))}
          </View>
          <ButtonRow>
            <ActionButton
              grow
              look="soft"
              label={t('collage.add')}
              disabled={busy || isPreparing || !collage.hasRoom}
              onPress={collage.addFromGallery}
            />
            <ActionButton
              grow
              look="soft"
              label={t('collage.takeApart')}
              disabled={busy || isPreparing}
              onPress={collage.takeApart}
            />
          </ButtonRow>
          <LeftOutRows collage={collage} />
          <ActionButton
            look="link"
            icon={showsOrder ? 'chevron-up' : 'chevron-down'}
            label={t('collage.showOrder')}
            aria-expanded={showsOrder}
            onPress={() => setShowsOrder(!showsOrder)}
          />
          {showsOrder && <OrderRows collage={collage} />}
        </Scroller>
      </GestureHandlerRootView>
      <ActionFooter>
        <UndoRow removal={removal} paused={busy} />
        <ActionButton
          label={t('collage.use')}
          busy={busy}
          disabled={!isComplete || isPreparing}
          onPress={collage.finish}
        />
      </ActionFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layouts: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
