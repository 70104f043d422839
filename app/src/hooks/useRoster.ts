import { namesakeIds, residentFinder, type Resident } from '@care/contract';
import { ROSTER_LIST } from '../services/cache/lists';
import { keepRoster } from '../services/cache/roster';
import { tolerate } from '../utils/log';
import { useServerList, type ServerList } from './useServerList';
import { useSession } from './useSignedIn';

/** All residents of a setting, from the cache when offline. */
export function useRoster(settingId: string): ServerList<Resident> {
  const { api, lists } = useSession();
  return useServerList({
    settingId,
    name: ROSTER_LIST,
    lasting: true,
    fetchPage: async () => ({
      items: await api.directory.residents(settingId),
      next: null,
    }),
    keep: residents =>
      tolerate('Caching the roster', keepRoster(lists, settingId, residents)),
  });
}

/** Works something out once for each roster, however many screens ask. */
function perRoster<Result>(derive: (residents: Resident[]) => Result) {
  const results = new WeakMap<Resident[], Result>();
  return (residents: Resident[] = NOBODY): Result => {
    const result = results.get(residents) ?? derive(residents);
    results.set(residents, result);
    return result;
  };
}

const NOBODY: Resident[] = [];

export const finderOf = perRoster(residentFinder);
export const namesakesOf = perRoster(namesakeIds);
export const residentsById = perRoster(
  residents => new Map(residents.map(resident => [resident.id, resident])),
);
