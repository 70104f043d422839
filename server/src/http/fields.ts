// Each decorator declares a request's field once, for the validation and for the OpenAPI page.

import { countCharacters } from '@care/contract';
import { applyDecorators } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { IsIn, IsOptional, ValidateBy } from 'class-validator';
import { isStorableText } from '../common/storable-text';

export interface FieldOptions {
  /** May be left out, or null. */
  optional?: boolean;
  description?: string;
}

/** Checks the value with `isValid`. In the error, `expected` follows the field's name, as in "id must be a UUID". */
export const Rule = (
  expected: string,
  isValid: (value: unknown) => boolean,
): PropertyDecorator =>
  ValidateBy({
    name: expected,
    validator: {
      validate: isValid,
      defaultMessage: () => `$property ${expected}`,
    },
  });

/** Rules are checked in order, and the first broken one is reported. */
export const Field = (
  { optional = false, description }: FieldOptions,
  schema: ApiPropertyOptions,
  ...rules: PropertyDecorator[]
): PropertyDecorator =>
  applyDecorators(
    ApiProperty({
      description,
      required: !optional,
      ...schema,
    } as ApiPropertyOptions),
    ...(optional ? [IsOptional()] : []),
    ...rules,
  );

export const TextField = (
  maxLength: number,
  options: FieldOptions = {},
): PropertyDecorator =>
  Field(
    options,
    { type: String, maxLength },
    Rule(
      'must be text without NUL or broken characters',
      value => typeof value === 'string' && isStorableText(value),
    ),
    Rule(
      `must be at most ${maxLength} characters`,
      value =>
        String(value).length <= maxLength ||
        countCharacters(String(value)) <= maxLength,
    ),
  );

/** An id, a token or another short string that is only ever looked up. */
export const KeyField = (options?: FieldOptions): PropertyDecorator =>
  TextField(320, options);

export const PatternField = (
  pattern: RegExp,
  expected: string,
  options: FieldOptions = {},
): PropertyDecorator =>
  Field(
    options,
    { type: String, pattern: pattern.source },
    Rule(expected, value => typeof value === 'string' && pattern.test(value)),
  );

export const ChoiceField = (
  choices: readonly string[],
  options: FieldOptions = {},
): PropertyDecorator =>
  Field(options, { type: String, enum: choices }, IsIn(choices));
