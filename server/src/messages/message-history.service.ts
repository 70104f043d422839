import type { Database } from '../database/database';
import { historyOf, recordEvent } from './message-history';

export type { HistoryEntry } from '@care/contract';

export class MessageHistoryService {
  constructor(private readonly database: Database) {}

  record = recordEvent;

  entriesOf(messageId: string) {
    return historyOf(this.database.read, messageId);
  }
}
