// The kinds of value that records are made of. Each message goes on from the field's name.
import {
  canonicalEmail,
  countCharacters,
  isBlank,
  LIMITS,
  passwordProblem,
} from '@care/contract';
import * as v from 'valibot';
import { isStorableText } from '../../common/storable-text';
import { DAY, isCalendarDay, parseTime, timestamp } from '../../common/time';
import { UUID_PATTERN } from '../../common/uuid';
import { quoted } from '../problems';
import { CONSENTS } from './consent';

const LINE_CHARACTERS = 200;
const EARLIEST_BIRTH = '1900-01-01';

/** What a wrong encoding makes of a name. */
const GARBLED = [
  // Bytes that fit no character.
  /\ufffd/,
  // UTF-8 read as a Windows encoding: "MÃ¼ller".
  /[ÂÃÄÅ][¡-³µ-¿ŒœŸƒˆ˜‚„†‡•‰‹›€™]|Ã[–…˜“]|â€/,
  // One Windows encoding read as another: "Stanis³aw".
  /\p{L}[£¥¯³¹¼¾¿]/u,
  // Letters that the saving program had no bytes for: "Stanis?aw".
  /\?[?\p{L}]/u,
];

/** A check whose message shows the value at fault. */
const must = (requirement: string, test: (value: string) => boolean) =>
  v.check(
    test,
    ({ input }: v.CheckIssue<string>) =>
      `must ${requirement}, not ${quoted(input)}.`,
  );

const anyText = v.string('must be text.');

const atMost = (limit: number) =>
  v.check(
    (value: string) => value.length <= limit || countCharacters(value) <= limit,
    `must have at most ${limit} characters.`,
  );

export const storableText = v.pipe(
  anyText,
  v.check(isStorableText, 'holds a character that cannot be stored.'),
);

export const paragraphs = (limit: number) =>
  v.pipe(storableText, atMost(limit));

export const line = v.pipe(
  storableText,
  v.trim(),
  v.normalize(),
  atMost(LINE_CHARACTERS),
  must(
    'be one line without control characters',
    value => !/\p{Cc}/u.test(value),
  ),
  v.check(
    value => !GARBLED.some(sign => sign.test(value)),
    ({ input }) =>
      `${quoted(input)} is garbled. Correct it, and save the file as UTF-8.`,
  ),
);

/** Null for a value that is absent, null or empty. */
export const emptyOr = <Value extends v.GenericSchema>(value: Value) =>
  v.pipe(
    v.optional(v.unknown(), null),
    v.transform(given => (given === '' ? null : given)),
    v.nullable(value),
  );

export const optionalLine = v.pipe(
  v.nullish(line, ''),
  v.transform(value => value || null),
);

export const properName = v.pipe(
  line,
  v.check(value => !isBlank(value), 'must not be empty.'),
);

/** Ids travel in URLs and headers. */
export const recordId = v.pipe(
  anyText,
  must(
    'be 1 to 64 letters, digits or . _ : @ -, starting with a letter or digit',
    value => /^[A-Za-z0-9][\w.:@-]{0,63}$/.test(value),
  ),
);

export const uuid = v.pipe(
  anyText,
  v.toLowerCase(),
  must('be a UUID', value => UUID_PATTERN.test(value)),
);

export const emailAddress = v.pipe(
  line,
  v.transform(canonicalEmail),
  must('be an e-mail address', value =>
    /^[^\s@,;<>]+@[^\s@,;<>]+$/.test(value),
  ),
);

export const password = v.pipe(
  storableText,
  v.check(
    value => passwordProblem(value) === null,
    ({ input }) =>
      passwordProblem(input) === 'too_short'
        ? `must have at least ${LIMITS.passwordCharactersMin} characters.`
        : `must have at most ${LIMITS.passwordBytes} bytes.`,
  ),
);

export const familyCode = v.pipe(
  anyText,
  v.toUpperCase(),
  must(
    `be ${LIMITS.familyCodeCharacters} letters or digits`,
    value =>
      value.length === LIMITS.familyCodeCharacters && /^[A-Z0-9]+$/.test(value),
  ),
);

export const flag = v.boolean('must be true or false.');

export const oneOf = <const Choices extends readonly string[]>(
  choices: Choices,
) =>
  v.picklist(
    choices,
    ({ received }) => `must be one of ${choices.join(', ')}, not ${received}.`,
  );

export const consent = v.pipe(
  anyText,
  v.transform(text => text.replace(/[ -]/, '_')),
  oneOf(CONSENTS),
);

/** A day's grace allows for time zones and clocks that differ. */
const TOMORROW = timestamp(DAY);
const isPast = (time: string): boolean => time <= TOMORROW;

export const birthDate = v.pipe(
  anyText,
  must('be a day of the calendar, written like 1938-03-01', isCalendarDay),
  must(
    'lie between 1900 and today',
    day => day >= EARLIEST_BIRTH && isPast(day),
  ),
);

export const pastTime = v.pipe(
  anyText,
  v.rawTransform(({ dataset: { value }, addIssue, NEVER }) => {
    const time = parseTime(value);
    if (!time)
      addIssue({
        message: `must be a time with its zone, written like 2026-01-01T10:00:00Z, not ${quoted(value)}.`,
      });
    return time ?? NEVER;
  }),
  must('lie in the past', isPast),
);

export const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.array(item, 'must be a list.');

/** Unknown fields are refused: a misspelt one would otherwise erase the stored value. */
export const fields = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.strictObject(entries, ({ expected }) => {
    if (expected === 'Object') return 'must be an object.';
    return expected === 'never' ? 'is not a known field.' : 'is missing.';
  });
