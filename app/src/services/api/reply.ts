// Who sent a reply, and what an unsuccessful one means.
import { isErrorBody, SERVER_HEADER } from '@care/contract';
import type { AxiosResponse } from 'axios';
import * as v from 'valibot';
import { parseJson } from '../../utils/json';
import { Failure, isTemporaryStatus, type FailureCode } from '../failure';

const WordedSchema = v.object({ message: v.string() });

export const isFromOurServer = ({ headers }: AxiosResponse): boolean =>
  SERVER_HEADER.toLowerCase() in headers;

/** For a reply that is not our server's. */
function foreignCode(status: number): FailureCode {
  if (status === 413) return 'too_large_for_network';
  // A login page answers with itself, a redirect or a demand to log in. Other errors are a proxy's.
  const isLoginPage = status < 400 || [401, 403, 511].includes(status);
  return isLoginPage ? 'login_page' : 'unreachable';
}

/** For a reply of our server that this release has no code for. */
function codeByStatus(status: number): FailureCode {
  if (status < 400) return 'unexpected';
  if (status === 429) return 'slow_down';
  // Only `signed_out` is mended by a renewed token.
  return status !== 401 && isTemporaryStatus(status)
    ? 'unavailable'
    : 'refused';
}

export function failureOf(reply: AxiosResponse, isBinary: boolean): Failure {
  const { status, headers, data } = reply;
  if (!isFromOurServer(reply)) return new Failure(foreignCode(status));

  const body: unknown =
    isBinary && data
      ? parseJson(new TextDecoder().decode(data as ArrayBuffer))
      : data;
  const details = {
    serverMessage: v.is(WordedSchema, body) ? body.message : undefined,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
  return isErrorBody(status, body)
    ? new Failure(body.code, {
        ...details,
        field: body.field,
        reason: body.reason,
      })
    : new Failure(codeByStatus(status), details);
}
