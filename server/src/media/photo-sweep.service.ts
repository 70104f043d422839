import { Injectable } from '@nestjs/common';
import type { ExpressionBuilder } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { DAY, timestamp } from '../common/time';
import { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { PhotoFiles } from './photo-files';
import { isProfilePhoto, messagesShowingIt } from './photo-uses';

const KEPT_UNUSED = 30 * DAY;
/** Few enough that requests get their turn between two batches. */
const BATCH = 500;

/** Set on a photo, this hides it at once. If its files outlast a crash, the next sweep takes them. */
export const ERASED_PHOTO = {
  ready: 0,
  touchedAt: new Date(0).toISOString(),
} as const;

const isAbandoned = (eb: ExpressionBuilder<Tables, 'photos'>) =>
  eb.and([
    eb('touchedAt', '<', timestamp(-KEPT_UNUSED)),
    eb.not(eb.exists(messagesShowingIt(eb))),
    eb.not(isProfilePhoto(eb)),
  ]);

/** Removes uploads that nothing shows. */
@Injectable()
export class PhotoSweepService {
  constructor(
    private readonly database: Database,
    private readonly files: PhotoFiles,
  ) {}

  /** Returns how many photos it removed. */
  async sweep(stopping?: AbortSignal): Promise<number> {
    await this.files.removeLeftovers(DAY);
    let removed = 0;
    let after: string | undefined = '';
    while (after !== undefined && !stopping?.aborted) {
      const batch = await this.batchAfter(after);
      for (const { path, abandoned } of batch)
        if (abandoned && (await this.removeIfAbandoned(path))) removed += 1;
      after = batch.at(-1)?.path;
      await setImmediate();
    }
    return removed;
  }

  /** Removes the files of erased photos now. */
  async removeErased(): Promise<void> {
    const erased = await this.database.read
      .selectFrom('photos')
      .select('path')
      .where('touchedAt', '=', ERASED_PHOTO.touchedAt)
      .execute();
    for (const { path } of erased) await this.removeIfAbandoned(path);
  }

  private batchAfter(path: string) {
    return this.database.read
      .selectFrom('photos')
      .select(eb => ['path', isAbandoned(eb).as('abandoned')])
      .where('path', '>', path)
      .orderBy('path')
      .limit(BATCH)
      .execute();
  }

  /**
   * The first write stops messages from attaching the photo, so a crash cannot leave a message whose files are gone.
   * The second removes the files while the row is locked, so a new upload of the same photo writes its files afterwards.
   */
  private async removeIfAbandoned(path: string): Promise<boolean> {
    await this.database.write(tx =>
      tx
        .updateTable('photos')
        .set({ ready: 0 })
        .where('path', '=', path)
        .where(isAbandoned)
        .execute(),
    );
    return this.database.write(async tx => {
      const gone = await tx
        .deleteFrom('photos')
        .where('path', '=', path)
        .where('ready', '=', 0)
        .where(isAbandoned)
        .returning('path')
        .executeTakeFirst();
      if (gone) this.files.remove(path);
      return gone !== undefined;
    });
  }
}
