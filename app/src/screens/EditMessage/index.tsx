import { can, contentChanges, type StaffMessage } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/basics/AppText';
import { Notice } from '../../components/basics/Notice';
import { MessageBody } from '../../components/messages/MessageBody';
import { useCurrentRecipient } from '../../hooks/useCurrentRecipient';
import { useOnline } from '../../stores/useOnline';
import { useMembershipOf, useSignedIn } from '../../stores/signed-in';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import { describeConflict } from '../../i18n/outcomes';
import type { StaffScreenProps } from '../../navigation/routes';
import { ComposerForm } from '../Composer/Form/ComposerForm';
import { useEdit } from './useEdit';
import { usePhotoRemoval } from '../Composer/Photos/usePhotoRemoval';

export function EditMessage({
  navigation,
  route,
}: StaffScreenProps<'EditMessage'>) {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const online = useOnline();
  const {
    composition,
    base,
    recipient,
    lastSave,
    unanswered,
    isChanged,
    save,
  } = useEdit(route.params);
  const { settingId, status } = base;
  const membership = useMembershipOf(settingId);
  const to = { ...useCurrentRecipient(settingId, recipient), recipient };
  const removal = usePhotoRemoval(composition);
  const { busy, error, submit } = useSubmission();

  const wentLive =
    status === 'published' && status !== route.params.message.status;

  function obstacle(): string | null {
    if (!membership) return t('errors.not_member');
    if (!can(membership.role, 'moderate')) return t('errors.forbidden');
    const isGone = status === 'rejected' || status === 'removed';
    return isGone ? t('composer.noLongerEditable') : null;
  }

  return (
    <ComposerForm
      title={t('composer.editTitle')}
      composition={composition}
      removal={removal}
      to={to}
      authorName={base.authorName}
      recipientBlock={{
        settingId,
        settingName: membership?.settingName ?? '…',
        byline: t('composer.writtenBy', { name: base.authorName }),
      }}
      action={{
        label: t(wentLive ? 'composer.changeLive' : 'composer.save'),
        busy,
        failure: error ?? lastSave,
        disabled: !online || !isChanged,
        disabledReason: online ? undefined : t('review.connect'),
        obstacle: obstacle(),
        onPress: () => submit(save),
      }}
      hasUnsavedChanges={isChanged}
      leaveQuestion={
        unanswered === 'maybeSaved'
          ? {
              title: t('edit.leaveQuestion'),
              body: t('edit.leaveBody'),
              action: t('edit.leave'),
            }
          : undefined
      }
      leave={lastSave?.outcome === 'done' ? navigation.goBack : null}
    >
      {unanswered && <Notice tone="bad" text={t(`edit.${unanswered}`)} />}
      {!!error && online && !unanswered && isChanged && (
        <Notice tone="bad" text={describeFailure(error)} />
      )}
      {lastSave && lastSave.outcome !== 'done' && (
        <Notice
          tone="bad"
          text={describeConflict(lastSave.outcome, base, user.id)}
        >
          {wentLive && (
            <AppText face="detail">{t('composer.notInLivePost')}</AppText>
          )}
          <NewerContent read={lastSave.from} current={base} />
        </Notice>
      )}
    </ComposerForm>
  );
}

interface NewerContentProps {
  read: StaffMessage;
  current: StaffMessage;
}

/** What a colleague's edit has made of the message, if there was one. */
function NewerContent({ read, current }: NewerContentProps) {
  const { t } = useTranslation();
  if (Object.keys(contentChanges(read, current)).length === 0) return null;
  return (
    <>
      <AppText face="detail">
        {t('composer.newerText', {
          name: current.editedByName ?? t('roles.admin'),
        })}
      </AppText>
      <MessageBody message={current} />
    </>
  );
}
