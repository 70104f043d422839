import { isTurnedDown, type StaffMessage } from '@care/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { Notice } from '../../../components/basics/Notice';
import { Panel } from '../../../components/basics/Panel';
import { Pill } from '../../../components/basics/Pill';
import { MessageBody } from '../../../components/messages/MessageBody';
import { OutcomePill } from '../../../components/messages/OutcomePill';
import { PhotosWithheld } from '../../../components/messages/PhotosWithheld';
import { RecipientLine } from '../../../components/messages/RecipientLine';
import { useHasCorrection } from '../../../hooks/useCounts';
import { formatAgo } from '../../../i18n/dates';
import { describeOutcome } from '../../../i18n/outcomes';
import { AuthorActions } from './AuthorActions';
import { useMarkSeen } from './useMarkSeen';

interface SentCardProps {
  message: StaffMessage;
  settingName: string;
  /** The names of those who can approve it, or an empty string. */
  approvers: string;
  now: number;
  /** It is in view, and its author has not yet seen that it was turned down. */
  isBeingSeen: boolean;
}

export const SentCard = memo(function SentCard({
  message,
  settingName,
  approvers,
  now,
  isBeingSeen,
}: SentCardProps) {
  const { t } = useTranslation();
  const { id, settingId, recipient, status, editedAt, replacedBy } = message;
  useMarkSeen(message, isBeingSeen);
  const hasUnsentCorrection = useHasCorrection(id);
  const reason = message.rejectReason ?? message.removeReason;
  const sent = t('mine.sent', { ago: formatAgo(message.submittedAt, now) });

  return (
    <Panel role="article">
      <ButtonRow>
        <OutcomePill message={message} />
        {!!replacedBy && <Pill tone="info" label={t('mine.resent')} />}
        {!replacedBy && hasUnsentCorrection && (
          <Pill tone="waiting" label={t('mine.correctionUnsent')} />
        )}
        <AppText face="detail">
          {editedAt ? `${sent} · ${t('message.edited')}` : sent}
        </AppText>
      </ButtonRow>
      {isTurnedDown(message) && (
        <Notice
          tone="bad"
          text={reason ? t('mine.reason', { reason }) : t('mine.noReason')}
        >
          <AppText face="detail">{describeOutcome(message)}</AppText>
        </Notice>
      )}
      <RecipientLine
        setting={{ settingId, settingName }}
        recipient={recipient}
      />
      <MessageBody small message={message} />
      <PhotosWithheld message={message} />
      {status === 'pending_review' && (
        <AppText face="detail">
          {approvers
            ? t('mine.approvers', { names: approvers })
            : t('mine.noApprovers')}
        </AppText>
      )}
      <AuthorActions message={message} />
    </Panel>
  );
});
