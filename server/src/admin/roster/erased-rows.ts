// A roster need not have ids. So an erasure keeps hashes of the other things by which a row finds a resident.
import { nameKeys } from '@care/contract';
import { digestOf } from '../../common/secret-token';
import type { Queries } from '../../database/engine';
import type { ImportReport } from '../records/import-report';
import type { ResidentRecord } from '../records/resident-changes';
import { erasedResidentIds, erasedWarning } from '../records/without-erased';
import type { RosterRow } from './read-roster';

type Person = Pick<
  RosterRow,
  'firstName' | 'lastName' | 'birthDate' | 'familyCode'
>;

function hashesOf(settingId: string, person: Person): string[] {
  const { birthDate, familyCode } = person;
  const keys = nameKeys(person).map(name => `${name} ${birthDate ?? ''}`);
  return [...keys, ...(familyCode ? [familyCode] : [])].map(key =>
    digestOf(`${settingId} ${key}`),
  );
}

export async function rememberErased(
  tx: Queries,
  resident: Person & { settingId: string },
): Promise<void> {
  for (const subject of hashesOf(resident.settingId, resident))
    await tx
      .insertInto('safeguards')
      .values({ field: 'erased', subject, assumed: 0 })
      .onConflict(known => known.doNothing())
      .execute();
}

/** Warns of each row that it leaves out. A row that may mean one of `stored`, such as someone who was added again, stays. */
export async function withoutErasedRows(
  tx: Queries,
  rows: RosterRow[],
  settingId: string,
  stored: ResidentRecord[],
  { warnings }: ImportReport,
): Promise<RosterRow[]> {
  const erasedIds = await erasedResidentIds(tx);
  if (erasedIds.size === 0) return rows;
  const marks = await tx
    .selectFrom('safeguards')
    .select('subject')
    .where('field', '=', 'erased')
    .execute();
  const erased = new Set(marks.map(mark => mark.subject));
  const storedIds = new Set(stored.map(resident => resident.id));
  const storedHashes = new Set(
    stored.flatMap(resident => hashesOf(settingId, resident)),
  );

  function warningFor({ id = '', ...row }: RosterRow): string | null {
    if (erasedIds.has(id)) return erasedWarning(id);
    const hashes = hashesOf(settingId, row);
    const isStored =
      storedIds.has(id) || hashes.some(hash => storedHashes.has(hash));
    return !isStored && hashes.some(hash => erased.has(hash))
      ? `${row.place} describes a resident who was erased, so it was skipped. Remove it from the file. If it is a newcomer, use "resident add" first.`
      : null;
  }

  return rows.filter(row => {
    const warning = warningFor(row);
    if (warning) warnings.push(warning);
    return !warning;
  });
}
