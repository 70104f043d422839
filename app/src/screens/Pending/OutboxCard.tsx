import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { Notice } from '../../components/basics/Notice';
import { Panel } from '../../components/basics/Panel';
import { Pill } from '../../components/basics/Pill';
import { AppText } from '../../components/basics/AppText';
import { MessageBody } from '../../components/messages/MessageBody';
import { RecipientLine } from '../../components/messages/RecipientLine';
import { outboxPhotos } from '../../components/photos/shown-photos';
import { formatAgo, formatClock } from '../../i18n/dates';
import type { OutboxItem } from '../../services/outbox/item';
import type { OutboxActions } from './useOutboxActions';

const STATUS_TONES = {
  queued: 'waiting',
  inLine: 'waiting',
  uploading: 'info',
  rejected: 'bad',
} as const;

interface OutboxCardProps {
  item: OutboxItem;
  now: number;
  sending: boolean;
  onWifi: boolean;
  /** It is for a setting other than the active one. */
  elsewhere: boolean;
  actions: OutboxActions;
}

export const OutboxCard = memo(function OutboxCard({
  item,
  now,
  sending,
  onWifi,
  elsewhere,
  actions,
}: OutboxCardProps) {
  const { t } = useTranslation();
  const { id, recipient, lastError, nextTryAt } = item;
  const refused = item.status === 'rejected';
  const waiting = onWifi ? 'inLine' : 'queued';
  const status = refused ? 'rejected' : sending ? 'uploading' : waiting;

  return (
    <Panel role="article">
      <ButtonRow>
        <Pill tone={STATUS_TONES[status]} label={t(`outbox.${status}`)} />
        <AppText face="detail">{formatAgo(item.createdAt, now)}</AppText>
      </ButtonRow>
      <RecipientLine setting={item} recipient={recipient}>
        {elsewhere && recipient && (
          <AppText face="detail">{item.settingName}</AppText>
        )}
      </RecipientLine>
      <MessageBody
        preview
        text={item.text}
        photos={outboxPhotos(item.photos)}
      />
      {lastError && (
        <Notice
          tone={refused ? 'bad' : 'waiting'}
          text={t(`errors.${lastError}`)}
        >
          {status === 'inLine' && nextTryAt !== null && (
            <AppText face="detail">
              {t('outbox.nextTry', { time: formatClock(nextTryAt) })}
            </AppText>
          )}
        </Notice>
      )}
      <ButtonRow>
        <ActionButton
          grow
          look="softDanger"
          label={t('common.delete')}
          onPress={() => actions.remove(id)}
        />
        {refused ? (
          <ActionButton
            grow
            look="soft"
            label={t('outbox.resend')}
            onPress={() => actions.resend(item)}
          />
        ) : (
          <ActionButton
            grow
            look="soft"
            label={t('common.retry')}
            busy={sending}
            onPress={() => actions.retry(id)}
          />
        )}
      </ButtonRow>
    </Panel>
  );
});
