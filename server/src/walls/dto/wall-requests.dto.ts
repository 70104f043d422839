import { PatternField } from '../../http/fields';
import { CursorField } from '../../messages/dto/message-fields';

export class WallQueryDto {
  @PatternField(/^([1-9]\d{0,8})?$/, 'must be a whole number from 1', {
    optional: true,
    description: 'From 1. Unlike `before`, it shifts as posts come and go',
  })
  page?: string;

  @CursorField() before?: string;
}
