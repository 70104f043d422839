import { SetupError } from '../../config/setup-error';
import type { Queries } from '../../database/engine';
import { quoted } from '../problems';

/** Also finds a resident who has been erased. */
export async function residentRowOf(db: Queries, id: string) {
  const resident = await db
    .selectFrom('residents')
    .innerJoin('careSettings', 'careSettings.id', 'settingId')
    .selectAll('residents')
    .select('careSettings.name as settingName')
    .where('residents.id', '=', id)
    .executeTakeFirst();
  if (resident) return resident;
  throw new SetupError(`There is no resident ${quoted(id)}.`);
}
