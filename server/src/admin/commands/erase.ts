import { fullName } from '@care/contract';
import { SetupError } from '../../config/setup-error';
import type { Queries } from '../../database/engine';
import {
  eraseFromDisk,
  eraseResidentRows,
  eraseRows,
} from '../family-rights/erasure';
import {
  planForMessage,
  planForResident,
  type ErasurePlan,
  type OtherUse,
} from '../family-rights/erasure-plan';
import { residentRowOf } from '../family-rights/stored-resident';
import { withInstallation } from '../installation';
import { quoted } from '../problems';
import { commitChange } from '../records/change';
import { counted, print } from '../terminal';

interface Confirmation {
  yes?: true;
}

interface Erasure extends ErasurePlan {
  /** Null when only messages go. */
  resident: { id: string; description: string } | null;
}

const SHOWN_BY: Record<OtherUse['what'], string> = {
  message: 'the message',
  resident: 'the profile of the resident',
  setting: 'the profile of the setting',
};

function listOf(
  { resident, messages, photos }: Erasure,
  withTexts: boolean,
): string {
  const texts = messages.map(
    ({ id, status, submittedAt, authorName, text }) =>
      `  ${id}  ${submittedAt.slice(0, 10)}  ${status}  ${authorName}: ${quoted(text)}`,
  );
  return [
    resident?.description ?? [],
    `${counted(messages.length, 'message')}, with any earlier texts`,
    withTexts ? texts : [],
    counted(photos.length, 'photo'),
  ]
    .flat()
    .map(line => `  ${line}`)
    .join('\n');
}

function report(erasure: Erasure, isDone: boolean): void {
  const { resident, messages, photos, otherUses, related } = erasure;
  const isEmpty = !resident && messages.length + photos.length === 0;
  // What is erased is not printed again, because the output may be kept.
  print(
    isEmpty
      ? 'It has been erased already.'
      : `${isDone ? 'Erased' : 'This would erase for good'}:\n${listOf(erasure, !isDone)}`,
  );
  for (const { path, what, id } of otherUses)
    print(
      `The photo ${path} stays, because ${SHOWN_BY[what]} ${id} shows it too.`,
    );
  for (const { what, id } of related)
    print(
      `The ${what} ${id} stays, and may repeat the text. To erase it too, run "messages erase ${id}".`,
    );
  if (isEmpty) return;
  print(
    isDone
      ? 'Earlier backups still hold all of it.'
      : 'Nothing was changed. Add --yes to erase.',
  );
}

function erase(
  planIn: (db: Queries) => Promise<Erasure>,
  { yes }: Confirmation,
): Promise<void> {
  return withInstallation(async installation => {
    const { database } = installation;
    if (!yes) return report(await planIn(database.read), false);
    const erasure = await commitChange(database, async tx => {
      const planned = await planIn(tx);
      await eraseRows(tx, planned);
      if (planned.resident) await eraseResidentRows(tx, planned.resident.id);
      return planned;
    });
    // Report even if deleting the files fails: a second run could no longer tell which photos stay.
    await eraseFromDisk(installation).finally(() => report(erasure, true));
  });
}

export const eraseMessage = (
  typedId: string,
  flags: Confirmation,
): Promise<void> =>
  erase(async db => {
    const id = typedId.toLowerCase();
    const known = await db
      .selectFrom('messages')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!known) throw new SetupError(`There is no message ${quoted(typedId)}.`);
    return { ...(await planForMessage(db, id)), resident: null };
  }, flags);

export const eraseResident = ({
  id,
  ...flags
}: { id: string } & Confirmation): Promise<void> =>
  erase(async db => {
    const row = await residentRowOf(db, id);
    const who = flags.yes
      ? id
      : `${fullName(row)} (${id}, ${row.status}) of ${row.settingName}`;
    const description = `the resident ${who}, with their profile, family and family code`;
    const resident = row.erasedAt === null ? { id, description } : null;
    return { ...(await planForResident(db, row)), resident };
  }, flags);
