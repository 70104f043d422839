import {
  inRoomOrder,
  photoUrlOf,
  searchResidents,
  seesFamilyCodes,
  type RosterEntry,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { RosterQueryDto } from './dto/roster-query.dto';

type Viewer = Pick<SettingMember, 'settingId' | 'role'>;

@Injectable()
export class ResidentsService {
  constructor(private readonly database: Database) {}

  /** The whole roster or all matches, in the order of the app's own search. */
  async search(
    viewer: Viewer,
    { status, q = '' }: RosterQueryDto,
  ): Promise<RosterEntry[]> {
    return searchResidents(inRoomOrder(await this.load(viewer)), q)
      .filter(({ resident }) => !status || resident.status === status)
      .map(({ resident, match }) =>
        match ? { ...resident, match } : resident,
      );
  }

  async profile(viewer: Viewer, id: string): Promise<RosterEntry> {
    const [resident] = await this.load(viewer, { 'residents.id': id });
    if (!resident) throw new ApiError('not_found');
    return resident;
  }

  private async load(
    { settingId, role }: Viewer,
    filter: { 'residents.id'?: string } = {},
  ): Promise<RosterEntry[]> {
    const rows = await rosterQuery(this.database.read, settingId)
      .where(eb => eb.and(filter))
      .execute();
    return rows.map(row => ({
      id: row.id,
      settingId,
      firstName: row.firstName,
      lastName: row.lastName,
      knownAs: row.knownAs,
      room: row.room,
      unit: row.unit,
      birthDate: row.birthDate,
      photoUrl: row.photoPath && photoUrlOf(row.photoPath),
      photoConsent: row.photoConsent,
      photoConsentRecorded: row.photoConsentRecorded === 1,
      photoConsentSince: row.photoConsentSince,
      status: row.status,
      familyId: row.familyId,
      memberNames: JSON.parse(row.memberNames ?? '[]') as string[],
      familyCode: seesFamilyCodes(role, row.contributorSeesCodes === 1)
        ? row.familyCode
        : undefined,
      lastMessageAt: row.lastMessageAt,
      awaitsReview: row.waitingFor !== null,
      addedAt: row.addedAt,
      codeLastUsedAt: row.usedAt,
      codeNotUsedYet: row.usedCode === null,
    }));
  }
}

/** It reads one index entry for each family's wall, and the review queue once, so older messages cost it nothing. */
export function rosterQuery(db: Database['read'], settingId: string) {
  const waiting = db
    .selectFrom('messages')
    .select('familyId as waitingFor')
    .distinct()
    .where('settingId', '=', settingId)
    .where('status', '=', sql.lit('pending_review'));
  return db
    .selectFrom('residents')
    .innerJoin('careSettings', 'careSettings.id', 'settingId')
    .leftJoin('families', 'families.id', 'familyId')
    .leftJoin(waiting.as('waiting'), 'waitingFor', 'familyId')
    .leftJoin('codeUses', join =>
      join
        .onRef('codeUses.residentId', '=', 'residents.id')
        .onRef('codeUses.familyCode', '=', 'residents.familyCode'),
    )
    .selectAll('residents')
    .select(['usedAt', 'codeUses.familyCode as usedCode'])
    .select(['memberNames', 'contributorSeesCodes', 'waitingFor'])
    .select(eb =>
      eb
        .selectFrom('messages')
        .select('publishedAt')
        .whereRef('messages.familyId', '=', 'residents.familyId')
        .where('messages.status', '=', sql.lit('published'))
        .where('kind', '=', sql.lit('personal'))
        .orderBy('publishedAt', 'desc')
        .limit(sql.lit(1))
        .as('lastMessageAt'),
    )
    .where('settingId', '=', settingId)
    .where('erasedAt', 'is', null);
}
