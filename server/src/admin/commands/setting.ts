import type { Work } from '../../database/engine';
import { withInstallation } from '../installation';
import { refuseTakenId, storedSetting } from '../records/stored';
import { writeRecords } from '../records/write-records';
import { print } from '../terminal';
import { checkFlags, commitWithPhoto, type PhotoFlag } from './from-flags';

export interface SettingFlags extends PhotoFlag {
  id: string;
  name?: string;
  description?: string;
  visitingHours?: string;
  familyContact?: string;
  contributorSeesCodes?: 'yes' | 'no';
  remindAfter?: number;
  lockAfter?: number;
}

function saveSetting(
  {
    photo,
    contributorSeesCodes,
    remindAfter,
    lockAfter,
    ...texts
  }: SettingFlags,
  findEarlier: Work<object | void>,
  mayBeNew: boolean,
): Promise<unknown> {
  const codes = contributorSeesCodes && {
    contributorSeesCodes: contributorSeesCodes === 'yes',
  };
  return withInstallation(
    installation =>
      commitWithPhoto(installation, 'careSettings', { photo }, async tx => {
        const setting = { ...(await findEarlier(tx)), ...texts, ...codes };
        await writeRecords(tx, checkFlags({ settings: [setting] }));
        if ((remindAfter ?? lockAfter) !== undefined)
          await tx
            .updateTable('careSettings')
            .set({ remindAfterHours: remindAfter, lockAfterMinutes: lockAfter })
            .where('id', '=', setting.id)
            .execute();
        return { id: setting.id, settingId: setting.id };
      }),
    { mayBeNew },
  );
}

export async function addSetting(flags: SettingFlags): Promise<void> {
  await saveSetting(
    flags,
    tx => refuseTakenId(tx, 'careSettings', flags.id),
    true,
  );
  print(`Added the setting ${flags.id}.`);
}

export async function changeSetting(flags: SettingFlags): Promise<void> {
  await saveSetting(flags, tx => storedSetting(tx, flags.id), false);
  print(`Changed the setting ${flags.id}.`);
}
