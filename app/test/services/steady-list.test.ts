import fc from 'fast-check';
import { withNewcomers } from '../../src/screens/Pending/SteadyList/steady-list';

/** Each letter is a message. The later the letter, the newer the message. */
const messages = (ids: string) => [...ids].map(id => ({ id, time: id }));
const idsOf = list => list.map(({ id }) => id).join('');
const timeOf = message => message.time;

test('whatever the replies, a queue only grows at its end and repeats nothing', () => {
  const replies = fc.array(fc.shuffledSubarray([...'abcdefgh']));
  fc.assert(
    fc.property(replies, replies => {
      let shown = [];
      for (const ids of replies) {
        const before = idsOf(shown);
        shown = withNewcomers(shown, messages(ids.join('')));
        expect(idsOf(shown)).toBe([...new Set([...before, ...ids])].join(''));
      }
    }),
    { seed: 1 },
  );
});

test('whatever arrives between replies, a newest-first list is in order and has no gap', () => {
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  const reply = fc.record({ arrived: fc.nat(6), pages: fc.nat(2) });
  fc.assert(
    fc.property(fc.array(reply), replies => {
      let [shown, count] = [[], 3];
      for (const { arrived, pages } of replies) {
        count += arrived;
        const all = letters.slice(0, count).reverse().join('');
        const listed = messages(all.slice(0, 3 * (pages + 1)));
        shown = withNewcomers(shown, listed, timeOf);
        expect(idsOf(shown)).toBe(all.slice(0, shown.length));
      }
    }),
    { seed: 1 },
  );
});

test('a message keeps its place when its time changes', () => {
  const listed = [{ id: 'b', time: 'z' }, ...messages('edca')];
  expect(idsOf(withNewcomers(messages('dcb'), listed, timeOf))).toBe('edcba');
});

test('a reply with nothing new leaves the list itself, so that no card renders', () => {
  const shown = messages('ab');
  expect(withNewcomers(shown, messages('b'))).toBe(shown);
});
