import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../../components/layout/CardList';
import { useReviewCount } from '../../../hooks/useCounts';
import { useNow } from '../../../hooks/useNow';
import { useMessageList } from '../../../queries/messages';
import { useActiveMembership, useSession } from '../../../stores/signed-in';
import { Shortcut } from '../SteadyList/Shortcut';
import { SteadyCardList } from '../SteadyList/SteadyCardList';
import { useSteadyList, type SteadyMessage } from '../SteadyList/useSteadyList';
import { useBadgeAgreement } from '../useBadgeAgreement';
import { useNextAtTop } from './useNextAtTop';
import { WaitingCard } from './WaitingCard';

/** After this long the administrator is reading, even if the server has not answered yet. */
const READING_BEGINS = 1000;

/** How many urgent messages wait behind an ordinary one. */
function countUrgentBehind(items: SteadyMessage[] = []): number {
  const marks = items
    .filter(({ latest }) => latest.status === 'pending_review')
    .map(({ latest }) => !!latest.urgent);
  const firstOrdinary = marks.indexOf(false);
  return firstOrdinary < 0
    ? 0
    : marks.slice(firstOrdinary).filter(Boolean).length;
}

export function WaitingList({ chips }: { chips: ReactNode }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { settingId, settingName } = useActiveMembership();
  const queue = useMessageList(settingId, {
    name: 'review',
    fetchPage: cursor => api.messages.awaitingReview(settingId, cursor),
    status: 'pending_review',
    poll: true,
  });
  useBadgeAgreement(settingId, {
    badge: useReviewCount(settingId),
    loaded: queue.items?.length,
    hasMore: queue.hasMore,
  });
  const steady = useSteadyList(settingId, queue);
  const { listProps, decidedIds, dismiss, showFromTop } = useNextAtTop(steady);
  const now = useNow();

  const hasCards = !!steady.items?.length;
  const keepStill = useEffectEvent(steady.keepStill);
  useEffect(() => {
    if (!hasCards || !queue.isCached) return undefined;
    const timer = setTimeout(() => keepStill(), READING_BEGINS);
    return () => clearTimeout(timer);
  }, [hasCards, queue.isCached]);

  const urgentBehind = countUrgentBehind(listProps.list.items);
  return (
    <SteadyCardList
      moderated
      chips={chips}
      {...listProps}
      shortcut={
        urgentBehind > 0 && (
          <Shortcut
            label={t('urgent.show', { count: urgentBehind })}
            onPress={showFromTop}
          />
        )
      }
      empty={{
        icon: 'clipboard-check-outline',
        title: t('pending.nothing'),
        hint: t('pending.reviewHint'),
      }}
      renderItem={({ item }) =>
        decidedIds.includes(item.id) ? (
          <View style={styles.hidden} />
        ) : (
          <WaitingCard
            {...item}
            settingName={settingName}
            now={now}
            onRead={steady.markRead}
            onDecided={dismiss}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  hidden: { marginBottom: -CARD_GAP },
});
