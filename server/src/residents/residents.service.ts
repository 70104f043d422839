import { residentFinder, seesFamilyCodes, type Resident } from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { RosterQueryDto } from './dto/roster-query.dto';
import { toResident } from './resident-view';

type Viewer = Pick<SettingMember, 'settingId' | 'role'>;

@Injectable()
export class ResidentsService {
  constructor(private readonly database: Database) {}

  /** The whole roster or all matches, in the order of the app's own search. */
  async search(
    viewer: Viewer,
    { status, q }: RosterQueryDto,
  ): Promise<Resident[]> {
    const residents = await this.load(viewer, status ? { status } : {});
    return residentFinder(residents)(q ?? '');
  }

  async profile(viewer: Viewer, id: string): Promise<Resident> {
    const [resident] = await this.load(viewer, { 'residents.id': id });
    if (!resident) throw new ApiError('not_found');
    return resident;
  }

  private async load(
    { settingId, role }: Viewer,
    filter: { status?: Resident['status']; 'residents.id'?: string },
  ): Promise<Resident[]> {
    const rows = await this.database.read
      .selectFrom('residents')
      .innerJoin('careSettings', 'careSettings.id', 'settingId')
      .leftJoin('families', 'families.id', 'familyId')
      .selectAll('residents')
      .select(['memberNames', 'contributorSeesCodes'])
      .where(eb => eb.and({ settingId, ...filter }))
      .execute();
    return rows.map(row =>
      seesFamilyCodes(role, row.contributorSeesCodes === 1)
        ? toResident(row)
        : { ...toResident(row), familyCode: undefined },
    );
  }
}
