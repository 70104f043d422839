// How rows, profiles and cards word what they say about a resident.
import type { Resident, RosterEntry } from '@care/contract';
import type { TFunction } from 'i18next';
import { formatAgo } from '../../i18n/dates';
import { LAST_MESSAGE_UNKNOWN } from '../../services/residents/no-news';

export const consentText = (
  t: TFunction,
  { photoConsent, photoConsentRecorded }: Resident,
): string =>
  t(`consent.${photoConsentRecorded ? photoConsent : 'notRecorded'}`);

/** Undefined without a family, and while it is not known. */
export function lastMessageText(
  t: TFunction,
  { familyId, lastMessageAt, addedAt, status }: RosterEntry,
  now: number,
): string | undefined {
  if (familyId === null || lastMessageAt === LAST_MESSAGE_UNKNOWN)
    return undefined;
  if (lastMessageAt)
    return t('news.last', { ago: formatAgo(lastMessageAt, now) });
  return addedAt && status === 'active'
    ? t('news.arrived', { ago: formatAgo(addedAt, now) })
    : t('news.never');
}
