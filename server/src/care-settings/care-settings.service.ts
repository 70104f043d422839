import { photoUrlOf, type CareSetting } from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';

@Injectable()
export class CareSettingsService {
  constructor(private readonly database: Database) {}

  async profile(member: SettingMember, id: string): Promise<CareSetting> {
    if (id !== member.settingId) throw new ApiError('not_found');
    const { photoPath, contributorSeesCodes, ...texts } =
      await this.database.read
        .selectFrom('careSettings')
        .select([
          'id',
          'name',
          'photoPath',
          'description',
          'visitingHours',
          'familyContact',
          'contributorSeesCodes',
        ])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
    return {
      ...texts,
      photoUrl: photoPath && photoUrlOf(photoPath),
      contributorSeesCodes: contributorSeesCodes === 1,
    };
  }
}
