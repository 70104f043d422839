import {
  ValidationPipe,
  type ArgumentMetadata,
  type Type,
} from '@nestjs/common';
import { getMetadataStorage, type ValidationError } from 'class-validator';
import { invalidField, ApiError } from '../common/api-error';
import { isStorableText } from '../common/storable-text';

/** Far more than any valid field holds, and too few to overflow the stack of a library that recurses. */
const MOST_VALUES_IN_A_FIELD = 500;

function holdsTooMuch(field: unknown): boolean {
  const values = [field];
  for (const value of values)
    if (typeof value === 'object' && value !== null)
      for (const inner of Object.values(value))
        if (values.push(inner) > MOST_VALUES_IN_A_FIELD) return true;
  return false;
}

/** A nested fault reads "media.0.path must be …". */
function describe({
  property,
  constraints,
  children,
}: ValidationError): string {
  const [child] = children ?? [];
  const [message] = Object.values(constraints ?? {});
  return message ?? `${property}.${child ? describe(child) : ''}`;
}

/**
 * Nest's validation pipe, with the API's error shape. The pipe and its libraries walk all that they are given, however deep or
 * wide, so they get only the DTO's own fields, and only those of a harmless size.
 */
export class DtoPipe extends ValidationPipe {
  private readonly fieldNames = new Map<Type, Set<string>>();

  constructor() {
    super({
      transform: true,
      stopAtFirstError: true,
      exceptionFactory: ([fault]) =>
        new ApiError('invalid', {
          field: fault?.property,
          message: fault && describe(fault),
        }),
    });
  }

  override transform(input: unknown, metadata: ArgumentMetadata) {
    const { metatype, data: name = metadata.type } = metadata;
    if (metatype && this.toValidate(metadata))
      return super.transform(this.ownFields(metatype, input ?? {}), metadata);
    if (typeof input === 'string' && !isStorableText(input))
      throw invalidField(name, 'must be text without NUL or broken characters');
    return super.transform(input, metadata);
  }

  private ownFields(dto: Type, input: object): object {
    if (Array.isArray(input)) throw invalidField('body', 'must be an object');
    const known = this.fieldsOf(dto);
    const fields = Object.entries(input).filter(([name]) => known.has(name));
    for (const [name, value] of fields)
      if (holdsTooMuch(value))
        throw invalidField(name, 'holds too many values');
    return Object.fromEntries(fields);
  }

  private fieldsOf(dto: Type): Set<string> {
    let names = this.fieldNames.get(dto);
    if (!names) {
      const rules = getMetadataStorage().getTargetValidationMetadatas(
        dto,
        '',
        false,
        false,
      );
      names = new Set(rules.map(rule => rule.propertyName));
      this.fieldNames.set(dto, names);
    }
    return names;
  }
}
