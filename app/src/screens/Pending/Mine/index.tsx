import { isTurnedDown, type StaffMessage } from '@care/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { useMessageList } from '../../../queries/messages';
import { useActiveMembership, useSession } from '../../../stores/signed-in';
import { Shortcut } from '../SteadyList/Shortcut';
import { SteadyCardList } from '../SteadyList/SteadyCardList';
import { useSteadyList, type SteadyMessage } from '../SteadyList/useSteadyList';
import { useBadgeAgreement } from '../useBadgeAgreement';
import { SentCard } from './SentCard';
import { useIdsInView } from './useIdsInView';

/** Turned down, and its author has not read why. */
const isUnseen = (message: StaffMessage) =>
  isTurnedDown(message) && !message.rejectionSeen;

/** Unseen messages come first, however old they are: a letter sorts after the digits of any time. */
const timeOf = (message: StaffMessage) =>
  isUnseen(message) ? `unseen ${message.handledAt}` : message.submittedAt;

export function MyMessages() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { settingId, settingName, approverNames, unseenRejections } =
    useActiveMembership();

  async function fetchPage(cursor?: string) {
    const [page, unseen] = await Promise.all([
      api.messages.mine(settingId, cursor),
      cursor === undefined ? api.messages.unseen(settingId) : { items: [] },
    ]);
    return { ...page, items: [...unseen.items, ...page.items] };
  }
  const mine = useMessageList(settingId, {
    name: 'mine',
    fetchPage,
    poll: true,
  });
  const list = useSteadyList(settingId, mine, timeOf);
  const unseen = mine.items?.filter(isUnseen);
  useBadgeAgreement(settingId, {
    badge: unseenRejections,
    loaded: unseen?.length,
  });

  const { idsInView, ...viewability } = useIdsInView();
  const isOutOfView = ({ id }: StaffMessage) =>
    idsInView?.includes(id) === false;

  const ref = useRef<FlatList<SteadyMessage>>(null);
  function showUnseen() {
    list.reorder();
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }
  const now = useNow();

  return (
    <SteadyCardList
      ref={ref}
      list={list}
      {...viewability}
      shortcut={
        !!unseen?.length &&
        unseen.every(isOutOfView) && (
          <Shortcut
            label={t('mine.showUnseen', { count: unseen.length })}
            onPress={showUnseen}
          />
        )
      }
      empty={{
        icon: 'message-text-outline',
        title: t('wall.empty'),
        hint: t('pending.mineHint'),
      }}
      renderItem={({ item: { id, latest } }) => (
        <SentCard
          message={latest}
          settingName={settingName}
          approvers={approverNames.join(', ')}
          now={now}
          isBeingSeen={isUnseen(latest) && !!idsInView?.includes(id)}
        />
      )}
    />
  );
}
