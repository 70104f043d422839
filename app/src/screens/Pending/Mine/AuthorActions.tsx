import type { StaffMessage } from '@care/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { Notice } from '../../../components/basics/Notice';
import { useModeration } from '../../../hooks/useModeration';
import { useOpenComposer } from '../../../hooks/useOpenComposer';
import { describeEmail, useMarkUrgent } from './useMarkUrgent';

/** What an author can still do with a message that the server has. */
export function AuthorActions({ message }: { message: StaffMessage }) {
  const { t } = useTranslation();
  const composer = useOpenComposer();
  const { decide, running } = useModeration();
  const marking = useMarkUrgent(message);
  const [isOpening, setOpening] = useState(false);

  const { status, kind, replacedBy } = message;
  const isWaiting = status === 'pending_review';
  const canResend = status !== 'published' && !replacedBy;
  const canCopy = kind === 'personal' && (isWaiting || status === 'published');
  if (!canResend && !canCopy) return null;

  async function resend() {
    setOpening(true);
    await composer.editAndResend(message);
    setOpening(false);
  }

  const paused = isOpening || running !== null || marking.isPending;
  const shared = { grow: true, paused };
  return (
    <>
      {isWaiting && message.urgent && (
        <Notice tone="waiting" icon="phone-outline" text={t('urgent.marked')}>
          {marking.data && (
            <AppText face="detail">{describeEmail(marking.data)}</AppText>
          )}
          <AppText face="detail">{t('urgent.telephone')}</AppText>
        </Notice>
      )}
      <ButtonRow>
        {isWaiting && (
          <ActionButton
            {...shared}
            guarded
            look="softDanger"
            label={t('mine.withdraw')}
            busy={running !== null}
            onPress={() => decide(message, 'withdraw')}
          />
        )}
        {canResend && (
          <ActionButton
            {...shared}
            guarded
            look="soft"
            label={t('outbox.resend')}
            busy={isOpening}
            onPress={resend}
          />
        )}
        {isWaiting && !message.urgent && (
          <ActionButton
            {...shared}
            guarded
            look="soft"
            label={t('urgent.mark')}
            busy={marking.isPending}
            onPress={marking.mutate}
          />
        )}
        {canCopy && (
          <ActionButton
            {...shared}
            look="soft"
            label={t('mine.sendToAnother')}
            onPress={() => composer.sendToAnotherFamily(message)}
          />
        )}
      </ButtonRow>
    </>
  );
}
