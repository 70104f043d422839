import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { SECOND } from '../common/time';

/** A connection on which no byte has moved for this long is closed. docs/proxy.md gives the proxy the same. */
const STALL_TIMEOUT = 120 * SECOND;

/** Express as Nest sets it up, with our time limits, and without what costs most on every request. */
export class LeanExpressAdapter extends ExpressAdapter {
  /**
   * Express swaps the prototype of each request and response, which throws all code that touches them off V8's fast path.
   * Here they are created with that prototype, so the swap changes nothing.
   */
  override initHttpServer(): void {
    const express = this.getInstance<Express>();
    class ExpressRequest extends IncomingMessage {}
    class ExpressResponse extends ServerResponse<ExpressRequest> {}
    express.request = Object.setPrototypeOf(
      ExpressRequest.prototype,
      express.request,
    );
    express.response = Object.setPrototypeOf(
      ExpressResponse.prototype,
      express.response,
    );
    this.httpServer = createServer(
      {
        IncomingMessage: ExpressRequest,
        ServerResponse:
          ExpressResponse as typeof ServerResponse<ExpressRequest>,
        // Longer than a reverse proxy's usual 60 s, so that it never sends on a connection that is closing.
        keepAliveTimeout: 65 * SECOND,
        // Node's default cuts off any request after 5 minutes, however well its upload is going.
        requestTimeout: 0,
        headersTimeout: 60 * SECOND,
      },
      express,
    ).setTimeout(STALL_TIMEOUT);
  }
}
