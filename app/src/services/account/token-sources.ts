// The two ways in which an HTTP client gets its access tokens.
import { tolerate } from '../../utils/log';
import { accessRoutes } from '../api/access';
import type { TokenSource } from '../api/http-client';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import type { TokenStore } from './token-store';

export function signedInTokens(
  device: Device,
  store: TokenStore,
  owner: string,
): TokenSource {
  async function read() {
    const { signedIn } = await store.read();
    if (signedIn?.owner !== owner) throw new Failure('signed_out');
    return signedIn;
  }
  return {
    stored: async () => (await read()).accessToken,
    async renew(signal) {
      const { refreshToken } = await read();
      const { accessToken } = await accessRoutes(device).renew(
        refreshToken,
        signal,
      );
      await tolerate('Storing tokens', store.renew(refreshToken, accessToken));
      return accessToken;
    },
  };
}

export const sendOnlyTokens = (
  device: Device,
  sendToken: string,
): TokenSource => ({
  stored: async () => null,
  renew: async signal =>
    (await accessRoutes(device).switchUser(sendToken, signal)).accessToken,
});
