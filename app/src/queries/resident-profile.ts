import type { Membership } from '@care/contract';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '../stores/useOnline';
import { useSession } from '../stores/signed-in';
import { keepResident, type RosterResident } from '../services/cache/roster';
import { failureCode, isRefusal } from '../services/failure';
import { residentsById } from '../services/residents/roster';
import { accountKeys } from './account';
import { POLL_INTERVAL } from './client';
import { residentKeys, updateResident, useRosterOptions } from './residents';

/** Longer than a poll takes, and shorter than a phone lies in a pocket. */
const CODE_CHECKED_FOR = 1.5 * POLL_INTERVAL;

export interface CodeState {
  /** Undefined while the server is being asked. */
  code?: string;
  /** Set when the server cannot be asked: when the code was last read. */
  uncheckedSince?: number;
}

interface ResidentProfile {
  /** Undefined for one who is not, or no longer, on the roster. */
  resident: RosterResident | undefined;
  /** Null when there is no code to show. */
  familyCode: CodeState | null;
}

/** A resident from the roster at once, and then from the server. The code waits for the server unless that cannot be asked. */
export function useResidentProfile(
  { settingId, seesFamilyCodes }: Membership,
  id: string,
): ResidentProfile {
  const { api, lists } = useSession();
  const online = useOnline();
  const roster = useQuery({ ...useRosterOptions(settingId), enabled: false });
  const listed = residentsById(roster.data).get(id);

  const profile = useQuery({
    queryKey: residentKeys.profile(settingId, id),
    async queryFn({ client }) {
      const resident = await api.directory.resident(settingId, id);
      const { familyCode } = resident;
      if ((familyCode !== undefined) !== seesFamilyCodes)
        void client.invalidateQueries({ queryKey: accountKeys.all });
      if (familyCode !== listed?.familyCode) {
        updateResident(client, resident, { familyCode });
        void keepResident(lists, resident);
      }
      return resident;
    },
    staleTime: CODE_CHECKED_FOR,
    refetchInterval: POLL_INTERVAL,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });

  if (isRefusal(failureCode(profile.error)))
    return { resident: undefined, familyCode: null };

  const isChecked =
    online &&
    profile.isFetchedAfterMount &&
    profile.isSuccess &&
    !profile.isStale;
  const [resident, readAt] =
    isChecked || profile.dataUpdatedAt > roster.dataUpdatedAt
      ? [profile.data, profile.dataUpdatedAt]
      : [listed, roster.dataUpdatedAt];
  const code = resident?.familyCode;

  if (!seesFamilyCodes || !code) return { resident, familyCode: null };
  if (isChecked) return { resident, familyCode: { code } };
  if (online && !profile.isError) return { resident, familyCode: {} };
  return { resident, familyCode: { code, uncheckedSince: readAt } };
}
