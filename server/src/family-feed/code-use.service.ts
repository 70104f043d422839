import { Injectable } from '@nestjs/common';
import { BackgroundWork } from '../common/background-work';
import { HOUR, timestamp } from '../common/time';
import { Database, OPERATOR_LOCK } from '../database/database';
import type { Queries } from '../database/engine';
import { findScope, type FamilyPass, type FeedScope } from './feed-scope';

/** A time far ahead comes from a wrong clock, and is not recent. */
const isRecent = ({ usedAt }: FeedScope): boolean =>
  usedAt !== null && Math.abs(Date.now() - Date.parse(usedAt)) < HOUR;

/** Looks again first: the code may have been replaced, or another server may have been quicker. */
async function saveUse(tx: Queries, pass: FamilyPass): Promise<void> {
  const scope = await findScope(tx, pass).executeTakeFirst();
  if (!scope || isRecent(scope)) return;
  const use = { familyCode: pass.familyCode, usedAt: timestamp() };
  await tx
    .insertInto('codeUses')
    .values({ residentId: scope.residentId, ...use })
    .onConflict(known => known.column('residentId').doUpdateSet(use))
    .execute();
}

/** Records when a family code was last used, at most once an hour. No read waits for that, or fails with it. */
@Injectable()
export class CodeUseService {
  /** The residents whose write is under way. A family's page asks for many photos at once. */
  private readonly saving = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly background: BackgroundWork,
  ) {}

  note(pass: FamilyPass, scope: FeedScope): void {
    const { residentId } = scope;
    if (isRecent(scope) || this.saving.has(residentId)) return;
    this.saving.add(residentId);
    const locks = { shared: OPERATOR_LOCK, exclusive: [`code ${residentId}`] };
    this.background.start("Recording a family code's use", async () => {
      try {
        await this.database.write(tx => saveUse(tx, pass), locks);
      } finally {
        this.saving.delete(residentId);
      }
    });
  }
}
