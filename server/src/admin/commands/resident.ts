import { fullName, inRoomOrder } from '@care/contract';
import { Option } from 'commander';
import { SetupError } from '../../config/setup-error';
import type { Queries, Work } from '../../database/engine';
import { withInstallation } from '../installation';
import { quoted } from '../problems';
import { consentFields, notRecordedNotes } from '../records/consent';
import { randomFamilyCode } from '../records/family-code';
import { sameName } from '../records/names';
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
  for (const other of await storedResidents(db, 'settingId', [
    resident.settingId,
  ]))
    if (
      other.id !== resident.id &&
      sameName(fullName(other), fullName(resident))
    )
      warn(`the resident ${other.id} is also called ${fullName(other)}.`);
}

function saveResident(
  verb: 'Added' | 'Changed',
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
        const { notes } = await writeRecords(
          tx,
          checkFlags({
            residents: [resident],
            families: family ? [family] : [],
          }),
        );
        if (verb === 'Added')
          notes.push(...(await notRecordedNotes(tx, [resident.settingId])));
        return { ...(await storedResident(tx, resident.id)), notes };
      },
    );
    print(
      `${verb} ${fullName(saved)}: id ${saved.id}, ${saved.status}, family code ${saved.familyCode}.`,
    );
    saved.notes.forEach(print);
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
  const residents = await withInstallation(async ({ database: { read } }) => {
    await storedSetting(read, setting);
    return inRoomOrder(await storedResidents(read, 'settingId', [setting]));
  });
  if (json) {
    const asInApi = residents.map(resident => ({
      ...resident,
      ...consentFields(resident.photoConsent),
    }));
    return print(JSON.stringify(asInApi, null, 2));
  }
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
      resident.photoConsent.replace('not_', 'not '),
    ]),
  ]);
}
