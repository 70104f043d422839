// How rows, profiles and cards word what they say about a resident.
import type { TFunction } from 'i18next';
import { formatAgo } from '../../i18n/dates';
import type { RosterResident } from '../../services/cache/roster';

export const RELATIVES_IN_FULL = 3;

/** Up to `most` names. Of more, the last place goes to "and 4 more". */
export function shortList(
  t: TFunction,
  names: string[],
  most = RELATIVES_IN_FULL,
): string {
  if (names.length <= most) return names.join(', ');
  const shown = names.slice(0, most - 1);
  return t('residents.andMore', {
    names: shown.join(', '),
    count: names.length - shown.length,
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
