import type { Membership, RosterEntry } from '@care/contract';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '../stores/useOnline';
import { useSession } from '../stores/signed-in';
import { changeCachedCodes } from '../services/cache/roster';
import { failureCode, isRefusal } from '../services/failure';
import { residentsById } from '../services/residents/roster';
import { accountKeys } from './account';
import { POLL_INTERVAL } from './client';
import { residentKeys, updateResident, useRosterOptions } from './residents';

/** How long a code is shown after the server gave it: from one poll to the next, with time for the reply. */
const CODE_CHECKED_FOR = 1.5 * POLL_INTERVAL;

export interface CodeState {
  /** Undefined while the server is being asked. */
  code?: string;
  /** Set when the server cannot be asked: when the code was last read. */
  uncheckedSince?: number;
  /** Asks the server again, if it can be asked. Undefined if the code is now withheld. */
  confirm(): Promise<string | undefined>;
}

interface ResidentProfile {
  /** Undefined for one who is not, or no longer, on the roster. */
  resident: RosterEntry | undefined;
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
      // A replaced code must not be shown again offline.
      else if (familyCode && familyCode !== listed?.familyCode) {
        updateResident(client, resident, { familyCode });
        void changeCachedCodes(lists, settingId, one =>
          one.id === id ? familyCode : one.familyCode,
        );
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

  async function confirm() {
    if (!online) return code;
    const { data, error } = await profile.refetch();
    if (!error) return data?.familyCode;
    return isRefusal(failureCode(error)) ? undefined : code;
  }

  if (!seesFamilyCodes || !code) return { resident, familyCode: null };
  if (isChecked) return { resident, familyCode: { code, confirm } };
  if (online && !profile.isError) return { resident, familyCode: { confirm } };
  return { resident, familyCode: { code, uncheckedSince: readAt, confirm } };
}
