import * as v from 'valibot';
import { storedFormat } from '../../src/services/storage/stored-format';

const notes = storedFormat(v.object({ lines: v.array(v.string()) }), [
  ({ words }) => ({ text: words }),
  ({ text }) => ({ lines: (text as string).split('\n') }),
]);

test.each([
  { format: 1, words: 'a\nb' },
  { format: 2, text: 'a\nb' },
  { format: 3, lines: ['a', 'b'] },
])('a record in format $format is read as the current one', record => {
  expect(notes.parse(JSON.stringify(record))).toEqual({
    state: 'read',
    value: { lines: ['a', 'b'] },
  });
});

test('a record is written in the current format', () => {
  expect(JSON.parse(notes.stringify({ lines: [] }))).toEqual({
    format: 3,
    lines: [],
  });
});

test.each([
  [null, 'absent'],
  ['{"format":4,"lines":[]}', 'newer'],
  ['{"format":2,"text":7}', 'damaged'],
  ['{"format":3}', 'damaged'],
  ['{"lines":[]}', 'damaged'],
  ['{"format":', 'damaged'],
])('%s is %s', (text, state) => {
  expect(notes.parse(text)).toEqual({ state });
});
