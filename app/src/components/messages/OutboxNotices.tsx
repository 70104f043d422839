import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n';
import { Failure } from '../../services/failure';
import { canOnlyGoAsNew } from '../../services/outbox/corrections';
import {
  anyVersionMayHaveArrived,
  isDraft,
  type OutboxItem,
} from '../../services/outbox/item';
import { AppText } from '../basics/AppText';
import { Notice } from '../basics/Notice';

interface ItemProps extends PropsWithChildren {
  item: OutboxItem;
}

/** Why the last try at sending an item failed. Children are further lines. */
export function LastErrorNotice({ item, children }: ItemProps) {
  const { t } = useTranslation();
  const { lastError, serverMessage, status } = item;
  if (!lastError) return null;
  const failure = new Failure(lastError, {
    serverMessage: serverMessage ?? undefined,
  });
  return (
    <Notice
      tone={status === 'queued' ? 'waiting' : 'bad'}
      text={describeFailure(failure)}
    >
      {canOnlyGoAsNew(item) && (
        <AppText face="detail">{t('outbox.goesAsNew')}</AppText>
      )}
      {children}
    </Notice>
  );
}

/** What the author must know of the message that a draft or a refused item corrects. */
export function EarlierVersionNotices({ item }: ItemProps) {
  const { t } = useTranslation();
  if (item.status === 'queued') return null;
  const mayReplaceEarlier =
    isDraft(item) &&
    anyVersionMayHaveArrived(item) &&
    item.lastError !== 'original_removed';
  return (
    <>
      {!!item.earlierReason && (
        <Notice
          tone="info"
          text={t('outbox.earlierReason', { reason: item.earlierReason })}
        />
      )}
      {mayReplaceEarlier && (
        <Notice tone="waiting" text={t('outbox.originalMayHaveArrived')} />
      )}
    </>
  );
}
