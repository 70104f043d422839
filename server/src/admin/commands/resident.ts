import { fullName, nameKeys, photoUrlOf, inRoomOrder } from '@care/contract';
import { Option } from 'commander';
import { SetupError } from '../../config/setup-error';
import type { Queries, Work } from '../../database/engine';
import { withInstallation } from '../installation';
import { quoted } from '../problems';
import { randomFamilyCode } from '../records/family-code';
import { GUARDED_RESIDENT_FIELDS } from '../records/merge-resident';
import {
  applyChanges,
  newcomer,
  type ResidentChanges,
  type ResidentRecord,
} from '../records/resident-changes';
import {
  flagOf,
  RESIDENT_FIELD_NAMES,
  valueOf,
} from '../records/resident-fields';
import {
  refuseTakenId,
  storedResidents,
  storedSetting,
} from '../records/stored';
import { markDecision } from '../records/safeguards';
import { writeRecords } from '../records/write-records';
import { print, printColumns, warn } from '../terminal';
import { checkFlags, commitWithPhoto, type PhotoFlag } from './from-flags';

/** Also has a flag for each of the resident's fields. */
interface ResidentFlags extends PhotoFlag {
  newCode?: true;
}

function changesOf(flags: ResidentFlags): ResidentChanges {
  const texts = new Map(Object.entries(flags));
  const changes = RESIDENT_FIELD_NAMES.flatMap(field => {
    const text: unknown = texts.get(new Option(flagOf(field)).attributeName());
    return typeof text === 'string' ? [[field, valueOf(field, text)]] : [];
  });
  return {
    ...Object.fromEntries(changes),
    ...(flags.newCode && { familyCode: randomFamilyCode() }),
  };
}

async function storedResident(
  db: Queries,
  id: string,
): Promise<ResidentRecord> {
  const [resident] = await storedResidents(db, 'id', [id]);
  if (resident) return resident;
  throw new SetupError(
    `There is no resident ${quoted(id)}. "residents list" shows the ids.`,
  );
}

async function warnOfNamesakes(
  db: Queries,
  resident: ResidentRecord,
): Promise<void> {
  const keys = nameKeys(resident);
  for (const other of await storedResidents(db, 'settingId', [
    resident.settingId,
  ]))
    if (
      other.id !== resident.id &&
      nameKeys(other).some(key => keys.includes(key))
    )
      warn(`the resident ${other.id} is also called ${fullName(other)}.`);
}

function saveResident(
  verb: string,
  flags: ResidentFlags,
  findEarlier: Work<ResidentRecord>,
): Promise<void> {
  const changes = changesOf(flags);
  return withInstallation(async installation => {
    const saved = await commitWithPhoto(
      installation,
      'residents',
      flags,
      async tx => {
        const before = await findEarlier(tx);
        const { resident, family } = applyChanges(before, changes);
        for (const field of GUARDED_RESIDENT_FIELDS)
          await markDecision(
            tx,
            field,
            before.id,
            before[field],
            changes[field],
          );
        await writeRecords(
          tx,
          checkFlags({
            residents: [resident],
            families: family ? [family] : [],
          }),
        );
        return storedResident(tx, resident.id);
      },
    );
    print(
      `${verb} ${fullName(saved)}: id ${saved.id}, ${saved.status}, family code ${saved.familyCode}.`,
    );
    if (changes.firstName ?? changes.lastName)
      await warnOfNamesakes(installation.database.read, saved);
  });
}

export const addResident = (
  flags: ResidentFlags & { setting: string; id?: string },
): Promise<void> =>
  saveResident('Added', flags, async tx => {
    await storedSetting(tx, flags.setting);
    const resident = newcomer(flags.setting, flags.id);
    await refuseTakenId(tx, 'residents', resident.id);
    return resident;
  });

export const changeResident = (
  flags: ResidentFlags & { id: string },
): Promise<void> =>
  saveResident('Changed', flags, tx => storedResident(tx, flags.id));

export async function listResidents({
  setting,
  json,
}: {
  setting: string;
  json?: true;
}): Promise<void> {
  const stored = await withInstallation(async ({ database: { read } }) => {
    await storedSetting(read, setting);
    const photos = await read
      .selectFrom('residents')
      .select(['id', 'photoPath'])
      .where('settingId', '=', setting)
      .execute();
    const photoUrls = new Map(
      photos.map(({ id, photoPath }) => [
        id,
        photoPath && photoUrlOf(photoPath),
      ]),
    );
    return (await storedResidents(read, 'settingId', [setting])).map(
      resident => ({
        ...resident,
        photoUrl: photoUrls.get(resident.id) ?? null,
      }),
    );
  });
  const residents = inRoomOrder(stored);
  if (json) return print(JSON.stringify(residents, null, 2));
  printColumns([
    [
      'Room',
      'Name',
      'Born',
      'Status',
      'Family code',
      'Id',
      'Family members',
      'Known as',
      'Unit',
      'Photo consent',
    ],
    ...residents.map(resident => [
      resident.room ?? '',
      fullName(resident),
      resident.birthDate ?? '',
      resident.status,
      resident.familyCode ?? '',
      resident.id,
      resident.familyId ? resident.memberNames.join('; ') : '(no family)',
      resident.knownAs ?? '',
      resident.unit ?? '',
      resident.photoConsent,
    ]),
  ]);
}
