import { jwtDecode } from 'jwt-decode';
import { accessRoutes } from '../api/access';
import type { TokenSource } from '../api/http-client';
import type { Device } from '../device/ports';
import { Failure, failureCode } from '../failure';
import type { Credentials } from './credentials';

/** The id of an access token's sign-in. A damaged token gets one that the server does not know. */
export function signInIdOf(accessToken: string, device: Device): string {
  try {
    return jwtDecode<{ sid: string }>(accessToken).sid;
  } catch {
    return device.newUuid();
  }
}

/** A person's access token, which is never stored: a full one while they are unlocked, and a send-only one while they are locked. */
export class AccessTokens implements TokenSource {
  private latest: { accessToken: string; issuedFor: string } | null = null;

  constructor(
    private readonly device: Device,
    private readonly credentials: Credentials,
    private readonly onSignInEnded: () => void,
  ) {}

  /** For the token that comes with a sign-in. */
  keep(accessToken: string, refreshToken: string): void {
    this.latest = { accessToken, issuedFor: refreshToken };
  }

  forget(): void {
    this.latest = null;
  }

  async stored(): Promise<string | null> {
    const { latest } = this;
    return latest?.issuedFor === this.tokenInUse() ? latest.accessToken : null;
  }

  async renew(signal: AbortSignal): Promise<string> {
    const { unlocked, sendToken } = this.credentials;
    const used = this.tokenInUse();
    if (!used) throw new Failure('tokens_locked');
    const routes = accessRoutes(this.device);
    try {
      const ask = unlocked ? routes.renew : routes.sendAccess;
      const { accessToken } = await ask(used, signal);
      if (used === this.tokenInUse())
        this.latest = { accessToken, issuedFor: used };
      return accessToken;
    } catch (error) {
      // The person may have signed in anew meanwhile, and then has another send token.
      const isSameSignIn = sendToken === this.credentials.sendToken;
      if (failureCode(error) === 'signed_out' && isSameSignIn)
        this.onSignInEnded();
      throw error;
    }
  }

  private tokenInUse(): string | null {
    const { unlocked, sendToken } = this.credentials;
    return unlocked?.refreshToken ?? sendToken;
  }
}
