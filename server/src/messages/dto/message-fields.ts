import { LIMITS } from '@care/contract';
import { Transform } from 'class-transformer';
import { parseTime } from '../../common/time';
import { UUID_PATTERN } from '../../common/uuid';
import { Field, Rule, type FieldOptions } from '../../http/fields';
import { positionOf } from '../paging';

const isId = (value: unknown): value is string =>
  typeof value === 'string' && UUID_PATTERN.test(value);

/** Ids are stored in lower case. Anything else is left for the rule to refuse. */
const asStoredId = (value: unknown): unknown =>
  isId(value) ? value.toLowerCase() : value;

export const MessageIdField = (options: FieldOptions = {}): PropertyDecorator =>
  Field(
    options,
    { type: String, format: 'uuid' },
    Transform(({ value }) => asStoredId(value)),
    Rule('must be a UUID', isId),
  );

export const EarlierIdsField = (options: FieldOptions): PropertyDecorator =>
  Field(
    options,
    { type: [String], maxItems: LIMITS.earlierCorrections },
    Transform(({ value }) =>
      Array.isArray(value) ? value.map(asStoredId) : value,
    ),
    Rule(
      `must be a list of at most ${LIMITS.earlierCorrections} UUIDs`,
      value =>
        Array.isArray(value) &&
        value.length <= LIMITS.earlierCorrections &&
        value.every(isId),
    ),
  );

export const TimeField = (): PropertyDecorator =>
  Field(
    {},
    { type: String, format: 'date-time' },
    Transform(({ value }) => typeof value === 'string' && parseTime(value)),
    Rule('must be an ISO 8601 time with its zone', Boolean),
  );

export const VersionField = (): PropertyDecorator =>
  Field(
    { optional: true, description: 'The version that the caller read' },
    { type: 'integer', minimum: 1 },
    Rule(
      'must be a whole number from 1',
      value => Number.isSafeInteger(value) && Number(value) >= 1,
    ),
  );

export const CursorField = (): PropertyDecorator =>
  Field(
    { optional: true, description: 'The `next` of the page before' },
    { type: String },
    Rule(
      'must be the `next` of an earlier page',
      value => typeof value === 'string' && (!value || !!positionOf(value)),
    ),
  );
