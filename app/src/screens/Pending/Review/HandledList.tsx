import type { StaffMessage } from '@care/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { SearchBox } from '../../../components/residents/SearchBox';
import { useNow } from '../../../hooks/useNow';
import { useMessageList } from '../../../queries/messages';
import { useActiveMembership, useSession } from '../../../stores/signed-in';
import { SteadyCardList } from '../SteadyList/SteadyCardList';
import { useSteadyList } from '../SteadyList/useSteadyList';
import { HandledCard } from './HandledCard';

/** The server is asked once typing has paused for this long. */
const TYPING_PAUSE = 300;

const handledAt = (message: StaffMessage) =>
  message.handledAt ?? message.submittedAt;

export function HandledList({ chips }: { chips: ReactNode }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { settingId, settingName } = useActiveMembership();
  const [typed, setTyped] = useState('');
  const [words, setWords] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setWords(typed.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const handled = useMessageList(settingId, {
    name: `handled-${words}`,
    fetchPage: cursor =>
      api.messages.handled(settingId, cursor, words || undefined),
    cache: !words,
  });
  const list = useSteadyList(settingId, handled, handledAt);
  const now = useNow();

  return (
    <SteadyCardList
      moderated
      list={list}
      chips={chips}
      header={
        <ButtonRow>
          <SearchBox
            label={t('review.search')}
            value={typed}
            onChange={setTyped}
          />
        </ButtonRow>
      }
      empty={{
        icon: words ? 'magnify' : 'history',
        title: t(words ? 'review.notFound' : 'wall.empty'),
        hint: t(words ? 'review.searchHint' : 'pending.handledHint'),
      }}
      renderItem={({ item }) => (
        <HandledCard
          message={item.latest}
          settingName={settingName}
          now={now}
        />
      )}
    />
  );
}
