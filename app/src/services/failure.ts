import { ERROR_STATUS, type ErrorCode } from '@care/contract';

export const FAILURE_CODES = [
  ...(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** Our server said no, with a code that this release does not know. */
  'refused',
  /** No reply, or a proxy's error page. */
  'unreachable',
  /** A Wi-Fi login page answered in place of our server. */
  'login_page',
  /** A proxy on the way to our server refuses a request of this size. */
  'too_large_for_network',
  'cancelled',
  'tokens_locked',
  /** The device's storage is full. */
  'device_storage',
  /** It failed for any other reason. */
  'device_fault',
  'photo_lost',
  'unexpected',
] as const;

export type FailureCode = (typeof FAILURE_CODES)[number];

interface FailureDetails {
  /** With `invalid`: the field that the server names. */
  field?: string;
  /** The server's own words, in English. */
  serverMessage?: string;
  /** With `original_removed`: the administrator's reason. */
  reason?: string;
  retryAfterSeconds?: number;
}

/** Anything that went wrong, by a code that the app translates. */
export class Failure extends Error implements FailureDetails {
  readonly field?: string;
  readonly serverMessage?: string;
  readonly reason?: string;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: FailureCode,
    details: FailureDetails = {},
  ) {
    super(code);
    this.field = details.field;
    this.serverMessage = details.serverMessage;
    this.reason = details.reason;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export const failureCode = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'unexpected';

/** How browsers, SQLite, and the file systems of Android and iOS say that there is no room. */
const FULL_DISK =
  /QuotaExceeded|SQLITE_FULL|disk (is )?full|ENOSPC|(no|enough|out of) space/i;

/** The failure for an error of the device's storage. */
export const storageFailure = (cause: unknown): Failure =>
  new Failure(
    FULL_DISK.test(String(cause)) ? 'device_storage' : 'device_fault',
  );

const isErrorCode = (code: FailureCode): code is ErrorCode =>
  code in ERROR_STATUS;

/** Whether the same request may succeed later, or with a renewed token. */
export const isTemporaryStatus = (status: number): boolean =>
  status >= 500 || [401, 408, 429].includes(status);

/** Whether our server has said no, so that asking again would not help. */
export const isRefusal = (code: FailureCode): boolean =>
  code === 'refused' ||
  (isErrorCode(code) && !isTemporaryStatus(ERROR_STATUS[code]));

const OUTAGE_CODES: FailureCode[] = [
  'unreachable',
  'login_page',
  'slow_down',
  'internal',
  'unavailable',
];

/** Whether this failure may mean that every request fails just now. */
export const suggestsOutage = (code: FailureCode): boolean =>
  OUTAGE_CODES.includes(code);
