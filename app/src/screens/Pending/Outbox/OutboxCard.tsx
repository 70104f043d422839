import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { ActionButton } from '../../../components/basics/ActionButton';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { Notice } from '../../../components/basics/Notice';
import { Panel } from '../../../components/basics/Panel';
import { Pill } from '../../../components/basics/Pill';
import { AppText } from '../../../components/basics/AppText';
import { MessageText } from '../../../components/messages/MessageBody';
import {
  EarlierVersionNotices,
  LastErrorNotice,
} from '../../../components/messages/OutboxNotices';
import { RecipientLine } from '../../../components/messages/RecipientLine';
import { UploadProgressBar } from '../../../components/messages/UploadProgressBar';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { outboxPhotos } from '../../../components/photos/shown-photos';
import { formatAgo, formatClock } from '../../../i18n/dates';
import {
  isCorrection,
  isDraft,
  type OutboxItem,
} from '../../../services/outbox/item';
import { useOutboxStore } from '../../../stores/outbox';
import { useReachability } from '../../../stores/useOnline';
import type { OutboxActions } from './useOutboxActions';

const STATUS_TONES = {
  draft: 'quiet',
  unfinished: 'waiting',
  waitingForWifi: 'waiting',
  waitingToSend: 'waiting',
  sending: 'info',
  refused: 'bad',
} as const;

function statusOf(
  item: OutboxItem,
  isSending: boolean,
  isOnWifi: boolean,
): keyof typeof STATUS_TONES {
  if (isDraft(item)) return isCorrection(item) ? 'unfinished' : 'draft';
  if (item.status === 'rejected') return 'refused';
  if (isSending) return 'sending';
  return isOnWifi ? 'waitingToSend' : 'waitingForWifi';
}

interface OutboxCardProps {
  item: OutboxItem;
  now: number;
  /** It is for a setting other than the active one. */
  elsewhere: boolean;
  actions: OutboxActions;
}

export const OutboxCard = memo(function OutboxCard({
  item,
  now,
  elsewhere,
  actions,
}: OutboxCardProps) {
  const { t } = useTranslation();
  const { id, recipient, content, nextTryAt } = item;
  const { connection, outage } = useReachability();
  const { underWay, hasFailed, isHeldBack } = useOutboxStore(
    useShallow(view => ({
      underWay: view.tries.get(id),
      hasFailed: view.backoffIds.has(id),
      isHeldBack: view.heldBackIds.has(id),
    })),
  );
  const isOnWifi = connection === 'wifi';
  const status = statusOf(item, !!underWay, isOnWifi);
  const waitsForServer = status === 'waitingToSend' && outage !== null;
  const isRefused = status === 'refused';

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
      <MessageText preview={isDraft(item)} content={content} />
      <PhotoGrid small photos={outboxPhotos(content.photos)} />
      {underWay && <UploadProgressBar underWay={underWay} />}
      {waitsForServer && (
        <Notice tone="waiting" text={t(`errors.${outage}`)}>
          <AppText face="detail">{t('outbox.goesByItself')}</AppText>
        </Notice>
      )}
      {(item.status !== 'queued' || (hasFailed && !waitsForServer)) && (
        <LastErrorNotice item={item}>
          {status === 'waitingToSend' && nextTryAt !== null && (
            <AppText face="detail">
              {t('outbox.nextTry', { time: formatClock(nextTryAt) })}
            </AppText>
          )}
        </LastErrorNotice>
      )}
      <EarlierVersionNotices item={item} />
      {isHeldBack && isOnWifi && !outage && (
        <Notice tone="waiting" text={t('outbox.heldBack')}>
          <ButtonRow>
            <ActionButton
              guarded
              look="link"
              label={t('outbox.sendFirst')}
              onPress={() => actions.sendFirst(id)}
            />
          </ButtonRow>
        </Notice>
      )}
      <ButtonRow>
        <ActionButton
          grow
          guarded
          look="softDanger"
          label={t('common.delete')}
          onPress={() => actions.remove(id)}
        />
        <ActionButton
          grow
          look="soft"
          label={t(isRefused ? 'outbox.resend' : 'common.edit')}
          onPress={() => actions.edit(id)}
        />
        {item.status === 'queued' && (
          <ActionButton
            grow
            look="soft"
            label={t('common.retry')}
            busy={underWay && !underWay.isStalled}
            onPress={() => actions.retry(id)}
          />
        )}
      </ButtonRow>
    </Panel>
  );
});
