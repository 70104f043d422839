import type { PipeTransform } from '@nestjs/common';
import { invalidField } from '../common/api-error';
import { UUID_PATTERN } from '../common/uuid';

/** A message's id in a path, in the lower case in which it is stored. */
export class MessageIdPipe implements PipeTransform {
  transform(id: string): string {
    if (UUID_PATTERN.test(id)) return id.toLowerCase();
    throw invalidField('id', 'must be a UUID');
  }
}
