// Photo consent as the command line knows it, with "not recorded" as a fourth value.
import { fullName, type PhotoConsent } from '@care/contract';
import type { Queries } from '../../database/engine';
import type { ResidentRow } from '../../database/tables';
import { counted } from '../terminal';
import { selectByKeys } from '../../database/batches';

/** From the value that allows least. `not_recorded` allows what `family_only` allows. */
export const CONSENTS = ['none', 'not_recorded', 'family_only', 'all'] as const;
export type Consent = PhotoConsent | 'not_recorded';

type ConsentColumns = Pick<
  ResidentRow,
  'photoConsent' | 'photoConsentRecorded' | 'photoConsentSince'
>;

export const consentOf = (
  row: Omit<ConsentColumns, 'photoConsentSince'>,
): Consent => (row.photoConsentRecorded ? row.photoConsent : 'not_recorded');

/** As the API gives it. */
export const consentFields = (consent: Consent) =>
  ({
    photoConsent: consent === 'not_recorded' ? 'family_only' : consent,
    photoConsentRecorded: consent !== 'not_recorded',
  }) as const;

/** A value that does not change keeps its date. */
export function consentColumns(
  consent: Consent,
  before: ConsentColumns | undefined,
  now: string,
): ConsentColumns {
  const { photoConsent, photoConsentRecorded } = consentFields(consent);
  const since =
    before && consentOf(before) === consent ? before.photoConsentSince : now;
  return {
    photoConsent,
    photoConsentRecorded: photoConsentRecorded ? 1 : 0,
    photoConsentSince: photoConsentRecorded ? since : null,
  };
}

/** Whether fewer families may see the resident's photos afterwards. */
export const narrowsConsent = (from: PhotoConsent, to: PhotoConsent): boolean =>
  CONSENTS.indexOf(to) < CONSENTS.indexOf(from);

/** Says what follows for residents whose consent has just narrowed. */
export async function narrowingNotes(
  tx: Queries,
  residents: Pick<
    ResidentRow,
    'firstName' | 'lastName' | 'familyId' | 'photoConsent'
  >[],
): Promise<string[]> {
  const counts = await selectByKeys(
    residents.map(resident => resident.familyId),
    ids =>
      tx
        .selectFrom('messages')
        .select(eb => ['familyId', eb.fn.countAll().as('count')])
        .where('familyId', 'in', ids)
        .where('status', '=', 'published')
        .where('media', '<>', '[]')
        .groupBy('familyId'),
  );
  const postsOf = new Map(counts.map(row => [row.familyId, Number(row.count)]));
  return residents.map(resident => {
    const posts = counted(postsOf.get(resident.familyId) ?? 0, 'personal post');
    const effect =
      resident.photoConsent === 'none'
        ? `may be in no photo now. The photos of ${posts} are withheld from the family; nothing is deleted.`
        : "may be in their own family's photos only. Nothing is withheld.";
    return `${fullName(resident)} ${effect} Check the posts to all by eye.`;
  });
}

/** One line for each of these settings that has active residents without a recorded consent. */
export async function notRecordedNotes(
  db: Queries,
  settingIds: string[],
): Promise<string[]> {
  const counts = await selectByKeys(settingIds, ids =>
    db
      .selectFrom('residents')
      .select(eb => ['settingId', eb.fn.countAll().as('count')])
      .where('settingId', 'in', ids)
      .where('status', '=', 'active')
      .where('photoConsentRecorded', '=', 0)
      .groupBy('settingId')
      .orderBy('settingId'),
  );
  return counts.map(
    ({ settingId, count }) =>
      `Photo consent is not recorded for ${counted(Number(count), 'active resident')} of ${settingId}.`,
  );
}
