import { contentProblem, LIMITS } from '@care/contract';
import {
  lazy,
  Suspense,
  useRef,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { ScreenBackground } from '../../components/layout/ScreenBackground';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { releaseImage } from '../../services/device/jpeg';
import { hideToast } from '../../stores/overlays';
import { ActionFooter } from './ActionFooter';
import { Attachments } from './Attachments';
import { useCollage } from './Collage/useCollage';
import { IntakeNotices } from './IntakeNotices';
import { MessageField } from './MessageField';
import { ToolButton } from './ToolButton';
import type { Composition } from './types';
import { useLeaveGuard } from './useLeaveGuard';
import { usePhotoIntake, type PhotoTarget } from './usePhotoIntake';
import { useOffscreenCapture } from './useOffscreenCapture';

// The gesture and animation libraries are a third of the app, and only the collage needs them.
const CollageEditor = lazy(() => import('./Collage'));

interface ComposerFormProps extends PropsWithChildren {
  title: string;
  titleActions?: ReactNode;
  composition: Composition;
  /** Who gets it and who writes it. */
  recipient: ReactNode;
  action: {
    label: string;
    busy: boolean;
    blocked: boolean;
    onPress(): unknown;
  };
  /** Going back would lose changes. */
  hasUnsavedChanges: boolean;
  /** Set once the work is finished; it leaves the screen. */
  leave: (() => void) | null;
  /** The system ended the app while the camera or gallery was open. */
  recovering?: boolean;
}

/** The one form for a new message, a resent one and an edit. Children are notices above the text. */
export function ComposerForm(props: ComposerFormProps) {
  const { composition, action } = props;
  const { text, photos } = composition;
  const { t } = useTranslation();
  const { capture, offscreenView } = useOffscreenCapture();
  const intake = usePhotoIntake(capture, composition.notePicking);
  const collage = useCollage(composition, intake, capture);
  const [space, setSpace] = useState(Infinity);

  const isPreparing = intake.preparing > 0;
  const isLocked = action.busy || !!props.leave;
  const message: PhotoTarget = {
    room: LIMITS.photosPerMessage - photos.length,
    accept: image =>
      composition
        .addPhoto(image, false, [])
        .finally(() => releaseImage(image.uri)),
  };
  const cannotPick = isLocked || isPreparing || message.room === 0;

  const recover = useEffectEvent(() => intake.recover(message));
  useEffect(() => {
    if (props.recovering) void recover();
  }, [props.recovering]);

  // The last message's "Published" would cover this one's recipient, and seem to be about it.
  useEffect(hideToast, []);

  // Whatever stopped the action is said at the top.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (action.busy) scroller.current?.scrollTo({ y: 0 });
  }, [action.busy]);

  const unsavedQuestion = props.hasUnsavedChanges
    ? t('composer.leaveQuestion')
    : null;
  useLeaveGuard({
    leave: props.leave,
    question:
      unsavedQuestion ?? (isPreparing ? t('composer.leavePreparing') : null),
    closeInner: collage.isOpen ? collage.cancel : null,
  });

  return (
    <View style={styles.fill}>
      {offscreenView}
      {collage.isOpen ? (
        <Suspense fallback={<ScreenBackground />}>
          <CollageEditor collage={collage} intake={intake} />
        </Suspense>
      ) : (
        <ScreenFrame compact title={props.title} actions={props.titleActions}>
          <Scroller
            ref={scroller}
            style={styles.fill}
            onLayout={event => setSpace(event.nativeEvent.layout.height)}
          >
            {props.children}
            <MessageField
              text={text}
              onChange={composition.setText}
              locked={isLocked}
              space={space}
            />
            <ButtonRow>
              <ToolButton
                icon="camera-outline"
                label={t('composer.camera')}
                disabled={cannotPick}
                onPress={() => intake.pick('camera', message)}
              />
              <ToolButton
                icon="image-outline"
                label={t('composer.gallery')}
                disabled={cannotPick}
                onPress={() => intake.pick('gallery', message)}
              />
              <ToolButton
                icon="view-dashboard-outline"
                label={t('composer.collage')}
                disabled={isLocked || isPreparing || !collage.canOpen}
                onPress={collage.open}
              />
            </ButtonRow>
            <IntakeNotices intake={intake} />
            <Attachments
              photos={photos}
              preparing={intake.preparing}
              onRemove={composition.removePhoto}
            />
          </Scroller>
          <ActionFooter above={props.recipient}>
            <ActionButton
              label={action.label}
              busy={isLocked}
              disabled={
                action.blocked ||
                isPreparing ||
                contentProblem(text, photos.length) !== null
              }
              onPress={action.onPress}
            />
          </ActionFooter>
        </ScreenFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
