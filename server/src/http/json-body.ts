import { LIMITS } from '@care/contract';
import { json, type RequestHandler } from 'express';
import { invalidField, Refusal } from '../common/refusal';

// Whatever its Content-Type: an ignored body would approve a message without the version that it names.
const parse = json({
  limit: LIMITS.jsonBytes,
  type: ({ headers }) => !headers['content-type']?.startsWith('multipart/'),
});

function asRefusal(error: unknown): Refusal {
  if ((error as { status?: number }).status !== 413)
    return invalidField('body', 'must be a JSON object in UTF-8');
  return new Refusal('too_large', {
    message: `A JSON body may have at most ${LIMITS.jsonBytes / 1024} KB`,
  });
}

export const jsonBody: RequestHandler = (request, response, next) =>
  parse(request, response, (error?: unknown) =>
    next(error ? asRefusal(error) : undefined),
  );
