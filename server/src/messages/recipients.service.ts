import {
  recipientOf,
  recipientProblem,
  type Recipient,
  type StaffMessage,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { toStaffMessage } from './message-view';

const residentsOfFamilies = (db: Queries) =>
  db
    .selectFrom('families')
    .innerJoin('residents', 'residents.id', 'residentId')
    .select([
      'residents.id',
      'firstName',
      'lastName',
      'knownAs',
      'room',
      'status',
      'photoConsent',
    ]);

const findResident = (
  db: Queries,
  args: { settingId: string; familyId: string },
) =>
  residentsOfFamilies(db)
    .select('familyId')
    .where('families.id', '=', args.familyId)
    .where('settingId', '=', args.settingId);

/** Finds the resident behind a family id. */
@Injectable()
export class RecipientsService {
  constructor(private readonly database: Database) {}

  /** Refuses a family that is not in the setting. */
  async of(settingId: string, familyId: string): Promise<Recipient> {
    return recipientOf(await this.resident(settingId, familyId), familyId);
  }

  /** Also refuses a family that may not get new messages. */
  async reachable(
    settingId: string,
    familyId: string,
    tx?: Queries,
  ): Promise<Recipient> {
    const resident = await this.resident(settingId, familyId, tx);
    if (recipientProblem(resident) === 'deactivated')
      throw new ApiError('resident_deactivated');
    if (resident.familyId !== familyId)
      throw new ApiError('not_found', {
        message: 'This family is no longer linked to the resident',
      });
    return recipientOf(resident, familyId);
  }

  async presentOne(row: MessageRow): Promise<StaffMessage> {
    const { settingId, familyId } = row;
    const recipient =
      familyId === null ? undefined : await this.of(settingId, familyId);
    return toStaffMessage(row, recipient);
  }

  /** One query, however many rows. */
  async present(rows: MessageRow[]): Promise<StaffMessage[]> {
    const familyIds = new Set(rows.flatMap(row => row.familyId ?? []));
    const residents =
      familyIds.size === 0
        ? []
        : await residentsOfFamilies(this.database.read)
            .select('families.id as family')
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

  private async resident(settingId: string, familyId: string, tx?: Queries) {
    const args = { settingId, familyId };
    const [resident] = await this.database.runPrepared(findResident, args, tx);
    if (resident) return resident;
    throw new ApiError('not_found', { message: 'Family not found' });
  }
}
