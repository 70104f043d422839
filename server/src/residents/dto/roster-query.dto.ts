import { LIMITS, RESIDENT_STATUSES, type ResidentStatus } from '@care/contract';
import { ChoiceField, TextField } from '../../http/fields';

export class RosterQueryDto {
  /** An empty value, as in `?status=&q=`, counts as none. */
  @ChoiceField([...RESIDENT_STATUSES, ''], { optional: true })
  status?: ResidentStatus | '';

  @TextField(LIMITS.searchCharacters, {
    optional: true,
    description: 'Words of a name, room, unit or relative',
  })
  q?: string;
}
