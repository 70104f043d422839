import * as v from 'valibot';
import { parseJson } from '../../utils/json';
import { tolerate } from '../../utils/log';
import type { KeyValueStore } from '../device/ports';
import { DraftTargetSchema } from '../outbox/item';

const PreferencesSchema = v.object({
  format: v.literal(1),
  lastSettingId: v.optional(v.string()),
  askedAboutBadge: v.optional(v.boolean()),
  /** It stays on the device, since there is no push vendor to give it to. */
  deviceToken: v.optional(
    v.object({ token: v.string(), platform: v.picklist(['ios', 'android']) }),
  ),
  /** The draft for which the camera or gallery is open, in case the system ends the app meanwhile. */
  picking: v.optional(v.object({ draftId: v.string(), startedAt: v.number() })),
  pickingFor: v.optional(DraftTargetSchema),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;

/** Small things that one user's app remembers. Failing to store one harms nothing. */
export async function preferencesAt(store: KeyValueStore, owner: string) {
  const key = `${owner}preferences`;
  const stored = parseJson(await store.getItem(key).catch(() => null));
  let current: Preferences = v.is(PreferencesSchema, stored)
    ? stored
    : { format: 1 };

  return {
    get: (): Preferences => current,
    set(change: Partial<Preferences>): Promise<void> {
      current = { ...current, ...change };
      return tolerate(
        'Storing preferences',
        store.setItem(key, JSON.stringify(current)),
      );
    },
  };
}
