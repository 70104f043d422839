import { ERROR_STATUS, SERVER_HEADER, type ErrorCode } from '@care/contract';
import type {
  IncomingMessage,
  RequestListener,
  Server,
  ServerResponse,
} from 'node:http';
import { ApiError } from '../../src/common/api-error';

export type Fault =
  /** The server gets the request only after `until`, a time in milliseconds or a promise. */
  | { kind: 'delay'; until: number | Promise<unknown> }
  /** Our own error reply, such as `signed_out` (401), `slow_down` or `unavailable`. The server never gets the request. */
  | { kind: 'refusal'; code: ErrorCode }
  /** A web page from a Wi-Fi login portal or a proxy, with any status. The server never gets the request. */
  | { kind: 'foreign_reply'; status: number }
  /** The connection breaks before the server gets the request. */
  | { kind: 'lost_request' }
  /** The server does the work, and the connection breaks in place of the reply. */
  | { kind: 'lost_reply' };

/** Gets the request as "POST /messages", without its query. */
export type FaultPlan = (request: string) => Fault | null | undefined;

const PORTAL_PATH = '/wifi-login';

function answerAsPortal(response: ServerResponse, status: number): void {
  response
    .writeHead(status, { 'Content-Type': 'text/html', Location: PORTAL_PATH })
    .end('<!doctype html><title>Guest Wi-Fi</title><p>Please log in.');
}

function answerAsServer(response: ServerResponse, code: ErrorCode): void {
  if (code === 'slow_down') response.setHeader('Retry-After', 1);
  response
    .writeHead(ERROR_STATUS[code], {
      'Content-Type': 'application/json',
      [SERVER_HEADER]: '1',
    })
    .end(JSON.stringify(new ApiError(code).body));
}

function swallowReply(response: ServerResponse): void {
  const hangUp = () => response.destroy();
  Object.assign(response, { write: hangUp, end: hangUp });
}

/** Stands between the network and a running server. */
export class FaultLayer {
  /** Every request since the last `clear`, as "POST /messages". */
  requests: string[] = [];
  /** These access tokens reach the server as ones it rejects. */
  readonly expiredTokens = new Set<string>();
  private plan?: FaultPlan;
  private once: { start: string; fault: Fault }[] = [];

  constructor(server: Server) {
    const [serve] = server.listeners('request') as RequestListener[];
    server.removeAllListeners('request');
    server.on('request', (request, response) =>
      this.intercept(request, response, () => serve?.(request, response)),
    );
  }

  /** Spoils one request: the next that begins like `start`, such as "POST /messages". */
  next(start: string, fault: Fault): void {
    this.once.push({ start, fault });
  }

  /** Asks `plan` about every request from now on. */
  follow(plan: FaultPlan): void {
    this.plan = plan;
  }

  clear(): void {
    this.requests = [];
    this.once = [];
    this.plan = undefined;
    this.expiredTokens.clear();
  }

  private faultFor(line: string): Fault | null | undefined {
    const index = this.once.findIndex(({ start }) => line.startsWith(start));
    return index < 0 ? this.plan?.(line) : this.once.splice(index, 1)[0]?.fault;
  }

  private intercept(
    request: IncomingMessage,
    response: ServerResponse,
    serve: () => void,
  ): void {
    if (request.url === PORTAL_PATH) return answerAsPortal(response, 200);
    const token = request.headers.authorization?.replace('Bearer ', '');
    if (token && this.expiredTokens.has(token))
      request.headers.authorization = 'Bearer expired';

    const line = `${request.method} ${request.url?.split('?')[0]}`;
    this.requests.push(line);
    const fault = this.faultFor(line);
    switch (fault?.kind) {
      case undefined:
        return serve();
      case 'delay':
        return typeof fault.until === 'number'
          ? void setTimeout(serve, fault.until)
          : void fault.until.then(serve);
      case 'refusal':
        return answerAsServer(response, fault.code);
      case 'foreign_reply':
        return answerAsPortal(response, fault.status);
      case 'lost_request':
        return void response.destroy();
      case 'lost_reply':
        swallowReply(response);
        return serve();
    }
  }
}
