import {
  contentProblem,
  type MessageContent,
  type SendProblem,
} from '@care/contract';
import { ApiError, invalidField } from '../common/api-error';

/** The DTOs have checked each field's own limit; this is the rule that spans both. */
export function refuseIfEmpty({ text, media }: MessageContent<unknown>): void {
  if (contentProblem(text, media.length) === 'empty')
    throw invalidField('text', 'must not be blank in a message without photos');
}

export function refuseIf(problem: SendProblem | null): void {
  if (problem) throw new ApiError(problem);
}
