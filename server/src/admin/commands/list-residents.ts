import { fullName, inRoomOrder, photoUrlOf } from '@care/contract';
import { writeFile } from 'node:fs/promises';
import { OWNER_ONLY } from '../../config/data-dir';
import type { Queries } from '../../database/engine';
import { withInstallation } from '../installation';
import type { ResidentRecord } from '../records/resident-changes';
import { storedResidents, storedSetting } from '../records/stored';
import { counted, print, printColumns } from '../terminal';

const shownConsent = ({ photoConsent }: ResidentRecord): string =>
  photoConsent.replace('not_', 'not ');

/** With the photo and the consent as the API gives them. */
async function printJson(
  db: Queries,
  settingId: string,
  residents: ResidentRecord[],
): Promise<void> {
  const rows = await db
    .selectFrom('residents')
    .select([
      'id',
      'photoPath',
      'photoConsent',
      'photoConsentRecorded',
      'photoConsentSince',
    ])
    .where('settingId', '=', settingId)
    .execute();
  const details = new Map(
    rows.map(({ photoPath, ...row }) => [
      row.id,
      {
        ...row,
        photoConsentRecorded: row.photoConsentRecorded === 1,
        photoUrl: photoPath && photoUrlOf(photoPath),
      },
    ]),
  );
  const listed = residents.map(each => ({ ...each, ...details.get(each.id) }));
  print(JSON.stringify(listed, null, 2));
}

/** It holds nothing that could go out of date while someone fills it in, such as a room or a status. */
async function saveConsentSheet(
  file: string,
  residents: ResidentRecord[],
): Promise<void> {
  const { utils, write } = await import('@e965/xlsx');
  const headings = ['id', 'first name', 'last name', 'born', 'photo consent'];
  const sheet = utils.aoa_to_sheet([
    headings,
    ...residents.map(resident => [
      resident.id,
      resident.firstName,
      resident.lastName,
      resident.birthDate,
      shownConsent(resident),
    ]),
  ]);
  sheet['!cols'] = headings.map(() => ({ wch: 20 }));
  await writeFile(
    file,
    write(utils.book_new(sheet), { type: 'buffer', bookType: 'xlsx' }),
    { flag: 'wx', mode: OWNER_ONLY.file },
  );
  print(
    `Saved ${counted(residents.length, 'resident')} in ${file}. Correct the last column, then load it with "residents import".`,
  );
}

function printTable(residents: ResidentRecord[]): void {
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
      shownConsent(resident),
    ]),
  ]);
}

export const listResidents = (flags: {
  setting: string;
  json?: true;
  consentSheet?: string;
}): Promise<void> =>
  withInstallation(async ({ database: { read } }) => {
    const { setting, json, consentSheet } = flags;
    await storedSetting(read, setting);
    const residents = inRoomOrder(
      await storedResidents(read, 'settingId', [setting]),
    );
    if (json) await printJson(read, setting, residents);
    else if (consentSheet) await saveConsentSheet(consentSheet, residents);
    else printTable(residents);
  });
