// Who and where: the signed-in user, their care settings and the residents.
import type { CareSetting, RosterEntry, StaffUser } from '@care/contract';
import { carries, type Send } from './request';

export function directoryRoutes(send: Send) {
  const get = <Reply>(path: string, field: string, settingId?: string) =>
    send<Reply>({ method: 'GET', path, settingId, isOurs: carries(field) });

  return {
    me: () => get<StaffUser>('/me', 'memberships'),
    careSetting: (id: string) =>
      get<CareSetting>(
        `/settings/${encodeURIComponent(id)}`,
        'visitingHours',
        id,
      ),
    residents: async (settingId: string) =>
      (await get<{ items: RosterEntry[] }>('/residents', 'items', settingId))
        .items,
    resident: (settingId: string, id: string) =>
      get<RosterEntry>(
        `/residents/${encodeURIComponent(id)}`,
        'memberNames',
        settingId,
      ),
  };
}
