import { editProblem, shownName } from '@care/contract';
import { useRoute, type RouteProp } from '@react-navigation/native';
import {
  lazy,
  Suspense,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { ScreenBackground } from '../../../components/layout/ScreenBackground';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { Scroller } from '../../../components/layout/Scroller';
import { PhotoConsentLine } from '../../../components/residents/PhotoConsentLine';
import { copyAndSay } from '../../../hooks/copy-and-say';
import type { CurrentRecipient } from '../../../hooks/useCurrentRecipient';
import { withText } from '../../../services/outbox/content';
import { useKeptState } from '../../../hooks/useKeptState';
import { useSignedIn } from '../../../stores/signed-in';
import { sizes } from '../../../theme';
import type { Question } from '../../../types/overlays';
import { Attachments } from '../Photos/Attachments';
import { IntakeNotice } from '../Photos/IntakeNotice';
import { NoPhotosNotice } from '../Photos/NoPhotosNotice';
import { PhotoTools } from '../Photos/PhotoTools';
import { useIntake } from '../Photos/useIntake';
import type { PhotoRemoval } from '../Photos/usePhotoRemoval';
import { OffscreenScene } from '../Scene/OffscreenScene';
import { MessageField } from './MessageField';
import type { RecipientBlockProps } from './RecipientBlock';
import { SendFooter, type SendAction } from './SendFooter';
import type { Composition, OpenEditor } from './types';
import { useLeaveGuard } from './useLeaveGuard';
import { useScrollToNotice } from './useScrollToNotice';

// The gesture and animation libraries are a third of the app, and only the photo editors need them.
const PhotoEditor = lazy(() => import('../Photos/PhotoEditor'));

const openEditors = new WeakMap<object, OpenEditor | null>();

interface ComposerFormProps extends PropsWithChildren {
  title: string;
  titleActions?: ReactNode;
  composition: Composition;
  removal: PhotoRemoval;
  to: CurrentRecipient;
  /** Who wrote the text, if not the user. */
  authorName?: string;
  /** Who gets it and who writes it. */
  recipientBlock: Omit<RecipientBlockProps, 'recipient' | 'paused'>;
  action: SendAction;
  /** A view in the form's place. It handles Back with `useOwnBack`. */
  replacement?: ReactNode;
  /** Going back asks first. */
  hasUnsavedChanges: boolean;
  /** What it then asks, in place of "Discard your changes?". */
  leaveQuestion?: Pick<Question, 'title' | 'body' | 'action' | 'harmless'>;
  /** Set once the work is finished; it leaves the screen. */
  leave: (() => void) | null;
  /** When the camera or gallery was opened, if the system ended the app meanwhile. */
  pickStartedAt?: number;
}

/** The one form for a new message, a correction and an edit. Children are notices above the text. */
export function ComposerForm(props: ComposerFormProps) {
  const { composition, removal, action, to, recipientBlock } = props;
  const { content, change } = composition;
  const { text, photos } = content;
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const isLocked = action.busy || !!props.leave;
  const withoutConsent = editProblem(1, to.recipient) && to.recipient;
  const [intake, intakeState] = useIntake(composition, {
    blockedBy: withoutConsent ? 'no_consent' : undefined,
    locked: isLocked || !!props.replacement,
    pickStartedAt: props.pickStartedAt,
  });
  const { preparing, problem } = intakeState;
  const { params } = useRoute<RouteProp<Record<string, object>>>();
  const [editor, setEditor] = useKeptState(openEditors, params, () => null);
  const [hasEditedPhotos, setEditedPhotos] = useState(false);
  const [space, setSpace] = useState(Infinity);
  const scroller = useScrollToNotice({
    top: problem ?? action.failure,
    end: !editor && (removal.latest ?? hasEditedPhotos),
  });

  const isWaitingToLeave = useLeaveGuard({
    leave: props.leave,
    isReplaced: !!(editor ?? props.replacement),
    intake: intakeState,
    question: props.hasUnsavedChanges
      ? {
          title: t('composer.leaveQuestion'),
          action: t('common.discard'),
          decline: t('composer.keepEditing'),
          ...props.leaveQuestion,
        }
      : null,
    onLeft: composition.close,
  });
  const preparingText = t(
    isWaitingToLeave ? 'composer.leavesWhenPrepared' : 'composer.preparingAll',
  );

  const form = (
    <ScreenFrame compact title={props.title} actions={props.titleActions}>
      <Scroller
        ref={scroller}
        style={styles.page}
        onLayout={event => setSpace(event.nativeEvent.layout.height)}
      >
        {problem && (
          <IntakeNotice problem={problem} onDismiss={intake.dismiss} />
        )}
        {props.children}
        <MessageField
          text={text}
          onChange={typed => change(before => withText(before, typed))}
          locked={isLocked}
          space={space}
        />
        {!!action.obstacle && text !== '' && (
          <ActionButton
            look="soft"
            label={t('composer.copyText')}
            onPress={() => copyAndSay(text, t('composer.copied'))}
          />
        )}
        {withoutConsent ? (
          <NoPhotosNotice
            name={shownName(withoutConsent)}
            onRemove={
              photos.length > 0 ? () => removal.remove(photos) : undefined
            }
          />
        ) : (
          <>
            <PhotoConsentLine
              settingId={recipientBlock.settingId}
              recipient={to.recipient}
            />
            <PhotoTools
              photos={photos}
              unfinishedCollage={content.unfinishedCollage}
              change={change}
              intake={intake}
              paused={isLocked || preparing > 0}
              onOpen={setEditor}
            />
          </>
        )}
        <Attachments
          photos={photos}
          sourceOf={composition.sourceOf}
          removal={removal}
          preparing={preparing}
          locked={isLocked}
          onOpen={setEditor}
        />
      </Scroller>
      <SendFooter
        content={content}
        to={to}
        authorName={props.authorName ?? user.displayName}
        recipientBlock={recipientBlock}
        action={{
          ...action,
          busy: isLocked,
          onPress() {
            intake.dismiss();
            return action.onPress();
          },
        }}
        preparingText={preparing > 0 ? preparingText : null}
        onContinueCollage={() => setEditor({ kind: 'collage' })}
      />
    </ScreenFrame>
  );

  return (
    <View style={styles.fill}>
      <OffscreenScene />
      {editor ? (
        <Suspense fallback={<ScreenBackground />}>
          <PhotoEditor
            editor={editor}
            composition={composition}
            intake={intake}
            removal={removal}
            onClose={() => {
              setEditor(null);
              setEditedPhotos(true);
            }}
          />
        </Suspense>
      ) : (
        (props.replacement ?? form)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Where room is short, the page and the recipient both shrink, but a line of the text stays in view.
  page: { flexGrow: 1, flexShrink: 1, flexBasis: 100, minHeight: sizes.target },
});
