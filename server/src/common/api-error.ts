import type { ErrorBody, ErrorCode } from '@care/contract';

const WORDING: Record<ErrorCode, string> = {
  invalid: 'The request is not valid',
  media_missing: 'A photo is missing. Please upload it again',
  bad_credentials: 'Wrong e-mail or password',
  signed_out: 'Please sign in again',
  not_member: 'No longer a member',
  resident_deactivated: 'Resident deactivated',
  photos_not_allowed: 'This family has not agreed to photos',
  family_unlinked: 'This family is no longer linked to the resident',
  forbidden: 'Your role does not allow this',
  not_found: 'Not found',
  already_handled: 'Already handled',
  changed: 'Changed by someone else. Please read it again',
  id_taken: 'This message id belongs to another author',
  already_replaced: 'This message has been corrected already',
  original_removed:
    'An administrator has removed the message that this corrects',
  original_published: 'The message that this corrects is published already',
  too_large: 'The request is too large',
  slow_down: 'Too many attempts. Please try again later',
  internal: 'Something went wrong on the server',
  unavailable: 'The service is unavailable. Please try again shortly',
  storage_full: "The server's storage is full",
};

interface ApiErrorDetails {
  message?: string;
  field?: string;
  reason?: string;
  retryAfterSeconds?: number;
  /** The failure behind it, for the log. */
  cause?: unknown;
}

/** An error that the API answers with. */
export class ApiError extends Error {
  readonly field?: string;
  readonly reason?: string;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    details: ApiErrorDetails = {},
  ) {
    super(details.message ?? WORDING[code], { cause: details.cause });
    this.field = details.field;
    this.reason = details.reason;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  get body(): ErrorBody {
    const { code, message, field, reason } = this;
    return { code, message, field, reason };
  }
}

/** `problem` goes on from the field's name: "must be a UUID". */
export const invalidField = (field: string, problem: string): ApiError =>
  new ApiError('invalid', { field, message: `${field} ${problem}` });
