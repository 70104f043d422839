import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import type { ServerResponse } from 'node:http';

/** The names of these files change with their content. */
const HASHED = /^\/(_expo|assets)\//;

const FILE_HEADERS = ['Content-Encoding', 'Content-Type', 'ETag'];

const isClientFault = (error: unknown): boolean =>
  ((error as { status?: number } | undefined)?.status ?? 500) < 500;

function setCaching(response: ServerResponse): void {
  response.setHeader(
    'Cache-Control',
    HASHED.test(response.req.url ?? '')
      ? 'public, max-age=31536000, immutable'
      : 'no-cache',
  );
}

/** Serves the built app under /app/, using the .br and .gz files beside its own. */
export function browserApp(folder: string): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { acceptRanges: false, setHeaders: setCaching },
  });
  return Router()
    .get('/', (_, response) => response.redirect('/app/'))
    .use('/app', (request, response, next) =>
      files(request, response, (error?: unknown) => {
        // No file is coming, so its headers must not describe the refusal.
        for (const name of FILE_HEADERS) response.removeHeader(name);
        response.setHeader('Cache-Control', 'no-store');
        next(isClientFault(error) ? undefined : error);
      }),
    );
}
