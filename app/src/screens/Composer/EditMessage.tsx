import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/basics/Notice';
import { AppText } from '../../components/basics/AppText';
import { MessageBody } from '../../components/messages/MessageBody';
import { RecipientLine } from '../../components/messages/RecipientLine';
import { serverPhotos } from '../../components/photos/shown-photos';
import { describeConflict } from '../../hooks/useModeration';
import { useOnline } from '../../hooks/useOnline';
import { useActiveMembership } from '../../hooks/useSignedIn';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import type { StaffScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/overlays';
import { ComposerForm } from './ComposerForm';
import { useEdit } from './useEdit';

export function EditMessage({
  navigation,
  route,
}: StaffScreenProps<'EditMessage'>) {
  const { t } = useTranslation();
  const membership = useActiveMembership();
  const online = useOnline();
  const { composition, base, outcome, isChanged, save } = useEdit(
    route.params.message,
  );
  const { busy, error, submit } = useSubmission();

  return (
    <ComposerForm
      title={t('composer.editTitle')}
      composition={composition}
      recipient={
        <RecipientLine setting={membership} recipient={base.recipient}>
          <AppText face="detail">
            {t('composer.writtenBy', { name: base.authorName })}
          </AppText>
        </RecipientLine>
      }
      action={{
        label: t('composer.save'),
        busy,
        blocked: !online || !isChanged || outcome === 'already_handled',
        onPress: () =>
          submit(async () => {
            if ((await save()) === 'done') showToast(t('composer.saved'));
          }),
      }}
      hasUnsavedChanges={isChanged}
      leave={outcome === 'done' ? navigation.goBack : null}
    >
      {!online && (
        <Notice tone="waiting" icon="wifi-off" text={t('review.connect')} />
      )}
      {!!error && online && <Notice tone="bad" text={describeFailure(error)} />}
      {outcome === 'already_handled' && (
        <Notice tone="bad" text={t('errors.already_handled')} />
      )}
      {outcome === 'changed' && (
        <Notice
          tone="bad"
          text={describeConflict(outcome, base, membership.userId)}
        >
          <AppText face="detail">{t('composer.newerText')}</AppText>
          <MessageBody
            text={base.text}
            photos={serverPhotos(base.settingId, base.media)}
          />
        </Notice>
      )}
    </ComposerForm>
  );
}
