// How rows, profiles and cards word what they say about a resident.
import type { TFunction } from 'i18next';
import { formatAgo } from '../../i18n/dates';
import type { RosterResident } from '../../services/cache/roster';

/** A larger family is shortened to one name fewer and a count. */
export const RELATIVES_IN_FULL = 3;

export function shortFamily(t: TFunction, memberNames: string[]): string {
  if (memberNames.length <= RELATIVES_IN_FULL) return memberNames.join(', ');
  const shown = memberNames.slice(0, RELATIVES_IN_FULL - 1);
  return t('residents.andMore', {
    names: shown.join(', '),
    count: memberNames.length - shown.length,
  });
}

/** Undefined without a family, and while it is not known. */
export function lastMessageText(
  t: TFunction,
  { familyId, lastMessageAt }: RosterResident,
  now: number,
): string | undefined {
  if (familyId === null || lastMessageAt === undefined) return undefined;
  return lastMessageAt === null
    ? t('news.never')
    : t('news.last', { ago: formatAgo(lastMessageAt, now) });
}
