import { CompiledQuery } from 'kysely';
import { MESSAGE_LISTS } from '../src/messages/message-lists';
import { NEWEST } from '../src/messages/paging';
import {
  findLastMark,
  listOthers,
  listUrgent,
} from '../src/messages/review-queue';
import { homeForEachTest } from './support/suite';

const home = homeForEachTest();

async function planOf(template) {
  const { read } = home.standIn.database;
  const args = {
    ...NEWEST,
    settingId: 'maple',
    userId: 'ada',
    lastMark: '',
  };
  const { sql, parameters } = template(read, args).compile();
  const { rows } = await read.executeQuery(
    CompiledQuery.raw(`explain query plan ${sql}`, parameters),
  );
  return rows;
}

test.each([
  ['handled', 'handledMessages'],
  ['mine', 'ownMessages'],
  ['unseen', 'unseenBadNews'],
])('a page of %s is read from %s, without sorting', async (view, index) => {
  expect(await planOf(MESSAGE_LISTS[view].template)).toMatchObject([
    { detail: expect.stringContaining(index) },
  ]);
});

test.each([
  ['last mark', 'urgentQueue', findLastMark],
  ['urgent part', 'urgentQueue', listUrgent],
  ['other part', 'reviewQueue', listOthers],
])(
  "the review queue's %s is read from %s, without sorting",
  async (_, index, template) => {
    expect(await planOf(template)).toMatchObject([
      { detail: expect.stringContaining(index) },
    ]);
  },
);
