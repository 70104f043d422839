import fc from 'fast-check';
import {
  hasUnreadEdit,
  holdList,
  mergeList,
  without,
  withRead,
} from '../../src/screens/Pending/SteadyList/steady-list';

const message = (id: string, fields = {}) => ({
  id,
  version: 1,
  text: id,
  editedAt: null,
  editedBy: null,
  ...fields,
});
const reply = (ids: string) => [...ids].map(id => message(id));
const idsOf = list => list.messages.map(({ id }) => id).join('');
const merge = (list, source, newcomers = 'last') =>
  mergeList(list, source, newcomers, 'ada');
const edited = (version: number, editedBy: string) =>
  message('a', {
    version,
    editedBy,
    text: `v${version}`,
    editedAt: `t${version}`,
  });

test('whatever the replies, a queue only grows at its end and repeats nothing', () => {
  const replies = fc.array(fc.shuffledSubarray([...'abcdefgh']));
  fc.assert(
    fc.property(replies, replies => {
      let list = holdList([], false);
      for (const ids of replies) {
        const before = idsOf(list);
        list = merge(list, reply(ids.join('')));
        expect(idsOf(list)).toBe([...new Set([...before, ...ids])].join(''));
        const listed = list.messages.filter(held => held.isListed);
        expect(listed.map(({ id }) => id).sort()).toEqual([...ids].sort());
      }
    }),
    { seed: 1 },
  );
});

test('a newest-first list takes new messages at its top and further pages at its end', () => {
  // x is old bad news that was put first, and comes again on its own page.
  let list = holdList(reply('xcd'), false);
  list = merge(list, reply('cdexf'), 'first');
  expect(idsOf(list)).toBe('xcdef');
  expect(idsOf(merge(list, reply('abcde'), 'first'))).toBe('abxcdef');
});

test('a reply from before the reader’s verdict does not bring its card back', () => {
  const list = without(holdList(reply('ab'), false), 'a');
  expect(idsOf(merge(list, reply('ab')))).toBe('b');
});

test('an unchanged message keeps its identity, so that its card does not render', () => {
  const list = holdList(reply('ab'), false);
  expect(merge(list, reply('b')).messages[1]).toBe(list.messages[1]);
});

test('the reader’s own edit shows at once, and a colleague’s when they ask for it', () => {
  let list = merge(holdList(reply('a'), false), [edited(2, 'ada')]);
  list = merge(list, [edited(3, 'ben')]);
  list = merge(list, [edited(2, 'ada')]);
  const [held] = list.messages;
  expect([held.read.text, hasUnreadEdit(held)]).toEqual(['v2', true]);

  expect(withRead(list, held.latest, 'ada').messages).toMatchObject([
    { read: { text: 'v3' }, wasChanged: true },
  ]);
});
