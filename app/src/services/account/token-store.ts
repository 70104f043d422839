import type { SignInReply, StaffUser } from '@care/contract';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { jwtDecode } from 'jwt-decode';
import * as v from 'valibot';
import { SerialQueue } from '../../utils/serial-queue';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import { ownerPrefix, serverPrefix } from '../storage/layout';
import { storedFormat, type FormatStep } from '../storage/stored-format';
import { valueUnlessNewer } from './newer-record';

const SignedInSchema = v.object({
  /** The storage prefix of the user they were issued to. */
  owner: v.string(),
  accessToken: v.string(),
  refreshToken: v.string(),
});

const SendOnlySchema = v.object({
  author: v.object({ id: v.string(), displayName: v.string() }),
  sendToken: v.string(),
});

/** A sign-in that its user has left, and that the server has yet to end. */
const FormerSchema = v.object({
  serverUrl: v.string(),
  /** It can end the sign-in and do nothing else. */
  signInId: v.string(),
  /** Set from Switch user until the author's queue is empty. */
  sendOnly: v.nullable(SendOnlySchema),
});

const TokensSchema = v.object({
  signedIn: v.nullable(SignedInSchema),
  former: v.array(FormerSchema),
});

export type SendOnly = v.InferOutput<typeof SendOnlySchema>;
export type FormerSignIn = v.InferOutput<typeof FormerSchema>;
type Tokens = v.InferOutput<typeof TokensSchema>;

const toFormat2: FormatStep = signedIn => ({ signedIn, former: [] });
const tokensFormat = storedFormat(TokensSchema, [toFormat2]);

function signInIdOf(accessToken: string): string | null {
  try {
    return jwtDecode<{ sid?: string }>(accessToken).sid ?? null;
  } catch {
    return null;
  }
}

/** All of the device's tokens, in one record of the secret store, so that each change is whole or absent after a crash. */
export class TokenStore {
  private readonly queue = new SerialQueue();

  constructor(private readonly device: Pick<Device, 'secrets' | 'serverUrl'>) {}

  /** A store that cannot be read now is a failure, not an absence. */
  async read(): Promise<Tokens> {
    const text = await this.device.secrets.read().catch(() => {
      throw new Failure('tokens_locked');
    });
    const tokens = valueUnlessNewer(tokensFormat.parse(text));
    const { serverUrl } = this.device;
    const signedIn = tokens?.signedIn;
    // What another server has issued must never reach this one.
    return {
      signedIn: signedIn?.owner.startsWith(serverPrefix(serverUrl))
        ? signedIn
        : null,
      former: tokens?.former.filter(one => one.serverUrl === serverUrl) ?? [],
    };
  }

  /** Also drops the user's send token, since their own session sends from now on. */
  signIn({ user, accessToken, refreshToken }: SignInReply): Promise<void> {
    const owner = ownerPrefix(this.device.serverUrl, user.id);
    return this.change(({ former }) => ({
      signedIn: { owner, accessToken, refreshToken },
      former: withoutSendToken(former, user.id),
    }));
  }

  renew(refreshToken: string, accessToken: string): Promise<void> {
    return this.change(tokens =>
      tokens.signedIn?.refreshToken === refreshToken
        ? { ...tokens, signedIn: { ...tokens.signedIn, accessToken } }
        : tokens,
    );
  }

  /** For tokens that the server has refused, so that it need not be told. */
  expire(): Promise<void> {
    return this.change(tokens => ({ ...tokens, signedIn: null }));
  }

  /**
   * Replaces the signed-in user's tokens by what the server needs to end them and, for `sendingFor`,
   * by a send token. That is the refresh token's digest, from which the refresh token cannot be had.
   */
  leave(sendingFor?: StaffUser): Promise<void> {
    const { serverUrl } = this.device;
    return this.change(({ signedIn, former }) => {
      const signInId = signedIn && signInIdOf(signedIn.accessToken);
      if (!signedIn || !signInId) return { signedIn: null, former };
      const sendOnly = sendingFor && {
        author: { id: sendingFor.id, displayName: sendingFor.displayName },
        sendToken: bytesToHex(sha256(signedIn.refreshToken)),
      };
      const left = { serverUrl, signInId, sendOnly: sendOnly ?? null };
      return { signedIn: null, former: [...former, left] };
    });
  }

  dropSendToken(authorId: string): Promise<void> {
    return this.change(tokens => ({
      ...tokens,
      former: withoutSendToken(tokens.former, authorId),
    }));
  }

  /** For a sign-in that has ended on the server. */
  forget(signInId: string): Promise<void> {
    return this.change(tokens => ({
      ...tokens,
      former: tokens.former.filter(one => one.signInId !== signInId),
    }));
  }

  private change(edit: (tokens: Tokens) => Tokens): Promise<void> {
    return this.queue.run(async () => {
      const tokens = edit(await this.read());
      const { secrets } = this.device;
      await (tokens.signedIn || tokens.former.length > 0
        ? secrets.write(tokensFormat.stringify(tokens))
        : secrets.clear());
    });
  }
}

const withoutSendToken = (former: FormerSignIn[], authorId: string) =>
  former.map(one =>
    one.sendOnly?.author.id === authorId ? { ...one, sendOnly: null } : one,
  );
