import type { RequestHandler } from 'express';
import type { ServerLog } from './server-log';

/** One line per request. It names the route, not the URL, whose query may hold a resident's name. */
export const requestLog =
  (log: ServerLog): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.on('close', () =>
      log.info(
        {
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.writableFinished ? response.statusCode : null,
          ms: Math.round(performance.now() - start),
          userId: (request.user as { userId?: string } | undefined)?.userId,
        },
        'request',
      ),
    );
    next();
  };
