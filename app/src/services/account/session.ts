import type { StaffUser } from '@care/contract';
import { staffApi } from '../api';
import { HttpClient } from '../api/http-client';
import { ListCache } from '../cache/lists';
import { PhotoCache } from '../cache/photos';
import type { Device } from '../device/ports';
import { moderation } from '../messages/moderation';
import { Outbox } from '../outbox';
import { ownerPrefix } from '../storage/layout';
import { preferencesAt } from './preferences';
import { signedInTokens } from './token-sources';
import type { TokenStore } from './token-store';

/**
 * Everything that belongs to one sign-in: its HTTP client, outbox, caches and storage prefix.
 * It needs no React, so the background task works with the same one.
 */
export async function openSession(
  device: Device,
  tokens: TokenStore,
  user: StaffUser,
) {
  const owner = ownerPrefix(device.serverUrl, user.id);
  const http = new HttpClient(device, signedInTokens(device, tokens, owner));
  const api = staffApi(http.send);
  const lists = new ListCache(device, owner);
  const photos = new PhotoCache(device, owner, api.media);

  const evictAllButRosters = () =>
    Promise.all([photos.forgetAll(), lists.forgetAllButRosters()]);
  const cacheEvictors = {
    // Photos are kept apart from the lists, so losing the rosters would not help one.
    forPhoto: [evictAllButRosters],
    forRecord: [evictAllButRosters, () => lists.forgetAll()],
  };
  const preferences = await preferencesAt(device.store, owner);
  const outbox = await Outbox.open({
    device,
    owner,
    author: user,
    api,
    cacheEvictors,
  });

  let stopping: Promise<unknown> | undefined;
  /**
   * Takes no new message from this moment, then aborts and awaits all work, so that no late
   * reply reaches the next person. The first call decides about `erase`.
   */
  async function stop({ erase } = { erase: false }): Promise<void> {
    await (stopping ??= Promise.all([
      outbox.close({ erase }),
      http.close(),
      lists.close(),
      photos.close(),
      erase && preferences.erase(),
    ]));
  }

  return {
    id: device.newUuid(),
    owner,
    http,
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

export type Session = Awaited<ReturnType<typeof openSession>>;
