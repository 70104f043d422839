import type { CareSetting } from '@care/contract';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../stores/signed-in';
import { fetchWithCache, serverData, type ServerData } from './server-data';

const CACHE_NAME = 'profile';

const careSettingKeys = {
  profile: (settingId: string) => ['care-setting', settingId] as const,
};

export function useCommunityProfile(
  settingId: string,
): ServerData<CareSetting> {
  const { api, lists } = useSession();
  const query = useQuery({
    queryKey: careSettingKeys.profile(settingId),
    queryFn: context =>
      fetchWithCache(context, {
        fetch: () => api.directory.careSetting(settingId),
        readCache: () => lists.read<CareSetting>(settingId, CACHE_NAME),
        fromCache: ([setting]) => setting,
        writeCache: setting => lists.write(settingId, CACHE_NAME, [setting]),
      }),
  });
  return serverData(query, query.refetch);
}
