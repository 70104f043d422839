import type { StaffUser } from '@care/contract';
import { staffApi } from '../api';
import { ServerLine } from '../api/line';
import { ListCache } from '../cache/lists';
import { PhotoCache } from '../cache/photos';
import type { Device } from '../device/ports';
import { moderation } from '../moderation';
import { Outbox } from '../outbox';
import { ownerPrefix } from '../storage-layout';
import { preferencesAt } from './preferences';

/**
 * Everything that belongs to one sign-in: its line to the server, outbox, caches and storage prefix.
 * It needs no React, so the background task works with the same one.
 */
export async function beginShift(device: Device, user: StaffUser) {
  const owner = ownerPrefix(device.serverUrl, user.id);
  const line = new ServerLine(device, owner);
  const api = staffApi(line.send);
  const lists = new ListCache(device, owner);
  const photos = new PhotoCache(device, owner, api.media);

  const sparingRosters = () =>
    Promise.all([photos.forgetAll(), lists.forgetAllButRosters()]);
  const roomMakers = {
    // Photos are kept apart from the lists, so losing the rosters would not help one.
    forPhoto: [sparingRosters],
    forRecord: [sparingRosters, () => lists.forgetAll()],
  };
  const preferences = await preferencesAt(device.store, owner);
  const outbox = await Outbox.open({
    device,
    owner,
    author: user,
    api,
    roomMakers,
  });

  /** Aborts and awaits all work, so that no late reply reaches the next person. */
  async function stop({ erase } = { erase: false }): Promise<void> {
    await Promise.all([
      outbox.close({ erase }),
      line.close(),
      lists.close(),
      photos.close(),
    ]);
  }

  return {
    id: device.newUuid(),
    owner,
    line,
    api,
    outbox,
    lists,
    photos,
    preferences,
    moderation: moderation(api, user.id),
    stop,

    async forgetSetting(settingId: string): Promise<void> {
      await Promise.all([lists.forget(settingId), photos.forget(settingId)]);
    },

    async forgetCaches(): Promise<void> {
      await Promise.all([lists.forgetAll(), photos.forgetAll()]);
    },
  };
}

export type Shift = Awaited<ReturnType<typeof beginShift>>;
