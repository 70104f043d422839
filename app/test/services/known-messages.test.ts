import { ListCache } from '../../src/services/cache/lists';
import {
  cacheKnownMessages,
  messagesOf,
  readKnownMessages,
  withFirstPage,
  withMessages,
} from '../../src/services/messages/known-messages';
import { FakePhone } from '../support/fake-phone';

let phone: FakePhone;
let lists: ListCache;
let known;
beforeEach(async () => {
  phone = new FakePhone();
  lists = new ListCache(phone.device(), 'owner/');
  known = await readKnownMessages(lists, 'maple');
});

async function afterRestart() {
  await cacheKnownMessages(lists, 'maple', known);
  return readKnownMessages(lists, 'maple');
}

test('a change reaches every cached list, and leaves each its age', async () => {
  const messages = [{ id: 'a', text: 'Old words' }];
  known = withFirstPage(known, { name: 'wall', readAt: 1, messages });
  known = withFirstPage(known, { name: 'mine', readAt: 2, messages });
  const edited = { id: 'a', text: 'New words' };
  known = withMessages(known, [edited]);

  const cached = await afterRestart();
  expect(messagesOf(cached, cached.firstPages.wall.ids)).toEqual([edited]);
  expect(cached.firstPages).toEqual({
    wall: { ids: ['a'], readAt: 1 },
    mine: { ids: ['a'], readAt: 2 },
  });
  expect([...phone.disk.values.values()].join()).not.toContain('Old words');
});

test('only the first pages of the 24 lists that were read last are cached', async () => {
  for (let readAt = 0; readAt < 30; readAt++) {
    const messages = [{ id: `post-${readAt}` }];
    known = withFirstPage(known, { name: `wall-${readAt}`, readAt, messages });
  }
  known = withMessages(known, [{ id: 'on-a-later-page' }]);

  expect(Object.keys((await afterRestart()).byId)).toEqual(
    Array.from({ length: 24 }, (_, age) => `post-${29 - age}`),
  );
});
