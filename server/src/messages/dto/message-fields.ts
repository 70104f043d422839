import { LIMITS, type MediaChoice } from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { isISO8601 } from 'class-validator';
import { isStorableText } from '../../common/storable-text';
import { UUID_PATTERN } from '../../common/uuid';
import {
  Field,
  PatternField,
  Rule,
  type FieldOptions,
} from '../../http/fields';
import { positionOf } from '../paging';

const TIME_WITH_ZONE = /^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d:\d\d)$/;

class MediaChoiceDto implements MediaChoice {
  @ApiProperty({ description: 'From POST /media' }) path!: string;
  @ApiProperty({ required: false }) isCollage?: boolean;
}

function isMediaChoice(value: unknown): boolean {
  const { path, isCollage } = (value ?? {}) as Record<string, unknown>;
  return (
    typeof path === 'string' &&
    isStorableText(path) &&
    typeof (isCollage ?? false) === 'boolean'
  );
}

const isTime = (value: unknown): boolean =>
  typeof value === 'string' &&
  TIME_WITH_ZONE.test(value) &&
  isISO8601(value, { strict: true }) &&
  !Number.isNaN(Date.parse(value));

export const UuidField = (): PropertyDecorator =>
  PatternField(UUID_PATTERN, 'must be a UUID');

export const TimeField = (): PropertyDecorator =>
  Field(
    {},
    { type: String, format: 'date-time' },
    Rule('must be an ISO 8601 time with its zone', isTime),
  );

export const MediaField = (options: FieldOptions = {}): PropertyDecorator =>
  Field(
    options,
    { type: [MediaChoiceDto], maxItems: LIMITS.photosPerMessage },
    Rule(
      `must be a list of at most ${LIMITS.photosPerMessage} photos, each {path, isCollage?}`,
      value =>
        Array.isArray(value) &&
        value.length <= LIMITS.photosPerMessage &&
        value.every(isMediaChoice),
    ),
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
