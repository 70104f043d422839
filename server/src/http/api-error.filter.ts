import { ERROR_STATUS, type ErrorCode } from '@care/contract';
import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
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

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Nest raises these for a route that does not exist and for a path that cannot be decoded.
  if (error instanceof HttpException && error.getStatus() === 404)
    return new ApiError('not_found');
  if (error instanceof HttpException && error.getStatus() === 400)
    return invalidField('path', 'must be valid percent-encoding');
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
    const apiError = asApiError(error);
    const status = ERROR_STATUS[apiError.code];
    if (status >= 500)
      this.log.error({ error: apiError.cause ?? apiError }, apiError.message);

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) return void response.destroy();
    if (apiError.retryAfterSeconds !== undefined)
      response.setHeader('Retry-After', apiError.retryAfterSeconds);
    response.status(status).json(apiError.body);
  }
}
