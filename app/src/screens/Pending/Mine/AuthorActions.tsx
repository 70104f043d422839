import type { StaffMessage } from '@care/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/basics/ActionButton';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { useModeration } from '../../../hooks/useModeration';
import { useOpenComposer } from '../../../hooks/useOpenComposer';

interface AuthorActionsProps {
  message: StaffMessage;
  onChange(message: StaffMessage): void;
}

/** What an author can still do with a message that the server has. */
export function AuthorActions({ message, onChange }: AuthorActionsProps) {
  const { t } = useTranslation();
  const composer = useOpenComposer();
  const { decide, running } = useModeration(result => onChange(result.message));
  const [isOpening, setOpening] = useState(false);

  const { status, kind, replacedBy } = message;
  const isWaiting = status === 'pending_review';
  const canResend = status !== 'published' && !replacedBy;
  const canCopy = kind === 'personal' && (isWaiting || status === 'published');
  if (!canResend && !canCopy) return null;

  async function resend() {
    setOpening(true);
    await composer.editAndResend(message, onChange);
    setOpening(false);
  }

  const shared = { grow: true, paused: isOpening || running !== null };
  return (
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
      {canCopy && (
        <ActionButton
          {...shared}
          look="soft"
          label={t('mine.sendToAnother')}
          onPress={() => composer.sendToAnotherFamily(message)}
        />
      )}
    </ButtonRow>
  );
}
