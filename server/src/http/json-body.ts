import { LIMITS } from '@care/contract';
import { json, type RequestHandler } from 'express';
import { invalidField, ApiError } from '../common/api-error';

// A body is parsed whatever its Content-Type. If it were ignored, an approval would lose the version that it names.
const parse = json({ limit: LIMITS.jsonBytes, type: () => true });

const tooLarge = () =>
  new ApiError('too_large', {
    message: `A JSON body may have at most ${LIMITS.jsonBytes / 1024} KB`,
  });

const asApiError = (error: unknown): ApiError =>
  (error as { status?: number }).status === 413
    ? tooLarge()
    : invalidField('body', 'must be a JSON object in UTF-8');

/** Reads every body but an upload. */
export const jsonBody: RequestHandler = (request, response, next) => {
  const { 'content-type': type, 'content-length': length } = request.headers;
  if (type?.toLowerCase().startsWith('multipart/')) return next();
  // Refuse a body that is too large at once. The parser would first read all of it.
  if (Number(length) > LIMITS.jsonBytes) return next(tooLarge());
  parse(request, response, (error?: unknown) =>
    next(error ? asApiError(error) : undefined),
  );
};
