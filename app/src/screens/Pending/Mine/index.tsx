import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { useActiveMembership, useSession } from '../../../stores/signed-in';
import { useSteadyList } from '../SteadyList/useSteadyList';
import { useMessageList } from '../../../queries/messages';
import { SteadyCardList } from '../SteadyList/SteadyCardList';
import { SentCard } from './SentCard';

export function MyMessages() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { settingId, settingName, approverNames } = useActiveMembership();

  /** Bad news that has not been seen comes first, however old its message is. */
  async function fetchPage(cursor?: string) {
    const [page, unseen] = await Promise.all([
      api.messages.mine(settingId, cursor),
      cursor === undefined ? api.messages.unseen(settingId) : { items: [] },
    ]);
    return { ...page, items: [...unseen.items, ...page.items] };
  }
  const [list, actions] = useSteadyList(
    useMessageList(settingId, 'mine', fetchPage, { poll: true }),
    'first',
  );
  const frameRef = useRef<View>(null);
  const now = useNow();

  return (
    <SteadyCardList
      list={list}
      frameRef={frameRef}
      empty={{
        icon: 'message-text-outline',
        title: t('wall.empty'),
        hint: t('pending.mineHint'),
      }}
      renderItem={({ item }) => (
        <SentCard
          message={item.latest}
          settingName={settingName}
          approvers={approverNames.join(', ')}
          now={now}
          frameRef={frameRef}
          onChange={actions.update}
        />
      )}
    />
  );
}
