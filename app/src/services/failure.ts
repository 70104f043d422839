import { ERROR_STATUS, type ErrorCode } from '@care/contract';

export const FAILURE_CODES = [
  ...(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** No reply, or one that is not our server's. */
  'unreachable',
  'cancelled',
  'tokens_locked',
  'device_storage',
  'photo_lost',
  'unexpected',
] as const;

export type FailureCode = (typeof FAILURE_CODES)[number];

/** Anything that went wrong, by a code that the app translates. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    /** With `invalid`: the field that the server names. */
    readonly field?: string,
  ) {
    super(code);
  }
}

export const failureCode = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'unexpected';

const REFUSALS = [400, 403, 404, 409, 413];

/** Whether our server has said no, so that asking again would not help. */
export function isRefusal(code: FailureCode): boolean {
  return (
    code in ERROR_STATUS && REFUSALS.includes(ERROR_STATUS[code as ErrorCode])
  );
}
