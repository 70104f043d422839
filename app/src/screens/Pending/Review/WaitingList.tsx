import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useActiveMembership, useSession } from '../../../stores/signed-in';
import { useSteadyList } from '../SteadyList/useSteadyList';
import { useMessageList } from '../../../queries/messages';
import { SteadyCardList } from '../SteadyList/SteadyCardList';
import { useBadgeAgreement } from './useBadgeAgreement';
import { useNextAtTop } from './useNextAtTop';
import { WaitingCard } from './WaitingCard';

/** After this long the administrator is reading, even if the server has not answered yet. */
const READING_BEGINS = 1000;

export function WaitingList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { settingId, settingName } = useActiveMembership();
  const queue = useMessageList(
    settingId,
    'review',
    cursor => api.messages.awaitingReview(settingId, cursor),
    { poll: true },
  );
  useBadgeAgreement(settingId, queue);
  const [list, actions] = useSteadyList(queue, 'last');
  const { listProps, dismiss } = useNextAtTop(list, actions.drop);
  const now = useNow();

  const hasCards = !!list.items?.length;
  useEffect(() => {
    if (!hasCards) return undefined;
    const timer = setTimeout(actions.holdNow, READING_BEGINS);
    return () => clearTimeout(timer);
  }, [actions, hasCards]);

  return (
    <SteadyCardList
      moderated
      header={header}
      {...listProps}
      empty={{
        icon: 'clipboard-check-outline',
        title: t('pending.nothing'),
        hint: t('pending.reviewHint'),
      }}
      renderItem={({ item }) => (
        <WaitingCard
          held={item}
          settingName={settingName}
          now={now}
          actions={actions}
          onDecided={dismiss}
        />
      )}
    />
  );
}
