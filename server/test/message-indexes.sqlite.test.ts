import { CompiledQuery } from 'kysely';
import { MESSAGE_LISTS } from '../src/messages/message-lists';
import { NEWEST } from '../src/messages/paging';
import { homeForEachTest } from './support/suite';

const home = homeForEachTest();

test.each([
  ['review', 'reviewQueue'],
  ['handled', 'handledMessages'],
  ['mine', 'ownMessages'],
  ['unseen', 'unseenBadNews'],
])('a page of %s is read from %s, without sorting', async (view, index) => {
  const { read } = home.standIn.database;
  const args = { ...NEWEST, settingId: 'maple', userId: 'ada' };
  const { sql, parameters } = MESSAGE_LISTS[view]
    .template(read, args)
    .compile();
  const { rows } = await read.executeQuery(
    CompiledQuery.raw(`explain query plan ${sql}`, parameters),
  );
  expect(rows).toMatchObject([{ detail: expect.stringContaining(index) }]);
});
