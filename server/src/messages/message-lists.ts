// The views of `GET /messages`. Each reads one page from an index of its own.

import type { Ability } from '@care/contract';
import { sql } from 'kysely';
import type { SettingMember } from '../access/callers';
import type { Queries } from '../database/engine';
import type { QueryTemplate } from '../database/prepared-query';
import type { MessageRow } from '../database/tables';
import { IS_TURNED_DOWN_UNSEEN, selectMessages } from './message-queries';
import {
  pageFrom,
  type Messages,
  type Position,
  type TimeColumn,
} from './paging';

type ListArgs = Position & Pick<SettingMember, 'settingId' | 'userId'>;

interface MessageList {
  ability: Ability;
  column: TimeColumn;
  direction: 'asc' | 'desc';
  template: QueryTemplate<ListArgs, MessageRow>;
}

const list = (
  ability: Ability,
  column: TimeColumn,
  direction: MessageList['direction'],
  narrow: (
    messages: Messages<MessageRow>,
    args: ListArgs,
  ) => Messages<MessageRow>,
): MessageList => ({
  ability,
  column,
  direction,
  template: (db: Queries, args: ListArgs) =>
    pageFrom(narrow(selectMessages(db), args), column, direction, args).where(
      'settingId',
      '=',
      args.settingId,
    ),
});

export const MESSAGE_LISTS = {
  review: list('moderate', 'submittedAt', 'asc', messages =>
    messages.where('status', '=', sql.lit('pending_review')),
  ),
  handled: list('moderate', 'handledAt', 'desc', messages =>
    messages.where('handledAt', 'is not', null),
  ),
  mine: list('take_part', 'submittedAt', 'desc', (messages, { userId }) =>
    messages.where('authorId', '=', userId).where('idOnly', '=', sql.lit(0)),
  ),
  unseen: list('take_part', 'handledAt', 'desc', (messages, { userId }) =>
    messages.where('authorId', '=', userId).where(IS_TURNED_DOWN_UNSEEN),
  ),
};

export type ListView = keyof typeof MESSAGE_LISTS;
