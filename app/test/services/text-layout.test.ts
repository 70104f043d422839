import fc from 'fast-check';
import { splitLongWords } from '../../src/utils/long-words';
import { passagesOf } from '../../src/utils/text-direction';

const shown = (text: string) =>
  splitLongWords(text)
    .flatMap(word =>
      typeof word === 'string'
        ? word
        : word.map(part => part.text + (part.hyphen ? '-' : '|')),
    )
    .join('');

test.each([
  ['Seniorenresidenz am See', 'Se-nio-ren-re-si-denz| am See'],
  ['Demenzwohngemeinschaft', 'De-menz-wohn-ge-mein-schaft|'],
  ['Write to office@example.org', 'Write to office@|example.|org|'],
  ['Short words stay whole', 'Short words stay whole'],
])('where %s may break', (text, parts) => {
  expect(shown(text)).toBe(parts);
});

test('splitting a text loses and adds nothing', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'aeschrtÜ@./- \n😀ع'),
    size: 'medium',
  });
  fc.assert(
    fc.property(text, text => {
      const words = splitLongWords(text).flat();
      expect(words.map(part => part.text ?? part).join('')).toBe(text);
      expect(
        passagesOf(text)
          .map(part => part.text)
          .join('\n'),
      ).toBe(text);
    }),
    { seed: 41 },
  );
});

test('each paragraph runs its own way', () => {
  expect(passagesOf('1. مرحبا Anna\n\nHello مرحبا\nAgain')).toEqual([
    { text: '1. مرحبا Anna\n', isRightToLeft: true },
    { text: 'Hello مرحبا\nAgain', isRightToLeft: false },
  ]);
});
