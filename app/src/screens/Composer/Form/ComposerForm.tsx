import { contentProblem, editProblem, LIMITS, shownName } from '@care/contract';
import {
  lazy,
  Suspense,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { ScreenBackground } from '../../../components/layout/ScreenBackground';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { Scroller } from '../../../components/layout/Scroller';
import { PhotoConsentLine } from '../../../components/residents/PhotoConsentLine';
import { useCopy } from '../../../hooks/useCopy';
import { withText } from '../../../services/outbox/content';
import { confirm } from '../../../stores/overlays';
import { sizes, tones } from '../../../theme';
import { ActionFooter } from './ActionFooter';
import { Attachments } from '../Photos/Attachments';
import { useCollage } from '../Collage/useCollage';
import { IntakeNotice } from '../Photos/IntakeNotice';
import { MessageField } from './MessageField';
import { NoPhotosNotice } from '../Photos/NoPhotosNotice';
import { RecipientBlock, type RecipientBlockProps } from './RecipientBlock';
import { ToolButton } from './ToolButton';
import type { Composition } from './types';
import type { CurrentRecipient } from '../../../hooks/useCurrentRecipient';
import { useLeaveGuard } from './useLeaveGuard';
import { usePhotoIntake, type PhotoTarget } from '../Photos/usePhotoIntake';
import type { PhotoRemoval } from '../Photos/usePhotoRemoval';
import { useSceneDrawing } from '../Scene/useSceneDrawing';
import { useScrollToNotice } from './useScrollToNotice';

// The gesture and animation libraries are a third of the app, and only the collage needs them.
const CollageEditor = lazy(() => import('../Collage'));

interface ComposerFormProps extends PropsWithChildren {
  title: string;
  titleActions?: ReactNode;
  composition: Composition;
  removal: PhotoRemoval;
  to: CurrentRecipient;
  /** Who gets it and who writes it. */
  recipientBlock: Omit<RecipientBlockProps, 'recipient' | 'paused'>;
  action: {
    label: string;
    busy: boolean;
    /** What stopped the last try. The children say it in words. */
    failure: unknown;
    disabled?: boolean;
    /** Why no change to the content would let it go. Its text can then be copied. */
    obstacle: string | null;
    onPress(): unknown;
  };
  /** A view that takes the form's place until it is closed. */
  cover?: { view: ReactNode; close(): void } | null;
  /** Going back would lose changes. */
  hasUnsavedChanges: boolean;
  /** Set once the work is finished; it leaves the screen. */
  leave: (() => void) | null;
  /** When the camera or gallery was opened, if the system ended the app meanwhile. */
  pickStartedAt?: number;
}

/** The one form for a new message, a correction and an edit. Children are notices above the text. */
export function ComposerForm(props: ComposerFormProps) {
  const { composition, removal, action, cover, to, pickStartedAt } = props;
  const { text, photos } = composition.content;
  const { t } = useTranslation();
  const { drawScene, offscreenView } = useSceneDrawing();
  const intake = usePhotoIntake(composition, drawScene);
  const collage = useCollage(composition, intake, removal, drawScene);
  const copyText = useCopy(text, t('composer.copied'));
  const [space, setSpace] = useState(Infinity);
  const scroller = useScrollToNotice({
    top: intake.problem ?? action.failure,
    end: removal.latest,
  });

  const isPreparing = intake.preparing > 0;
  const isLocked = action.busy || !!props.leave;
  const withoutConsent = editProblem(1, to.recipient) && to.recipient;
  const message: PhotoTarget = {
    room: LIMITS.photosPerMessage - photos.length,
    change: composition.change,
  };
  const cannotPick = isLocked || isPreparing || message.room <= 0;

  const recover = useEffectEvent((startedAt: number) =>
    intake.recover(startedAt, message),
  );
  useEffect(() => {
    if (pickStartedAt !== undefined) void recover(pickStartedAt);
  }, [pickStartedAt]);

  async function interceptBack(): Promise<boolean> {
    if (cover) cover.close();
    else if (collage.isOpen) await collage.goBack();
    else
      return intake.discardIf(
        confirm({
          title: props.hasUnsavedChanges
            ? t('composer.leaveQuestion')
            : t('composer.leavePreparing'),
          action: t('common.discard'),
          decline: t('composer.keepEditing'),
        }),
      );
    return false;
  }
  const intercepts =
    cover || collage.isOpen || props.hasUnsavedChanges || isPreparing;
  useLeaveGuard({
    leave: props.leave,
    intercept: intercepts ? interceptBack : null,
    onLeft() {
      void intake.discardIf(Promise.resolve(true));
      composition.close();
    },
  });

  function photoObstacle(): string | null {
    if (withoutConsent && photos.length > 0)
      return t('composer.removePhotosFirst');
    return message.room < 0
      ? t('composer.full', { max: LIMITS.photosPerMessage })
      : null;
  }
  const obstacle = action.obstacle ?? photoObstacle();

  const form = (
    <ScreenFrame compact title={props.title} actions={props.titleActions}>
      <Scroller
        ref={scroller}
        style={styles.page}
        onLayout={event => setSpace(event.nativeEvent.layout.height)}
      >
        <IntakeNotice intake={intake} />
        {props.children}
        <MessageField
          text={text}
          onChange={typed =>
            composition.change(content => withText(content, typed))
          }
          locked={isLocked}
          space={space}
        />
        {!!action.obstacle && text !== '' && (
          <ActionButton
            look="soft"
            label={t('composer.copyText')}
            onPress={copyText}
          />
        )}
        {!withoutConsent ? (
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
        ) : (
          <NoPhotosNotice
            name={shownName(withoutConsent)}
            onRemove={
              photos.length > 0 ? () => removal.remove(photos) : undefined
            }
          />
        )}
        {!withoutConsent && photos.length > 0 && (
          <PhotoConsentLine
            settingId={props.recipientBlock.settingId}
            recipient={to.recipient}
          />
        )}
        <Attachments
          composition={composition}
          collage={collage}
          removal={removal}
          preparing={intake.preparing}
          locked={isLocked}
        />
      </Scroller>
      <ActionFooter
        above={
          <RecipientBlock
            {...props.recipientBlock}
            recipient={to.recipient}
            paused={isLocked || isPreparing}
          />
        }
      >
        {obstacle ? (
          <AppText inBar role="alert" face="small" color={tones.bad.text}>
            {obstacle}
          </AppText>
        ) : (
          to.hasNamesake && (
            <AppText inBar face="small" color={tones.waiting.text}>
              {t('residents.namesake')}
            </AppText>
          )
        )}
        <ActionButton
          guarded
          actsOn={`${action.label} ${to.recipient?.familyId}`}
          label={action.label}
          busy={isLocked}
          disabled={
            action.disabled ||
            !!obstacle ||
            isPreparing ||
            contentProblem(text, photos.length) !== null
          }
          onPress={() => {
            intake.dismiss();
            return action.onPress();
          }}
        />
      </ActionFooter>
    </ScreenFrame>
  );

  return (
    <View style={styles.fill}>
      {offscreenView}
      {collage.isOpen ? (
        <Suspense fallback={<ScreenBackground />}>
          <CollageEditor collage={collage} intake={intake} removal={removal} />
        </Suspense>
      ) : (
        (cover?.view ?? form)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Above a keyboard, a line of the text stays in view before the recipient does.
  page: { flex: 1, minHeight: sizes.target },
});
