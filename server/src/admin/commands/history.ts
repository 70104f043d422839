import type { HistoryEntry } from '@care/contract';
import { SetupError } from '../../config/setup-error';
import { historyOf } from '../../messages/message-history';
import { withInstallation } from '../installation';
import { quoted } from '../problems';
import { printColumns } from '../terminal';

const PAST_TENSE: Record<HistoryEntry['action'], string> = {
  submit: 'submitted',
  edit: 'edited',
  approve: 'approved',
  reject: 'rejected',
  remove: 'removed',
  withdraw: 'withdrawn',
};

const describeEdit = ({
  textBefore,
  photosRemoved,
  photosAdded,
}: HistoryEntry) =>
  [
    photosRemoved > 0 && `photos taken out: ${photosRemoved}`,
    photosAdded > 0 && `photos added: ${photosAdded}`,
    textBefore !== null && `text before: ${JSON.stringify(textBefore)}`,
  ]
    .filter(Boolean)
    .join(', ');

export async function printHistory(messageId: string): Promise<void> {
  const entries = await withInstallation(({ database }) =>
    historyOf(database.read, messageId),
  );
  if (!entries)
    throw new SetupError(`There is no message ${quoted(messageId)}.`);
  printColumns(
    entries.map(entry => [
      entry.at,
      PAST_TENSE[entry.action],
      `${entry.actorName} (${entry.actorId})`,
      describeEdit(entry),
    ]),
  );
}
