import { fullName, isBlank, type MediaRef } from '@care/contract';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OWNER_ONLY } from '../../config/data-dir';
import { SetupError } from '../../config/setup-error';
import type { Queries } from '../../database/engine';
import type { ResidentRow } from '../../database/tables';
import { fillEmptyFolder } from '../empty-folder';
import { exportPage, type PageLanguage } from '../family-rights/export-page';
import { residentRowOf } from '../family-rights/stored-resident';
import { withInstallation } from '../installation';
import { quoted } from '../problems';
import { describeMissing, readPhotos } from '../stored-photos';
import { counted, print, warn } from '../terminal';

const PHOTO_FOLDER = 'photos';

/**
 * Only messages to the resident's present family, because the page is for the people who can read that wall.
 * As in the feed, they get no photos while consent is `none`.
 */
async function publishedPosts(
  db: Queries,
  { familyId, photoConsent }: Pick<ResidentRow, 'familyId' | 'photoConsent'>,
) {
  const rows = await db
    .selectFrom('messages')
    .select(['authorName', 'publishedAt', 'text', 'media'])
    .where('familyId', '=', familyId)
    .where('kind', '=', 'personal')
    .where('status', '=', 'published')
    .orderBy('publishedAt')
    .orderBy('id')
    .$narrowType<{ publishedAt: string }>()
    .execute();
  if (photoConsent === 'none')
    return rows
      .filter(row => !isBlank(row.text))
      .map(row => ({ ...row, paths: [] }));
  return rows.map(({ media, ...post }) => ({
    ...post,
    paths: (JSON.parse(media) as MediaRef[]).map(({ path }) => path),
  }));
}

async function codeUsedAt(db: Queries, residentId: string) {
  const use = await db
    .selectFrom('codeUses')
    .select('usedAt')
    .where('residentId', '=', residentId)
    .executeTakeFirst();
  return use?.usedAt ?? null;
}

export function exportResident(
  folder: string,
  { id, language }: { id: string; language: PageLanguage },
): Promise<void> {
  return withInstallation(async ({ database, dataDir }) => {
    const { settingId, settingName, ...resident } = await residentRowOf(
      database.read,
      id,
    );
    if (resident.erasedAt !== null)
      throw new SetupError(`The resident ${quoted(id)} has been erased.`);
    const residentName = fullName(resident);
    const posts = await publishedPosts(database.read, resident);
    const details = {
      residentName,
      settingName,
      consent: resident.photoConsentRecorded
        ? resident.photoConsent
        : 'notRecorded',
      consentSince: resident.photoConsentSince,
      codeUsedAt: await codeUsedAt(database.read, id),
    } as const;
    const paths = [...new Set(posts.flatMap(post => post.paths))];
    const page = join(folder, 'index.html');

    const missing = await fillEmptyFolder(folder, async () => {
      const mode = OWNER_ONLY.file;
      await mkdir(join(folder, PHOTO_FOLDER), { mode: OWNER_ONLY.folder });
      const lost = new Set(
        await readPhotos(
          paths.map(path => ({ path, settingId, shown: 1 })),
          dataDir,
          (path, full) =>
            writeFile(join(folder, PHOTO_FOLDER, path), full, { mode }),
        ),
      );
      const addressOf = (path: string) =>
        lost.has(path) ? null : `${PHOTO_FOLDER}/${path}`;
      const shown = posts.map(post => ({
        ...post,
        photos: post.paths.map(addressOf),
      }));
      await writeFile(
        page,
        exportPage({ ...details, posts: shown }, language),
        { mode },
      );
      return [...lost];
    });
    if (missing.length > 0)
      throw new SetupError(
        `${describeMissing(dataDir, missing)} ${page} has all the rest.`,
      );
    if (resident.photoConsent === 'none')
      warn('the photo consent is "none", so the page has no photos.');
    print(
      `Saved ${counted(posts.length, 'message')} and ${counted(paths.length, 'photo')} for the family of ${residentName}. Open ${page} in a browser.`,
    );
  });
}
