import { SERVER_HEADER } from '@care/contract';
import axios from 'axios';
import { Agent } from 'node:http';
import { MINUTE, SECOND, type FakeClock } from './fake-clock';

const http = axios.getAdapter('http');
const httpAgent = new Agent({ keepAlive: true });

const page = status => () => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html><h1>Guest Wi-Fi</h1>Please accept the terms.</html>',
});
const json = (status, body, headers = {}) => ({
  status,
  headers: { 'content-type': 'application/json', ...headers },
  data: JSON.stringify(body),
});
const serverError =
  (status, code, message = 'Try later') =>
  () =>
    json(status, { code, message }, { [SERVER_HEADER.toLowerCase()]: '1' });

/** What a Wi-Fi login page may answer in place of our server. */
export const PORTALS = {
  'portal page': page(200),
  'portal redirect': page(302),
  'portal 401': page(401),
  'portal 403': page(403),
  'portal JSON 401': () => json(401, { code: 'login', message: 'Log in' }),
  'portal echo': ({ body }) => json(200, { ...body, path: '/login' }),
};

/** Everything that can become of a request, short of a refusal. `forward` takes it to the server. */
export const MISHAPS = {
  ...PORTALS,
  'lost request': () => Promise.reject(new Error('Timed out')),
  /** It reaches the server only at `deliverLate`. */
  'late request': (request, forward) => {
    request.arriveLate = forward;
    return Promise.reject(new Error('Timed out'));
  },
  'lost reply': async (_request, forward) => {
    await forward();
    throw new Error('Timed out');
  },
  'gateway error after delivery': (_request, forward) =>
    forward().then(page(504)),
  'proxy 408': page(408),
  'proxy 413': page(413),
  'proxy 502': page(502),
  'server 429': serverError(429, 'slow_down'),
  'server 500': serverError(500, 'internal'),
  'server 507': serverError(507, 'storage_full'),
};

/** What a later release of the server might answer. */
const REFUSALS = {
  'unknown refusal': request =>
    (request.reply = serverError(
      422,
      'quiet_hours',
      'No posts after 10 pm.',
    )()),
};

/** On a slow link an upload takes this many pauses, longer in all than any time-out. */
const SLOW_UPLOAD_PARTS = 16;
const SLOW_PAUSE = 10 * SECOND;
export const BYTES_AT_28_KBIT = 3500;

/** The phone's connection, and all that lies between it and the stand-in. */
export class FakeNetwork {
  connection = 'wifi';
  listeners = new Set();
  /** Every request that left the phone, with the server's reply once there is one. */
  readonly requests = [];
  /** Names what becomes of a request, if it is not to get through. */
  mishap = (_request): string | undefined => undefined;

  /** The size of each photo, as the link and the progress events take it. */
  photoBytes = 1000;
  buffersInUse = 0;

  /**
   * Says of a request that it is `slow`, or that it `stalls` for good. An upload can also go into the
   * system's buffer at once, and then be `buffered` on a link of 28 kbit/s, or `swallowed` by a dead one.
   */
  pace = (_request): string | undefined => undefined;

  constructor(
    private readonly standInUrl: () => string,
    private readonly clock: FakeClock,
  ) {}

  change(connection, { announced = true } = {}) {
    this.connection = connection;
    if (announced) for (const listener of this.listeners) listener(connection);
  }

  /** Until the returned function is called, every request meets this mishap or, with `silence`, gets no reply. */
  breakDown(fault: string) {
    if (fault === 'silence') this.pace = () => 'swallowed';
    else this.mishap = () => fault;
    return () => void (this.mishap = this.pace = () => undefined);
  }

  /** The most requests that have failed within any one minute. */
  mostFailuresInAMinute(since = 0) {
    const times = this.requests
      .slice(since)
      .filter(request => request.hasFailed)
      .map(request => request.leftAt);
    const within = from => times.filter(t => t >= from && t < from + MINUTE);
    return Math.max(0, ...times.map(from => within(from).length));
  }

