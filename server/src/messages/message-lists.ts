// The views of `GET /messages` that come newest first. Each reads one page from an index of its own.

import { sql } from 'kysely';
import type { SettingMember } from '../access/callers';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { IS_TURNED_DOWN_UNSEEN, selectMessages } from './message-queries';
import {
  pageFrom,
  type Messages,
  type Position,
  type TimeColumn,
} from './paging';

type ListArgs = Position & Pick<SettingMember, 'settingId' | 'userId'>;

const list = (
  column: TimeColumn,
  narrow: (
    messages: Messages<MessageRow>,
    args: ListArgs,
  ) => Messages<MessageRow>,
) => ({
  column,
  template: (db: Queries, args: ListArgs) =>
    pageFrom(narrow(selectMessages(db), args), column, args).where(
      'settingId',
      '=',
      args.settingId,
    ),
});

export const MESSAGE_LISTS = {
  handled: list('handledAt', messages =>
    messages.where('handledAt', 'is not', null),
  ),
  mine: list('submittedAt', (messages, { userId }) =>
    messages.where('authorId', '=', userId).where('idOnly', '=', sql.lit(0)),
  ),
  unseen: list('handledAt', (messages, { userId }) =>
    messages.where('authorId', '=', userId).where(IS_TURNED_DOWN_UNSEEN),
  ),
};
