import type { Resident, ResidentNews } from '@care/contract';
import { tolerate } from '../../utils/log';
import { ROSTER_LIST, type ListCache, type SavedList } from './lists';

/** A resident as the app holds them. The news is unknown in a roster that release 1.0.0 cached. */
export type RosterResident = Resident & Partial<ResidentNews>;

const ABSENT_IN_FIRST_RELEASE = {
  knownAs: null,
  unit: null,
  photoConsent: 'all',
} as const;

const hasCode = (resident: Resident) => resident.familyCode !== undefined;

export async function readRoster(
  lists: ListCache,
  settingId: string,
): Promise<SavedList<RosterResident> | null> {
  const saved = await lists.read<RosterResident>(settingId, ROSTER_LIST);
  if (!saved || saved.items.every(item => item.photoConsent)) return saved;
  const items = saved.items.map(item => ({
    ...ABSENT_IN_FIRST_RELEASE,
    ...item,
  }));
  return { ...saved, items };
}

/** Caches a roster. An older one outlives a failed write, but not with codes that are now withheld. */
export async function keepRoster(
  lists: ListCache,
  settingId: string,
  residents: Resident[],
): Promise<void> {
  if (await lists.write(settingId, ROSTER_LIST, residents)) return;
  if (!residents.every(hasCode)) await dropCodes(lists, settingId);
}

export const dropCodes = (lists: ListCache, settingId: string): Promise<void> =>
  tolerate(
    'Dropping family codes',
    lists.correct<Resident>(settingId, ROSTER_LIST, items =>
      items.some(hasCode)
        ? items.map(item => ({ ...item, familyCode: undefined }))
        : null,
    ),
  );

/** Puts a newer profile in the cached roster, so that a replaced code is not shown again offline. */
export const keepResident = (
  lists: ListCache,
  resident: Resident,
): Promise<void> =>
  tolerate(
    'Caching a resident',
    lists.correct<Resident>(resident.settingId, ROSTER_LIST, items =>
      items.map(item => (item.id === resident.id ? resident : item)),
    ),
  );
