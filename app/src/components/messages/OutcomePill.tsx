import type { StaffMessage } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../../i18n/outcomes';
import { Pill } from '../basics/Pill';

const TONES = {
  pending_review: 'waiting',
  published: 'good',
  rejected: 'bad',
  removed: 'bad',
  withdrawn: 'quiet',
} as const;

export function OutcomePill({ message }: { message: StaffMessage }) {
  const { t } = useTranslation();
  const outcome = outcomeOf(message);
  return <Pill tone={TONES[outcome]} label={t(`mine.${outcome}`)} />;
}
