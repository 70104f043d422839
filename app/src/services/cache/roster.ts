import type { Resident } from '@care/contract';
import { ROSTER_LIST, type ListCache } from './lists';

const hasCode = (resident: Resident) => resident.familyCode !== undefined;

/** Caches a roster. An older one outlives a failed write, unless it holds codes that are now withheld. */
export async function keepRoster(
  lists: ListCache,
  settingId: string,
  residents: Resident[],
): Promise<void> {
  if (await lists.write(settingId, ROSTER_LIST, residents)) return;
  if (residents.every(hasCode)) return;
  const older = await lists.read<Resident>(settingId, ROSTER_LIST);
  if (!older || older.items.some(hasCode))
    await lists.forget(settingId, ROSTER_LIST);
}
