import { writtenEarlier, type StaffMessage } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { formatDayOf, localDayOf } from '../../i18n/dates';
import { Pill } from '../basics/Pill';

/** "Written 3 January", on a message whose "today" is not the day on which families get it. */
export function LateNews({ message }: { message: StaffMessage }) {
  const { t } = useTranslation();
  const written = writtenEarlier(message, localDayOf);
  if (!written) return null;
  const day = formatDayOf(written, message.publishedAt ?? undefined);
  return <Pill tone="waiting" label={t('review.written', { day })} />;
}
