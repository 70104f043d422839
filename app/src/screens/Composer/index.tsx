import { can, sendProblem } from '@care/contract';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/basics/Notice';
import { RoundButton } from '../../components/basics/RoundButton';
import { useCurrentRecipient } from '../../hooks/useCurrentRecipient';
import {
  useMembershipOf,
  useSession,
  useSignedIn,
} from '../../stores/signed-in';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import type { StaffScreenProps } from '../../navigation/routes';
import { useNoteCopy } from '../../queries/copies';
import { isEmpty } from '../../services/outbox/content';
import type { Draft } from '../../services/outbox/draft';
import { isCorrection, isEditOfQueued } from '../../services/outbox/item';
import { announceWaiting, deletionWarning } from '../../hooks/outbox-questions';
import { confirm } from '../../stores/overlays';
import { ChangeRecipient } from './ChangeRecipient';
import { ComposerForm } from './Form/ComposerForm';
import { DraftNotices } from './DraftNotices';
import { OtherDraftRow } from './OtherDraftRow';
import { useDraft } from './useDraft';
import { usePhotoRemoval } from './Photos/usePhotoRemoval';

type ComposerProps = StaffScreenProps<'Composer'>;

export function Composer(props: ComposerProps) {
  // Each draft gets a new form, so that nothing of one shows under another's recipient.
  return <DraftLookup key={props.route.params.draftId} {...props} />;
}

function DraftLookup(props: ComposerProps) {
  const { navigation, route } = props;
  const { outbox } = useSession();
  const [draft] = useState(() => outbox.drafts.get(route.params.draftId));
  // The browser's Forward button can lead to a draft that has been sent since.
  useEffect(() => {
    if (!draft) navigation.goBack();
  }, [draft, navigation]);
  return draft && <DraftComposer {...props} draft={draft} />;
}

function DraftComposer({
  navigation,
  route,
  draft,
}: ComposerProps & { draft: Draft }) {
  const { t } = useTranslation();
  const { user, session } = useSignedIn();
  const { outbox, preferences } = session;
  const [pickStartedAt] = useState(() =>
    route.params.recovering ? preferences.get().picking?.startedAt : undefined,
  );
  const { item, unsaved, wouldBeOvertaken, composition } = useDraft(draft);
  const { settingId, content } = item;
  const membership = useMembershipOf(settingId);
  const to = useCurrentRecipient(settingId, item.recipient);
  const removal = usePhotoRemoval(composition);
  const { busy, error, submit } = useSubmission();
  const noteCopy = useNoteCopy();

  const [isMoving, setIsMoving] = useState(false);
  const startMoving = useCallback(() => setIsMoving(true), []);

  const [exit, setExit] = useState<'published' | 'discarded' | null>(null);
  // After one copy, the picker beneath offers the next family.
  const [isInRound] = useState(() => {
    const beneath = navigation.getState().routes.at(-2);
    return beneath?.name === 'RecipientPicker' && !!beneath.params;
  });
  const leave = useCallback(() => {
    if (!navigation.isFocused()) return;
    if (exit === 'discarded' || isInRound) navigation.goBack();
    else navigation.popToTop();
  }, [exit, isInRound, navigation]);

  const publish = () =>
    submit(async () => {
      const result = await outbox.publish(draft);
      if (result.outcome !== 'refused') void noteCopy(draft.item);
      announceWaiting(outbox, item.id, result);
      setExit('published');
    });

  async function discard() {
    // Whoever edits a queued message must not take this for discarding their changes.
    const isWholeMessage = isEditOfQueued(item);
    const question = {
      title: t(
        isWholeMessage ? 'outbox.deleteQuestion' : 'composer.discardQuestion',
      ),
      body: deletionWarning(item) ?? t('composer.discardBody'),
      action: t(isWholeMessage ? 'common.delete' : 'common.discard'),
      decline: t('composer.keepEditing'),
    };
    if (await confirm(question))
      await submit(() => draft.discard().then(() => setExit('discarded')));
  }

  function obstacle(): string | null {
    if (!membership) return t('errors.not_member');
    if (to.isGone) return t('composer.familyGone');
    const problem = sendProblem(0, to.recipient);
    return problem && t(`errors.${problem}`);
  }

  const publishesAtOnce =
    membership && can(membership.role, 'publish_without_review');
  const leaveQuestion =
    !unsaved && wouldBeOvertaken
      ? {
          title: t('composer.overtakenQuestion'),
          body: t('composer.overtakenBody'),
          action: t('composer.keepAsDraft'),
          harmless: true,
        }
      : undefined;

  function openDraft(draftId: string) {
    composition.close();
    navigation.setParams({ draftId, recovering: false });
  }

  return (
    <ComposerForm
      title={t(item.recipient ? 'message.personal' : 'message.toAll')}
      titleActions={
        (!isEmpty(content) || isCorrection(item)) && (
          <RoundButton
            icon="trash-can-outline"
            label={t('composer.discardDraft')}
            disabled={busy}
            onPress={discard}
          />
        )
      }
      composition={composition}
      removal={removal}
      to={to}
      recipientBlock={{
        settingId,
        settingName: membership?.settingName ?? item.settingName,
        byline: t('composer.postingAs', { name: user.displayName }),
        onChange: membership && startMoving,
      }}
      action={{
        label: t(publishesAtOnce ? 'composer.publish' : 'composer.submit'),
        busy,
        failure: error,
        obstacle: obstacle(),
        onPress: publish,
      }}
      replacement={
        isMoving ? (
          <ChangeRecipient
            draft={draft}
            from={to.recipient}
            onLeavePhotos={() => removal.remove(draft.item.content.photos)}
            onDone={() => setIsMoving(false)}
          />
        ) : undefined
      }
      hasUnsavedChanges={unsaved || !!leaveQuestion}
      leaveQuestion={leaveQuestion}
      leave={exit && leave}
      pickStartedAt={pickStartedAt}
    >
      {!!error && <Notice tone="bad" text={describeFailure(error)} />}
      {unsaved && !error && <Notice tone="bad" text={t('composer.unsaved')} />}
      <DraftNotices item={item} />
      {!isInRound && (
        <OtherDraftRow
          draft={draft}
          intake={composition.intake}
          paused={busy || unsaved}
          onOpen={openDraft}
        />
      )}
    </ComposerForm>
  );
}
