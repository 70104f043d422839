import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { timestamp } from '../common/time';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { AccessTokenClaims } from './access-token.service';
import type { SettingVisitor } from './callers';

const findVisitor = (
  db: Queries,
  args: { signInId: string; settingId: string; now: string },
) =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.userId', '=', 'users.id')
        .on('memberships.settingId', '=', args.settingId)
        .on('memberships.active', '=', sql.lit(1)),
    )
    .select(['signIns.userId', 'displayName', 'role', 'sendOnly'])
    .where('signIns.id', '=', args.signInId)
    .where('expiresAt', '>', args.now);

@Injectable()
export class CallerService {
  constructor(private readonly database: Database) {}

  /** Whose sign-in it is, and their role in the setting; null once it has ended. */
  async visitorOf(
    claims: AccessTokenClaims,
    settingId: string,
  ): Promise<SettingVisitor | null> {
    const args = { signInId: claims.sid, settingId, now: timestamp() };
    const [found] = await this.database.runPrepared(findVisitor, args);
    if (!found) return null;
    const { userId, displayName, role } = found;
    const sendOnly = found.sendOnly === 1 || claims.sendOnly === true;
    return { userId, displayName, settingId, role, sendOnly };
  }
}
