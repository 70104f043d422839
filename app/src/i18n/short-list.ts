import type { TFunction } from 'i18next';

export const NAMES_IN_FULL = 3;

/** Up to three names. Of more, the last place goes to "and 4 more". */
export function shortList(t: TFunction, names: string[]): string {
  if (names.length <= NAMES_IN_FULL) return names.join(', ');
  const shown = names.slice(0, NAMES_IN_FULL - 1);
  return t('residents.andMore', {
    names: shown.join(', '),
    count: names.length - shown.length,
  });
}
