// The unlocked person's key, stored as it is so that a restart goes on unlocked. Deleting it is what locks the phone.
import * as v from 'valibot';
import type { Device } from '../device/ports';
import { storedFormat } from '../storage/stored-format';
import { valueUnlessNewer } from './newer-record';

const NAME = 'open-key';

const OpenKeySchema = v.object({
  /** The storage prefix of the person whose key it is. */
  owner: v.string(),
  key: v.string(),
  /** The last touch. Null for a sign-in of an earlier release, until the idle lock begins for it. */
  activeAt: v.nullable(v.number()),
});

export type OpenKey = v.InferOutput<typeof OpenKeySchema>;

const openKeyFormat = storedFormat(OpenKeySchema);

export const openKeyStore = ({ secrets }: Device) => ({
  /** Null also when the secret store cannot be read, which leaves the phone locked. */
  async read(): Promise<OpenKey | null> {
    const text = await secrets.read(NAME).catch(() => null);
    return valueUnlessNewer(openKeyFormat.parse(text));
  },
  write: (openKey: OpenKey) =>
    secrets.write(NAME, openKeyFormat.stringify(openKey)),
  clear: () => secrets.clear(NAME),
});
