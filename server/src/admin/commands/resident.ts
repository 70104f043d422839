import {
  fullName,
  nameKeys,
  residentFinder,
  type Resident,
} from '@care/contract';
import { SetupError } from '../../config/setup-error';
import type { Queries, Work } from '../../database/engine';
import { withInstallation } from '../installation';
import { quoted } from '../problems';
import { randomFamilyCode } from '../records/family-code';
import {
  applyChanges,
  newcomer,
  type ResidentChanges,
} from '../records/resident-changes';
import {
  refuseTakenId,
  storedResidents,
  storedSetting,
} from '../records/stored';
import { writeRecords } from '../records/write-records';
import { splitNames } from '../roster/read-roster';
import { print, printColumns, warn } from '../terminal';
import { checkFlags, commitWithPhoto, type PhotoFlag } from './from-flags';

interface ResidentFlags extends PhotoFlag {
  firstName?: string;
  lastName?: string;
  room?: string;
  birthDate?: string;
  status?: string;
  familyMembers?: string;
  familyCode?: string;
  newCode?: true;
}

const changesOf = (flags: ResidentFlags): ResidentChanges => ({
  firstName: flags.firstName,
  lastName: flags.lastName,
  room: flags.room,
  birthDate: flags.birthDate === '' ? null : flags.birthDate,
  status: flags.status,
  familyCode: flags.newCode ? randomFamilyCode() : flags.familyCode,
  memberNames:
    flags.familyMembers === undefined
      ? undefined
      : splitNames(flags.familyMembers),
});

async function storedResident(db: Queries, id: string): Promise<Resident> {
  const [resident] = await storedResidents(db, 'id', id);
  if (resident) return resident;
  throw new SetupError(
    `There is no resident ${quoted(id)}. "residents list" shows the ids.`,
  );
}

async function warnOfNamesakes(db: Queries, resident: Resident): Promise<void> {
  const keys = nameKeys(resident);
  for (const other of await storedResidents(
    db,
    'settingId',
    resident.settingId,
  ))
    if (
      other.id !== resident.id &&
      nameKeys(other).some(key => keys.includes(key))
    )
      warn(`the resident ${other.id} is also called ${fullName(other)}.`);
}

function saveResident(
  verb: string,
  flags: ResidentFlags,
  findEarlier: Work<Resident>,
): Promise<void> {
  return withInstallation(async installation => {
    const saved = await commitWithPhoto(
      installation,
      'residents',
      flags,
      async tx => {
        const { resident, family } = applyChanges(
          await findEarlier(tx),
          changesOf(flags),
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
    if (flags.firstName ?? flags.lastName)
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
  const stored = await withInstallation(async ({ database }) => {
    await storedSetting(database.read, setting);
    return storedResidents(database.read, 'settingId', setting);
  });
  const residents = residentFinder(stored)('');
  if (json) return print(JSON.stringify(residents, null, 2));
  printColumns([
    ['Room', 'Name', 'Born', 'Status', 'Family code', 'Id', 'Family members'],
    ...residents.map(resident => [
      resident.room ?? '',
      fullName(resident),
      resident.birthDate ?? '',
      resident.status,
      resident.familyCode ?? '',
      resident.id,
      resident.familyId ? resident.memberNames.join('; ') : '(no family)',
    ]),
  ]);
}
