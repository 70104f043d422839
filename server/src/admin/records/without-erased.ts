// No import brings back an erased resident, their family or a message to it.
import type { Queries } from '../../database/engine';
import { selectByKeys } from '../../database/batches';
import type { CheckedRecords } from './check-records';
import type { ImportReport } from './import-report';

export async function erasedResidentIds(tx: Queries): Promise<Set<string>> {
  const rows = await tx
    .selectFrom('residents')
    .select('id')
    .where('erasedAt', 'is not', null)
    .execute();
  return new Set(rows.map(row => row.id));
}

export const erasedWarning = (id: string): string =>
  `the resident ${id} was erased, so what the file says of them was skipped. Remove it from the file; a new person needs a new id.`;

export async function withoutErased(
  tx: Queries,
  records: CheckedRecords,
  report: ImportReport,
): Promise<CheckedRecords> {
  const erased = await erasedResidentIds(tx);
  if (erased.size === 0) return records;
  const storedFamilies = await selectByKeys([...erased], ids =>
    tx
      .selectFrom('families')
      .select(['id', 'residentId'])
      .where('residentId', 'in', ids),
  );
  const residentOf = new Map(
    [...records.families, ...storedFamilies].map(row => [
      row.id,
      row.residentId,
    ]),
  );

  const skipped = new Set<string>();
  function stays(residentId = ''): boolean {
    if (erased.has(residentId)) skipped.add(residentId);
    return !erased.has(residentId);
  }
  const rest = {
    ...records,
    residents: records.residents.filter(({ id }) => stays(id)),
    families: records.families.filter(({ id }) => stays(residentOf.get(id))),
    messages: records.messages.filter(({ familyId }) =>
      stays(residentOf.get(familyId ?? '')),
    ),
  };
  for (const id of skipped) report.warnings.push(erasedWarning(id));
  return rest;
}
