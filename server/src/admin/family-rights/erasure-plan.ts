// Works out what an erasure takes, and what it has to leave.
import type { Queries } from '../../database/engine';
import { isProfilePhoto, messagesShowingIt } from '../../media/photo-uses';
import { selectByKeys } from '../../database/batches';
import { relatedMessages, type RelatedMessage } from './related-messages';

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
  related: RelatedMessage[];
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

/** The photos that the messages show, and those that an edit took out of them. */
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
  return [
    ...rows.map(({ path }) => path),
    ...(await droppedByFirstRelease(db, messageIds)),
  ];
}

/** A setting's photos that no message and no profile shows. */
const unshownPhotos = (db: Queries, settingId: string) =>
  db
    .selectFrom('photos')
    .select('path')
    .where('settingId', '=', settingId)
    .where('ready', '=', 1)
    .where(eb =>
      eb.not(eb.or([eb.exists(messagesShowingIt(eb)), isProfilePhoto(eb)])),
    );

/**
 * Release 1.0.0 did not record which photos an edit took out. So if it may have edited one of these messages,
 * every photo from its time that nothing shows may be theirs. A phone that still needs one uploads it again.
 */
async function droppedByFirstRelease(
  db: Queries,
  messageIds: string[],
): Promise<string[]> {
  const upgradedAt = db
    .selectFrom('migrations')
    .select('appliedAt')
    .where('version', '=', 2);
  const settings = await selectByKeys(messageIds, ids =>
    db
      .selectFrom('messages')
      .select('settingId')
      .distinct()
      .where('id', 'in', ids)
      .where('editedAt', 'is not', null)
      .where('submittedAt', '<', upgradedAt),
  );
  const paths: string[] = [];
  for (const { settingId } of settings) {
    const rows = await unshownPhotos(db, settingId)
      .where('touchedAt', '<', upgradedAt)
      .execute();
    paths.push(...rows.map(({ path }) => path));
  }
  return paths;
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
    related: await relatedMessages(db, [...ids]),
  };
}

export async function planForMessage(
  db: Queries,
  id: string,
): Promise<ErasurePlan> {
  const chosen = await summariesBy(db, 'id', [id]);
  if (chosen.length > 0) return plan(db, chosen);
  // It is erased already, but its corrections and copies may still be there.
  const related = await relatedMessages(db, [id]);
  return { messages: [], photos: [], otherUses: [], related };
}

/** Nothing records whose profile a replaced photo was on, so any of them may be this resident's. None can be shown again. */
async function replacedProfilePhotos(
  db: Queries,
  settingId: string,
): Promise<string[]> {
  const rows = await unshownPhotos(db, settingId)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('photoUploaders')
            .select('userId')
            .whereRef('photoUploaders.path', '=', 'photos.path'),
        ),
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
