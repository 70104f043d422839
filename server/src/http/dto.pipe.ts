import type { ArgumentMetadata, PipeTransform, Type } from '@nestjs/common';
import { validateSync } from 'class-validator';
import { invalidField, ApiError } from '../common/api-error';

/**
 * Copies a DTO's own fields out of a body, query or path, and validates them. Other fields are ignored.
 * Nest's own pipe would first walk the whole input, which is slow and overflows the stack on deeply nested JSON.
 */
export class DtoPipe implements PipeTransform {
  transform(input: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if (type === 'custom') return input;
    const given = input ?? {};
    if (Array.isArray(given)) throw invalidField('body', 'must be an object');

    const dto = new (metatype as Type<Record<string, unknown>>)();
    for (const field of Object.keys(dto))
      dto[field] = (given as Record<string, unknown>)[field];
    const [fault] = validateSync(dto, { stopAtFirstError: true });
    if (!fault) return dto;
    const [message] = Object.values(fault.constraints ?? {});
    throw new ApiError('invalid', { field: fault.property, message });
  }
}
