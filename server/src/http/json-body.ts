import { LIMITS } from '@care/contract';
import { json, type RequestHandler } from 'express';
import { invalidField, ApiError } from '../common/api-error';

// Whatever its Content-Type: an ignored body would approve a message without the version that it names.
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
  // The parser would answer only once it had read and dropped all of it.
  if (Number(length) > LIMITS.jsonBytes) return next(tooLarge());
  parse(request, response, (error?: unknown) =>
    next(error ? asApiError(error) : undefined),
  );
};
