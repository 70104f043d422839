import type { Resident } from '@care/contract';
import { ROSTER_LIST, type ListCache } from './lists';

/** Caches a roster. An older one outlives a failed write, unless it may hold codes that are now withheld. */
export async function keepRoster(
  lists: ListCache,
  settingId: string,
  residents: Resident[],
): Promise<void> {
  if (await lists.write(settingId, ROSTER_LIST, residents)) return;
  if (residents.some(resident => resident.familyCode === undefined))
    await lists.forget(settingId, ROSTER_LIST);
}
