import { ERROR_STATUS, type ErrorCode } from '@care/contract';
import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { invalidField, ApiError } from '../common/api-error';
import type { ServerLog } from '../logging/server-log';

/** By the `code` of an error from the file system, SQLite or PostgreSQL. */
const STORAGE_TROUBLE = new Map<unknown, ErrorCode>([
  ['ENOSPC', 'storage_full'],
  ['EDQUOT', 'storage_full'],
  ['SQLITE_FULL', 'storage_full'],
  ['SQLITE_IOERR_SHMSIZE', 'storage_full'],
  ['53100', 'storage_full'],
  ['SQLITE_BUSY', 'unavailable'],
]);

/** By the status of one of Nest's own exceptions. */
const NEST_REFUSALS = new Map(
  (
    [
      'signed_out',
      'forbidden',
      'not_found',
      'too_large',
      'slow_down',
      'unavailable',
    ] as const
  ).map(code => [Number(ERROR_STATUS[code]), code]),
);

function fromNest(error: HttpException, request: Request): ApiError {
  const status = error.getStatus();
  if (status !== 400)
    return new ApiError(NEST_REFUSALS.get(status) ?? 'internal', {
      cause: error,
    });
  // Before a route is found, only decoding the path can fail.
  return request.route
    ? new ApiError('invalid', { message: error.message })
    : invalidField('path', 'must be valid percent-encoding');
}

function asApiError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException) return fromNest(error, request);
  const { code } = error as { code?: unknown };
  return new ApiError(STORAGE_TROUBLE.get(code) ?? 'internal', {
    cause: error,
  });
}

/** Gives every failure the API's error shape. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  constructor(private readonly log: ServerLog) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const apiError = asApiError(error, http.getRequest());
    const status = ERROR_STATUS[apiError.code];
    if (status >= 500)
      this.log.error({ error: apiError.cause ?? apiError }, apiError.message);

    const response = http.getResponse<Response>();
    if (response.headersSent) return void response.destroy();
    if (apiError.retryAfterSeconds !== undefined)
      response.setHeader('Retry-After', apiError.retryAfterSeconds);
    response.status(status).json(apiError.body);
  }
}
