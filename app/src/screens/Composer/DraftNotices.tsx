import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/basics/Notice';
import {
  EarlierVersionNotices,
  LastErrorNotice,
} from '../../components/messages/OutboxNotices';
import { useRoster } from '../../queries/residents';
import type { FailureCode } from '../../services/failure';
import { isEditOfQueued, type OutboxItem } from '../../services/outbox/item';

/** The roster and the memberships decide these, and the footer says them for as long as they hold. */
const DECIDED_BY_ROSTER: (FailureCode | null)[] = [
  'not_member',
  'resident_deactivated',
  'photos_not_allowed',
  'family_unlinked',
];

/** Such a refusal is shown only until the roster has been read again. */
function RosterRefusal({ item }: { item: OutboxItem }) {
  const [openedAt] = useState(Date.now);
  const { updatedAt = 0 } = useRoster(item.settingId);
  return updatedAt < openedAt && <LastErrorNotice item={item} />;
}

/** What the author must know of where a draft came from. */
export function DraftNotices({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { lastError, copyOf } = item;
  return (
    <>
      {DECIDED_BY_ROSTER.includes(lastError) ? (
        <RosterRefusal item={item} />
      ) : (
        <LastErrorNotice item={item} />
      )}
      <EarlierVersionNotices item={item} />
      {isEditOfQueued(item) && (
        <Notice tone="quiet" text={t('composer.notSentWhileEditing')} />
      )}
      {!!copyOf?.about && (
        <Notice
          tone="quiet"
          text={t('composer.copiedFrom', { name: copyOf.about })}
        />
      )}
    </>
  );
}
