// A restore brings back removed posts and old family codes, so the family feed stays shut until the operator opens it.
import type { Queries } from './engine';

export async function isFeedPaused(db: Queries): Promise<boolean> {
  const { feedPaused } = await db
    .selectFrom('installation')
    .select('feedPaused')
    .executeTakeFirstOrThrow();
  return feedPaused === 1;
}

export async function setFeedPaused(
  tx: Queries,
  paused: boolean,
): Promise<void> {
  await tx
    .updateTable('installation')
    .set({ feedPaused: paused ? 1 : 0 })
    .execute();
}
