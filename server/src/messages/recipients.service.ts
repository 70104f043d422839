import { recipientOf, type Recipient, type StaffMessage } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { toStaffMessage } from './message-row';

type Address = Pick<MessageRow, 'settingId' | 'familyId'>;

const residentsOfFamilies = (db: Queries) =>
  db
    .selectFrom('families')
    .innerJoin('residents', 'residents.id', 'residentId')
    .select([
      'families.id as family',
      'residents.id',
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
    .select('familyId')
    .where('families.id', '=', args.familyId)
    .where('settingId', '=', args.settingId);

/** Finds the resident behind a family id. A message to all has none. */
@Injectable()
export class RecipientsService {
  constructor(private readonly database: Database) {}

  /** Refuses a family that is not in the setting. */
  async of(db: Queries, address: Address): Promise<Recipient | undefined> {
    const resident = await this.resident(db, address);
    return resident && recipientOf(resident, resident.family);
  }

  /** Also refuses a family that the resident no longer has. */
  async linked(db: Queries, address: Address): Promise<Recipient | undefined> {
    const resident = await this.resident(db, address);
    if (resident && resident.familyId !== resident.family)
      throw new ApiError('not_found', {
        message: 'This family is no longer linked to the resident',
      });
    return resident && recipientOf(resident, resident.family);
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
      residents.map(resident => [
        resident.family,
        recipientOf(resident, resident.family),
      ]),
    );
    return rows.map(row => toStaffMessage(row, byFamily.get(row.familyId)));
  }

  private async resident(db: Queries, { settingId, familyId }: Address) {
    if (familyId === null) return undefined;
    const args = { settingId, familyId };
    const [resident] = await this.database.runPrepared(findResident, args, db);
    if (resident) return resident;
    throw new ApiError('not_found', { message: 'Family not found' });
  }
}
