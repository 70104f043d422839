import type { StaffUser } from '@care/contract';
import { staffApi } from '../api';
import { HttpClient, type TokenSource } from '../api/http-client';
import type { ApiRequest } from '../api/request';
import { ListCache } from '../cache/lists';
import { PhotoCache } from '../cache/photos';
import type { Device } from '../device/ports';
import { failureCode } from '../failure';
import { moderation } from '../messages/moderation';
import { Outbox } from '../outbox';
import { ownerPrefix } from '../storage/layout';
import { preferencesAt } from './preferences';

interface SessionParts {
  device: Device;
  user: StaffUser;
  tokens: TokenSource;
  maySend(): boolean;
  /** The server has refused a request because of the user's membership or role. */
  onAccessChanged(): void;
}

/**
 * What works for one person on this phone, locked or not: their HTTP client, outbox, caches and preferences.
 * It needs no React, so the background task works with the same one.
 */
export async function openSession(parts: SessionParts) {
  const { device, user, tokens, maySend } = parts;
  const owner = ownerPrefix(device.serverUrl, user.id);
  const http = new HttpClient(device, tokens);
  const api = staffApi(<Reply>(call: ApiRequest) =>
    http.send<Reply>(call).catch((error: unknown) => {
      const code = failureCode(error);
      if (code === 'not_member' || code === 'forbidden')
        parts.onAccessChanged();
      throw error;
    }),
  );
  const lists = new ListCache(device, owner);
  const photos = new PhotoCache(device, owner, api.media);

  const forgetAllButRosters = () =>
    Promise.all([photos.forgetAll(), lists.forgetAllButRosters()]);
  const cacheEvictors = {
    // Photos are kept apart from the lists, so losing the rosters would not help one.
    forPhoto: [forgetAllButRosters],
    forRecord: [forgetAllButRosters, () => lists.forgetAll()],
  };
  const preferences = await preferencesAt(device.store, owner);
  const outbox = await Outbox.open({
    device,
    owner,
    author: user,
    api,
    cacheEvictors,
    maySend,
  });

  return {
    id: device.newUuid(),
    owner,
    api,
    outbox,
    lists,
    photos,
    preferences,
    moderation: moderation(api, user.id),
    forgetAllButRosters,

    /** Takes no new message from this moment, then aborts and awaits all work. Nothing is stored afterwards. */
    async stop(): Promise<void> {
      preferences.close();
      await Promise.all([
        outbox.close(),
        http.close(),
        lists.close(),
        photos.close(),
      ]);
    },

    async forgetSetting(settingId: string): Promise<void> {
      await Promise.all([lists.forget(settingId), photos.forget(settingId)]);
    },

    async forgetCaches(): Promise<void> {
      await Promise.all([lists.forgetAll(), photos.forgetAll()]);
    },
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
