import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../components/basics/Chips';
import { HandledList } from './HandledList';
import { WaitingList } from './WaitingList';

const VIEWS = ['waiting', 'handled'] as const;

export function PendingReview() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('waiting');
  const List = view === 'waiting' ? WaitingList : HandledList;
  const options = VIEWS.map(value => ({ value, label: t(`review.${value}`) }));
  return (
    <List
      chips={
        <Chips
          options={options}
          chosen={view}
          onChoose={value => setView(value)}
        />
      }
    />
  );
}
