import { contentProblem } from '@care/contract';
import { invalidField } from '../common/api-error';

/** The DTOs have checked each field's own limit; this is the rule that spans both. */
export function refuseIfEmpty(text: string, photos: unknown[]): void {
  if (contentProblem(text, photos.length) === 'empty')
    throw invalidField('text', 'must not be blank in a message without photos');
}