  /** The next request to this route meets this mishap. */
  spoilNext(route: string, mishap: string) {
    this.mishap = request => {
      if (request.route !== route) return undefined;
      this.mishap = () => undefined;
      return mishap;
    };
  }

  /** The requests that the app has given up on reach the server after all. */
  async deliverLate() {
    for (const request of this.requests)
      if (request.arriveLate && !request.reply) await request.arriveLate();
  }

  sent(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  /** Like netinfo, it tells a new listener at once, and every listener at each refresh. */
  watch(perform) {
    return {
      refresh: () => perform('read', () => this.change(this.connection)),
      listen: listener => {
        this.listeners.add(listener);
        listener(this.connection);
      },
    };
  }

  /** An axios adapter. Whatever address the app asks for, it reaches the stand-in alone. */
  transport(perform) {
    return config => {
      const { method, url, data, signal } = config;
      const request = {
        route: `${method.toUpperCase()} ${url}`,
        connection: this.connection,
        authorization: config.headers.Authorization,
        signal,
        body: typeof data === 'string' ? JSON.parse(data) : undefined,
        file: data?.get?.('file').name,
        leftAt: this.clock.uptime(),
        /** Whether the app got anything but an answer of a healthy server. */
        hasFailed: false,
        /** Tells the app how much of an upload the system has taken, from 0 to 1, as axios passes it on. */
        report: (progress: number) => {
          const total = this.photoBytes;
          const event = { loaded: progress * total, total };
          config.onUploadProgress?.({ ...event, progress, event });
        },
      };
      this.requests.push(request);
      const forward = () => this.forward(request, config);
      const travel = async () => {
        if (this.connection === 'none') throw new Error('No network');
        const mishap = this.mishap(request);
        if (!mishap) return forward();
        request.hasFailed = true;
        const reply = await (MISHAPS[mishap] ?? REFUSALS[mishap])(
          request,
          forward,
        );
        const isBinary = config.responseType === 'arraybuffer';
        return isBinary ? { ...reply, data: Buffer.from(reply.data) } : reply;
      };
      const leave = () => perform(request.route, travel, signal);
      const pace = this.pace(request);
      return pace ? this.crawl(request, pace).then(leave) : leave();
    };
  }

  /** Resolves once the request's bytes have left, by the fake clock. */
  private crawl(request, pace: string) {
    request.crawling = pace;
    return new Promise<void>((resolve, reject) => {
      const parts = request.file ? SLOW_UPLOAD_PARTS : 1;
      let cancel = () => {};
      const move = (done: number) => {
        if (done > 0) request.report(done / parts);
        if (done < parts)
          cancel = this.clock.after(SLOW_PAUSE, () => move(done + 1));
        else {
          request.crawling = undefined;
          resolve();
        }
      };
      request.signal.addEventListener('abort', () => {
        cancel();
        reject(new Error('Aborted'));
      });
      request.hasFailed = pace === 'stalls' || pace === 'swallowed';
      if (pace === 'slow') move(0);
      if (pace === 'buffered' || pace === 'swallowed') request.report(1);
      if (pace === 'buffered') this.emptyBuffer(() => move(parts));
    });
  }

  /** Uploads share the link. As with a real socket, the bytes of an aborted one still go. */
  private emptyBuffer(onEmpty: () => void) {
    let left = this.photoBytes;
    const carry = () => {
      left -= BYTES_AT_28_KBIT / this.buffersInUse;
      if (left > 0) return void this.clock.after(SECOND, carry);
      this.buffersInUse--;
      onEmpty();
    };
    this.buffersInUse++;
    this.clock.after(SECOND, carry);
  }

  private async forward(request, config) {
    request.reply = await http({
      ...config,
      baseURL: this.standInUrl(),
      allowAbsoluteUrls: false,
      proxy: false,
      maxRedirects: 0,
      // These follow real time. Tests report progress and let time pass by themselves.
      signal: undefined,
      timeout: 0,
      onUploadProgress: undefined,
      onDownloadProgress: undefined,
      httpAgent,
    });
    return { ...request.reply };
  }
}
