import * as v from 'valibot';
import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import type { Device } from '../device/ports';
import { Failure, storageFailure } from '../failure';
import { storedFormat } from '../storage/stored-format';
import {
  decrypt,
  digestOf,
  encrypt,
  EncryptedSchema,
  newKey,
  unwrapKey,
  wrapKey,
  WrappedKeySchema,
  type TypedSecret,
} from './encryption';
import { valueUnlessNewer } from './newer-record';
import { listSecret, secretNameOf } from './secret-names';
import { NeedsServerError, WrongSecretError } from './unlock-errors';

const TRIES = 5;

const WayInSchema = v.nullable(
  v.object({ key: WrappedKeySchema, triesLeft: v.number() }),
);

const RecordSchema = v.object({
  /** Encrypted with the person's random key. */
  refreshToken: v.nullable(EncryptedSchema),
  /** That key under the password, and under the PIN. */
  password: WayInSchema,
  pin: WayInSchema,
  /** Not encrypted, and stored only while there are queued messages. */
  sendToken: v.nullable(v.string()),
});

type CredentialsRecord = v.InferOutput<typeof RecordSchema>;

const recordFormat = storedFormat(RecordSchema);

const EMPTY: CredentialsRecord = {
  refreshToken: null,
  password: null,
  pin: null,
  sendToken: null,
};

/** One person's tokens on this phone. They are one record of the secret store, so a crash leaves each change whole or absent. */
export class Credentials {
  /** In memory only while the person is unlocked. */
  unlocked: { key: string; refreshToken: string } | null = null;
  /** Once known, it stays in memory, since a message can still join the queue just after the lock. */
  sendToken: string | null = null;

  private record: CredentialsRecord | null = null;
  private readonly queue = new SerialQueue();
  private readonly name: string;

  constructor(
    private readonly device: Device,
    owner: string,
  ) {
    this.name = secretNameOf(owner);
  }

  /** Whether a PIN, or the password, can unlock without the server. False until `load`. */
  has(kind: TypedSecret['kind']): boolean {
    return !!this.record?.[kind]?.triesLeft;
  }

  async load(): Promise<void> {
    await this.queue.run(() => this.read());
  }

  /** Stores the token of a new sign-in. The PIN stays if the person is unlocked or their password is the same. */
  async signIn(refreshToken: string, password: string | null): Promise<string> {
    await listSecret(this.device, this.name);
    return this.queue.run(async () => {
      const old = await this.read().catch(() => EMPTY);
      const oldKey =
        this.unlocked?.key ??
        (old.password &&
          password &&
          (await unwrapKey(old.password.key, password)));
      const key = oldKey || newKey(this.device);
      await this.write({
        refreshToken: encrypt(this.device, key, refreshToken),
        password: password ? await this.wayIn(key, 'password', password) : null,
        pin: oldKey ? old.pin : null,
        sendToken: old.sendToken && digestOf(refreshToken),
      });
      this.sendToken = digestOf(refreshToken);
      return key;
    });
  }

  /** Gives the person's key for the right PIN or password. The try is counted first, so that ending the app does not take it back. */
  keyFor({ kind, text }: TypedSecret): Promise<string> {
    return this.queue.run(async () => {
      const record = await this.read();
      const wayIn = record[kind];
      if (!wayIn?.triesLeft) throw new NeedsServerError();
      const triesLeft = wayIn.triesLeft - 1;
      await this.write({ ...record, [kind]: { ...wayIn, triesLeft } });

      const key = await unwrapKey(wayIn.key, text);
      if (key) {
        const { pin, password } = record;
        await this.write({
          ...record,
          pin: withAllTries(pin),
          password: withAllTries(password),
        });
        return key;
      }
      if (triesLeft === 0)
        await tolerate('Ending a PIN', this.write({ ...record, [kind]: null }));
      throw new WrongSecretError(kind, triesLeft);
    });
  }

  /** Decrypts the refresh token into memory. Returns false if there is none for this key. */
  unlock(key: string): Promise<boolean> {
    return this.queue.run(async () => {
      const { refreshToken: encrypted } = await this.read();
      const refreshToken = encrypted && decrypt(key, encrypted);
      if (!refreshToken) return false;
      this.unlocked = { key, refreshToken };
      this.sendToken = digestOf(refreshToken);
      return true;
    });
  }

  lock(): void {
    this.unlocked = null;
  }

  setPin(pin: string): Promise<void> {
    return this.queue.run(async () => {
      if (!this.unlocked) throw new Failure('cancelled');
      const wayIn = await this.wayIn(this.unlocked.key, 'pin', pin);
      await this.write({ ...(await this.read()), pin: wayIn });
    });
  }

  /** Stores the send token, or deletes the stored one. */
  storeSendToken(isNeeded: boolean): Promise<void> {
    return this.queue.run(async () => {
      const record = await this.read();
      const sendToken = isNeeded ? this.sendToken : null;
      if (sendToken !== record.sendToken)
        await this.write({ ...record, sendToken });
    });
  }

  clear(): Promise<void> {
    return this.queue.run(async () => {
      this.unlocked = this.sendToken = null;
      this.record = EMPTY;
      await this.device.secrets.clear(this.name);
    });
  }

  settled(): Promise<void> {
    return this.queue.idle();
  }

  private async wayIn(key: string, kind: TypedSecret['kind'], text: string) {
    const wrapped = await wrapKey(this.device, key, { kind, text });
    return { key: wrapped, triesLeft: TRIES };
  }

  /** A record that cannot be read now is a failure, not an absence. */
  private async read(): Promise<CredentialsRecord> {
    if (this.record) return this.record;
    const text = await this.device.secrets.read(this.name).catch(() => {
      throw new Failure('tokens_locked');
    });
    this.record = valueUnlessNewer(recordFormat.parse(text)) ?? EMPTY;
    this.sendToken ??= this.record.sendToken;
    return this.record;
  }

  private async write(record: CredentialsRecord): Promise<void> {
    const text = recordFormat.stringify(record);
    await this.device.secrets.write(this.name, text).catch(cause => {
      throw storageFailure(cause);
    });
    this.record = record;
  }
}

/** One that has used up its tries stays ended. */
const withAllTries = (wayIn: CredentialsRecord['pin']) =>
  wayIn?.triesLeft ? { ...wayIn, triesLeft: TRIES } : null;
