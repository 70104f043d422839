// Works out what an erasure takes, and what it has to leave.
import type { Queries } from '../../database/engine';
import { isProfilePhoto, messagesShowingIt } from '../../media/photo-uses';
import { selectByKeys } from '../records/batches';

/** Something outside the erasure that shows one of its photos. */
export interface OtherUse {
  path: string;
  what: 'message' | 'resident' | 'setting';
  id: string;
}

export interface ErasurePlan {
  messages: Awaited<ReturnType<typeof summariesBy>>;
  /** The photos that go. */
  photos: string[];
  otherUses: OtherUse[];
}

const summariesBy = (
  db: Queries,
  column: 'id' | 'familyId' | 'replacedBy',
  keys: string[],
) =>
  selectByKeys(keys, batch =>
    db
      .selectFrom('messages')
      .select(['id', 'status', 'submittedAt', 'authorName', 'text'])
      .where(column, 'in', batch)
      .where('idOnly', '=', 0)
      .orderBy('submittedAt'),
  );

/** A message that was corrected holds an earlier text of its correction. */
async function withEarlierVersions(
  db: Queries,
  messages: ErasurePlan['messages'],
) {
  const found = new Map(messages.map(message => [message.id, message]));
  for (let latest = [...found.keys()]; latest.length > 0;) {
    const earlier = await summariesBy(db, 'replacedBy', latest);
    latest = earlier.map(({ id }) => id).filter(id => !found.has(id));
    for (const message of earlier) found.set(message.id, message);
  }
  return [...found.values()];
}

/** Those that they show, and those that an edit took out. */
async function photosOf(db: Queries, messageIds: string[]): Promise<string[]> {
  const rows = await selectByKeys(messageIds, ids =>
    db
      .selectFrom('messagePhotos')
      .select('path')
      .where('messageId', 'in', ids)
      .union(
        db
          .selectFrom('droppedPhotos')
          .select('path')
          .where('messageId', 'in', ids),
      ),
  );
  return rows.map(({ path }) => path);
}

async function usesOf(db: Queries, paths: string[]): Promise<OtherUse[]> {
  const inMessages = await selectByKeys(paths, batch =>
    db
      .selectFrom('messagePhotos')
      .select(['path', 'messageId as id'])
      .where('path', 'in', batch),
  );
  const inProfiles = (table: 'residents' | 'careSettings') =>
    selectByKeys(paths, batch =>
      db
        .selectFrom(table)
        .select(['photoPath as path', 'id'])
        .where('photoPath', 'in', batch)
        .$narrowType<{ path: string }>(),
    );
  const as = (what: OtherUse['what'], rows: Omit<OtherUse, 'what'>[]) =>
    rows.map(row => ({ ...row, what }));
  return [
    ...as('message', inMessages),
    ...as('resident', await inProfiles('residents')),
    ...as('setting', await inProfiles('careSettings')),
  ];
}

async function plan(
  db: Queries,
  chosen: ErasurePlan['messages'],
  profile?: { residentId: string; photos: string[] },
): Promise<ErasurePlan> {
  const messages = await withEarlierVersions(db, chosen);
  const ids = new Set(messages.map(({ id }) => id));
  const paths = [
    ...new Set([...(await photosOf(db, [...ids])), ...(profile?.photos ?? [])]),
  ];
  const goesToo = ({ what, id }: OtherUse) =>
    what === 'message'
      ? ids.has(id)
      : what === 'resident' && id === profile?.residentId;
  const otherUses = (await usesOf(db, paths)).filter(use => !goesToo(use));
  const staying = new Set(otherUses.map(({ path }) => path));
  return {
    messages,
    photos: paths.filter(path => !staying.has(path)),
    otherUses,
  };
}

export const planForMessage = async (
  db: Queries,
  id: string,
): Promise<ErasurePlan> => plan(db, await summariesBy(db, 'id', [id]));

/** Nothing records whose they were, and nothing can show them again, so any of them may be this resident's. */
async function replacedProfilePhotos(
  db: Queries,
  settingId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('photos')
    .select('path')
    .where('settingId', '=', settingId)
    .where('ready', '=', 1)
    .where(eb =>
      eb.not(
        eb.or([
          eb.exists(
            eb
              .selectFrom('photoUploaders')
              .select('userId')
              .whereRef('photoUploaders.path', '=', 'photos.path'),
          ),
          eb.exists(messagesShowingIt(eb)),
          isProfilePhoto(eb),
        ]),
      ),
    )
    .execute();
  return rows.map(({ path }) => path);
}

export async function planForResident(
  db: Queries,
  resident: { id: string; settingId: string; photoPath: string | null },
): Promise<ErasurePlan> {
  // An import may have given the resident another family, so there can be several.
  const families = await db
    .selectFrom('families')
    .select('id')
    .where('residentId', '=', resident.id)
    .execute();
  const messages = await summariesBy(
    db,
    'familyId',
    families.map(({ id }) => id),
  );
  const photos = await replacedProfilePhotos(db, resident.settingId);
  if (resident.photoPath !== null) photos.push(resident.photoPath);
  return plan(db, messages, { residentId: resident.id, photos });
}
