import { SERVER_HEADER } from '@care/contract';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = "'self'";
/** The browser app keeps photos in object URLs and data URLs. */
const SELF_OR_LOCAL = [SELF, 'blob:', 'data:'];

const protect = helmet({
  contentSecurityPolicy: {
    // Helmet's defaults allow any https host for styles and fonts, and break plain http on a local network.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: SELF_OR_LOCAL,
      connectSrc: SELF_OR_LOCAL,
      // The HEIC decoder starts its worker from a blob.
      workerSrc: [SELF, 'blob:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

/** Nothing may be cached unless its handler says otherwise. No CORS header is ever sent. */
export const securityHeaders: RequestHandler = (request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader(SERVER_HEADER, '1');
  protect(request, response, next);
};
