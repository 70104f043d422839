import { can } from '@care/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { Notice } from '../../components/basics/Notice';
import { RoundButton } from '../../components/basics/RoundButton';
import { AppText } from '../../components/basics/AppText';
import { RecipientLine } from '../../components/messages/RecipientLine';
import { useCopy } from '../../hooks/useCopy';
import {
  useChosenMembership,
  useMembershipOf,
  useSignedIn,
} from '../../hooks/useSignedIn';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import type { StaffScreenProps } from '../../navigation/routes';
import { targetOf } from '../../services/outbox/item';
import { confirm, showToast } from '../../stores/overlays';
import { ComposerForm } from './ComposerForm';
import { useDraft } from './useDraft';

export function Composer(props: StaffScreenProps<'Composer'>) {
  // Other parameters mean another draft, never the same text under a new recipient.
  return (
    <DraftComposer key={JSON.stringify(props.route.params.target)} {...props} />
  );
}

function DraftComposer({ navigation, route }: StaffScreenProps<'Composer'>) {
  const { t } = useTranslation();
  const { user, session } = useSignedIn();
  const { draft, item, unsaved, composition } = useDraft(route.params);
  const membership = useMembershipOf(item.settingId);
  const isElsewhere = useChosenMembership()?.settingId !== item.settingId;
  const { busy, error, submit } = useSubmission();
  const copyText = useCopy(item.text, t('composer.copied'));

  const [exit, setExit] = useState<'popToTop' | 'goBack' | null>(null);
  const leave = useCallback(() => {
    if (exit && navigation.isFocused()) navigation[exit]();
  }, [exit, navigation]);

  const publish = () =>
    submit(async () => {
      const { outcome } = await session.outbox.publish(draft);
      // The server's answer has its own toast, whenever it comes.
      if (outcome === 'waiting') showToast(t('sent.waiting'), 'waiting');
      setExit('popToTop');
    });

  async function discard() {
    const question = {
      title: t('composer.discardQuestion'),
      body: t('composer.discardBody'),
      action: t('common.discard'),
      decline: t('composer.keepEditing'),
    };
    if (await confirm(question))
      await submit(() => draft.discard().then(() => setExit('goBack')));
  }

  const publishesAtOnce =
    membership && can(membership.role, 'publish_without_review');
  const hasContent = item.text !== '' || item.photos.length > 0;

  return (
    <ComposerForm
      title={t(item.recipient ? 'message.personal' : 'message.toAll')}
      titleActions={
        hasContent && (
          <RoundButton
            icon="trash-can-outline"
            label={t('composer.discardDraft')}
            disabled={busy}
            onPress={discard}
          />
        )
      }
      composition={composition}
      recipient={
        <RecipientLine setting={membership ?? item} recipient={item.recipient}>
          {isElsewhere && item.recipient && (
            <AppText face="detail">{item.settingName}</AppText>
          )}
          <AppText face="detail">
            {t('composer.postingAs', { name: user.displayName })}
          </AppText>
        </RecipientLine>
      }
      action={{
        label: t(publishesAtOnce ? 'composer.publish' : 'composer.submit'),
        busy,
        blocked: !membership,
        onPress: publish,
      }}
      hasUnsavedChanges={unsaved}
      leave={exit && leave}
      recovering={route.params.recovering}
    >
      {!membership && <Notice tone="bad" text={t('errors.not_member')} />}
      {!!error && <Notice tone="bad" text={describeFailure(error)} />}
      {unsaved && !error && <Notice tone="bad" text={t('composer.unsaved')} />}
      {!!item.resendOf && (
        <ButtonRow>
          {membership && (
            <ActionButton
              grow
              look="soft"
              label={t('composer.changeRecipient')}
              paused={busy}
              onPress={() =>
                navigation.navigate('RecipientPicker', {
                  resend: targetOf(item),
                })
              }
            />
          )}
          <ActionButton
            grow
            look="soft"
            label={t('composer.copyText')}
            onPress={copyText}
          />
        </ButtonRow>
      )}
    </ComposerForm>
  );
}
