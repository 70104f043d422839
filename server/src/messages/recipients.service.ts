import { recipientOf, type Recipient, type StaffMessage } from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { InferResult } from 'kysely';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { toStaffMessage } from './message-row';

type Address = Pick<MessageRow, 'settingId' | 'familyId'>;

export const residentsOfFamilies = (db: Queries) =>
  db
    .selectFrom('families')
    .innerJoin('residents', 'residents.id', 'residentId')
    .select([
      'families.id as family',
      'residents.id',
      'familyId',
      'firstName',
      'lastName',
      'knownAs',
      'room',
      'status',
      'photoConsent',
    ])
    .where('erasedAt', 'is', null);

const findResident = (
  db: Queries,
  args: { settingId: string; familyId: string },
) =>
  residentsOfFamilies(db)
    .where('families.id', '=', args.familyId)
    .where('settingId', '=', args.settingId);

function toRecipient(
  resident: InferResult<ReturnType<typeof residentsOfFamilies>>[number],
): Recipient {
  const recipient = recipientOf(resident, resident.family);
  if (resident.familyId !== resident.family) recipient.unlinked = true;
  return recipient;
}

/** Finds the resident behind a family id. A message to all has none. */
@Injectable()
export class RecipientsService {
  constructor(private readonly database: Database) {}

  /** Refuses a family that is not in the setting. */
  async of(
    db: Queries,
    { settingId, familyId }: Address,
  ): Promise<Recipient | undefined> {
    if (familyId === null) return undefined;
    const args = { settingId, familyId };
    const [resident] = await this.database.runPrepared(findResident, args, db);
    if (resident) return toRecipient(resident);
    throw new ApiError('not_found', { message: 'Family not found' });
  }

  async presentOne(row: MessageRow): Promise<StaffMessage> {
    return toStaffMessage(row, await this.of(this.database.read, row));
  }

  /** One query, however many rows. */
  async present(rows: MessageRow[]): Promise<StaffMessage[]> {
    const familyIds = new Set(rows.flatMap(row => row.familyId ?? []));
    const residents =
      familyIds.size === 0
        ? []
        : await residentsOfFamilies(this.database.read)
            .where('families.id', 'in', [...familyIds])
            .execute();
    const byFamily = new Map<string | null, Recipient>(
      residents.map(resident => [resident.family, toRecipient(resident)]),
    );
    return rows.map(row => toStaffMessage(row, byFamily.get(row.familyId)));
  }
}
