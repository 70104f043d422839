import { isErrorBody, SETTING_HEADER } from '@care/contract';
import axios, { type AxiosResponse } from 'axios';
import { parseJson } from '../../utils/json';
import type { Device } from '../device/ports';
import { Failure } from '../failure';

/** How a caller keeps a call from leaving. */
export interface RequestControl {
  signal?: AbortSignal;
  /** Awaited just before the request leaves, and again if a renewed token repeats it. It may throw. */
  beforeSending?(): Promise<void>;
}

export interface ApiRequest extends RequestControl {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
  settingId?: string;
  /** The reply is a JPEG. */
  binary?: boolean;
  /** Tells our server's success from a Wi-Fi login page's. */
  isOurs(reply: AxiosResponse): boolean;
}

export type Send = <Reply>(call: ApiRequest) => Promise<Reply>;

const TIMEOUT = 15_000;
const PHOTO_TIMEOUT = 120_000;

/** A reply that is a JSON object with these fields. */
export const carries =
  (...fields: string[]): ApiRequest['isOurs'] =>
  ({ data }) =>
    typeof data === 'object' &&
    data !== null &&
    fields.every(field => field in data);

export const isEmptyReply: ApiRequest['isOurs'] = ({ status }) =>
  status === 204;

/** One request and its reply. It throws nothing but a `Failure`. */
export async function request<Reply>(
  { serverUrl, transport }: Pick<Device, 'serverUrl' | 'transport'>,
  call: ApiRequest,
  accessToken?: string,
): Promise<Reply> {
  await call.beforeSending?.();
  const movesPhoto = call.binary || call.body instanceof FormData;
  const reply = await axios
    .request({
      adapter: transport,
      baseURL: serverUrl,
      allowAbsoluteUrls: false,
      method: call.method,
      url: call.path,
      params: call.query,
      data: call.body,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        [SETTING_HEADER]: call.settingId,
      },
      responseType: call.binary ? 'arraybuffer' : undefined,
      timeout: movesPhoto ? PHOTO_TIMEOUT : TIMEOUT,
      signal: call.signal,
      validateStatus: null,
    })
    .catch(() => {
      throw new Failure(call.signal?.aborted ? 'cancelled' : 'unreachable');
    });

  if (reply.status < 300 && call.isOurs(reply)) return reply.data as Reply;
  const body: unknown =
    call.binary && reply.data
      ? parseJson(new TextDecoder().decode(reply.data as ArrayBuffer))
      : reply.data;
  throw isErrorBody(reply.status, body)
    ? new Failure(body.code, body.field)
    : new Failure('unreachable');
}
