import * as v from 'valibot';
import { logProblem, tolerate } from '../../utils/log';
import type { KeyValueStore } from '../device/ports';
import { DraftTargetSchema } from '../outbox/item';
import { storedFormat } from '../storage/stored-format';
import { NewerRecordError } from './newer-record';

const PreferencesSchema = v.object({
  lastSettingId: v.optional(v.string()),
  /** Without it, the app follows the device. */
  language: v.optional(v.string()),
  askedAboutBadge: v.optional(v.boolean()),
  /** It stays on the device, since there is no push vendor to give it to. */
  deviceToken: v.optional(
    v.object({ token: v.string(), platform: v.picklist(['ios', 'android']) }),
  ),
  /** The draft for which the camera or gallery is open, in case the system ends the app meanwhile. A blank draft is not stored, hence `target`. */
  picking: v.optional(
    v.object({
      draftId: v.string(),
      target: DraftTargetSchema,
      startedAt: v.number(),
    }),
  ),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;

const preferencesFormat = storedFormat(PreferencesSchema);

/** Small things that one user's app remembers. Failing to store one harms nothing. */
export async function preferencesAt(store: KeyValueStore, owner: string) {
  const key = `${owner}preferences`;
  const stored = preferencesFormat.parse(
    await store.getItem(key).catch(() => null),
  );
  let current: Preferences = stored.value ?? {};
  let mayWrite = stored.state !== 'newer';
  if (!mayWrite) logProblem('Reading preferences', new NewerRecordError());

  return {
    get: (): Preferences => current,

    async set(change: Partial<Preferences>): Promise<void> {
      current = { ...current, ...change };
      if (!mayWrite) return;
      await tolerate(
        'Storing preferences',
        store.setItem(key, preferencesFormat.stringify(current)),
      );
    },

    /** Nothing is written afterwards. */
    close(): void {
      mayWrite = false;
    },
  };
}
