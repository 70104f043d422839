import type { RosterEntry } from '@care/contract';
import { tolerate } from '../../utils/log';
import { LAST_MESSAGE_UNKNOWN } from '../residents/no-news';
import { ROSTER_LIST, type ListCache, type SavedList } from './lists';

/**
 * Completes a resident whom release 1.0.0 or 1.1.0 cached, for a phone that was upgraded offline.
 * Those releases had no consent, or `all` for anyone who was never asked, so only a restriction counts as recorded.
 */
function completed(cached: Partial<RosterEntry>): RosterEntry {
  const { photoConsent = 'all' } = cached;
  const isRestricted = photoConsent !== 'all';
  return {
    knownAs: null,
    unit: null,
    lastMessageAt: LAST_MESSAGE_UNKNOWN,
    awaitsReview: false,
    addedAt: null,
    ...cached,
    photoConsent: isRestricted ? photoConsent : 'family_only',
    photoConsentRecorded: isRestricted,
    photoConsentSince: null,
    codeLastUsedAt: null,
    codeNotUsedYet: false,
  } as RosterEntry;
}

export async function readRoster(
  lists: ListCache,
  settingId: string,
): Promise<SavedList<RosterEntry> | null> {
  const saved = await lists.read<RosterEntry>(settingId, ROSTER_LIST);
  const isCurrent = (item: object) => 'photoConsentRecorded' in item;
  return (
    saved && {
      ...saved,
      items: saved.items.map(item =>
        isCurrent(item) ? item : completed(item),
      ),
    }
  );
}

/** Gives each cached resident the code that `codeOf` returns, and adds no code to a roster that has none. */
export const changeCachedCodes = (
  lists: ListCache,
  settingId: string,
  codeOf: (resident: RosterEntry) => string | undefined,
): Promise<void> =>
  tolerate(
    'Changing cached family codes',
    lists.correct<RosterEntry>(settingId, ROSTER_LIST, items =>
      items.some(item => item.familyCode !== undefined)
        ? items.map(item => ({ ...item, familyCode: codeOf(item) }))
        : null,
    ),
  );
