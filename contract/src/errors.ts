/** Each error code with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid: 400,
  media_missing: 400,
  bad_credentials: 401,
  signed_out: 401,
  not_member: 403,
  resident_deactivated: 403,
  photos_not_allowed: 403,
  family_unlinked: 403,
  forbidden: 403,
  not_found: 404,
  already_handled: 409,
  changed: 409,
  id_taken: 409,
  already_replaced: 409,
  original_published: 409,
  original_removed: 409,
  too_large: 413,
  slow_down: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  /** English, fit to show. */
  message: string;
  /** With `invalid`: the field at fault. */
  field?: string;
  /** With `original_removed`: the administrator's reason, if they gave one. */
  reason?: string;
}

/** Tells our server's errors from those of a proxy or a Wi-Fi login page. */
export function isErrorBody(status: number, body: unknown): body is ErrorBody {
  if (typeof body !== 'object' || body === null) return false;
  const { code, message } = body as Partial<ErrorBody>;
  return (
    typeof message === 'string' &&
    typeof code === 'string' &&
    ERROR_STATUS[code] === status
  );
}
