import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useActiveMembership, useSession } from '../../../stores/signed-in';
import { useSteadyList } from '../SteadyList/useSteadyList';
import { useMessageList } from '../../../queries/messages';
import { SteadyCardList } from '../SteadyList/SteadyCardList';
import { HandledCard } from './HandledCard';

export function HandledList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { settingId, settingName } = useActiveMembership();
  const [list, actions] = useSteadyList(
    useMessageList(settingId, 'handled', cursor =>
      api.messages.handled(settingId, cursor),
    ),
    'first',
  );
  const now = useNow();

  return (
    <SteadyCardList
      moderated
      list={list}
      header={header}
      empty={{
        icon: 'history',
        title: t('wall.empty'),
        hint: t('pending.handledHint'),
      }}
      renderItem={({ item }) => (
        <HandledCard
          message={item.latest}
          settingName={settingName}
          now={now}
          onChange={actions.update}
        />
      )}
    />
  );
}
