import { can, type Ability } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import type { SettingMember, SettingVisitor } from '../access/callers';
import { ApiError } from '../common/api-error';
import { Database, OPERATOR_LOCK } from '../database/database';
import type { Locks, Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { readableBy } from './message-access';
import { findMessage } from './message-queries';

type Caller = Pick<SettingVisitor, 'userId' | 'settingId'>;

const findMember = (db: Queries, { userId, settingId }: Caller) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'settingId', 'role'])
    .where('userId', '=', userId)
    .where('settingId', '=', settingId)
    .where('active', '=', sql.lit(1));

const locksOf = (ids: string[]): Locks => ({
  shared: OPERATOR_LOCK,
  exclusive: ids.map(id => `message ${id}`),
});

/**
 * The transaction of every write to messages. It waits for the operator's command and for other writes to the same ids,
 * and only then reads the caller's role: what the guard read may be out of date by that time.
 * Whatever else the write depends on must be read through `tx` too.
 */
@Injectable()
export class MessageTransactions {
  constructor(private readonly database: Database) {}

  /** The ids need not be stored yet. */
  withIds<Result>(
    caller: Caller,
    ability: Ability,
    ids: string[],
    work: (tx: Queries, member: SettingMember) => Promise<Result>,
  ): Promise<Result> {
    return this.withLocks(caller, ability, locksOf(ids), work);
  }

  /** For a stored message that the caller may read. With `alone`, no other write to any message runs meanwhile. */
  withMessage<Result>(
    caller: Caller,
    ability: Ability,
    id: string,
    work: (
      tx: Queries,
      member: SettingMember,
      row: MessageRow,
    ) => Promise<Result>,
    { alone = false } = {},
  ): Promise<Result> {
    const locks = alone ? { exclusive: [OPERATOR_LOCK] } : locksOf([id]);
    return this.withLocks(caller, ability, locks, async (tx, member) => {
      const [row] = await this.database.runPrepared(findMessage, { id }, tx);
      return work(tx, member, readableBy(member, row));
    });
  }

  private withLocks<Result>(
    caller: Caller,
    ability: Ability,
    locks: Locks,
    work: (tx: Queries, member: SettingMember) => Promise<Result>,
  ): Promise<Result> {
    return this.database.write(async tx => {
      const [member] = await this.database.runPrepared(findMember, caller, tx);
      if (!member) throw new ApiError('not_member');
      if (!can(member.role, ability)) throw new ApiError('forbidden');
      return work(tx, member);
    }, locks);
  }
}
