import { SETTING_HEADER } from '@care/contract';
import axios, { type AxiosProgressEvent, type AxiosResponse } from 'axios';
import { followSignals } from '../../utils/abort';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import { failureOf, isFromOurServer } from './reply';
import { stallTimer } from './stall-timer';

/** How a caller watches a call, and keeps it from leaving. */
export interface RequestControl {
  signal?: AbortSignal;
  /** Awaited just before the request leaves, and again if a renewed token repeats it. It may throw. */
  beforeSending?(): Promise<void>;
  /** How much of an upload the system has taken, from 0 to 1. It can reach 1 well before the photo has arrived. */
  onProgress?(fraction: number): void;
}

export interface ApiRequest extends RequestControl {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
  settingId?: string;
  /** The reply is a JPEG. */
  binary?: boolean;
  /** Whether a success is the reply that this call expects. */
  isOurs(reply: AxiosResponse): boolean;
}

export type Send = <Reply>(call: ApiRequest) => Promise<Reply>;

/** Not a limit that is meant to be reached: without one, iOS applies its own of 60 s without a reply. */
const NATIVE_TIMEOUT = 6 * 60 * 60_000;

/** A reply that is a JSON object with these fields. */
export const carries =
  (...fields: string[]): ApiRequest['isOurs'] =>
  ({ data }) =>
    typeof data === 'object' &&
    data !== null &&
    fields.every(field => field in data);

export const isEmptyReply: ApiRequest['isOurs'] = ({ status }) =>
  status === 204;

/** What it takes to exchange a request and a reply with our server. */
export type Link = Pick<
  Device,
  'serverUrl' | 'transport' | 'uploadOvercount' | 'clock'
>;

/** One request and its reply, from which the phone also learns whether the server answers. */
export const request = <Reply>(
  device: Link & Pick<Device, 'reachability'>,
  call: ApiRequest,
  accessToken?: string,
): Promise<Reply> =>
  device.reachability.watch(() => exchange<Reply>(device, call, accessToken));

/** It gives up only when no bytes move, and throws nothing but a `Failure`. */
export async function exchange<Reply>(
  device: Link,
  call: ApiRequest,
  accessToken?: string,
): Promise<Reply> {
  await call.beforeSending?.();
  const isUpload = call.body instanceof FormData;
  const stall = stallTimer(device.clock, isUpload || !!call.binary);
  const either = followSignals(call.signal, stall.signal);

  // axios caps its own `loaded` at the total, so this reads the system's event.
  function onUploadProgress({ event, total }: AxiosProgressEvent) {
    const sent = (event as ProgressEvent).loaded / device.uploadOvercount;
    stall.restart(sent);
    if (total) call.onProgress?.(Math.min(sent / total, 1));
  }

  const reply = await axios
    .request({
      adapter: device.transport,
      baseURL: device.serverUrl,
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
      timeout: NATIVE_TIMEOUT,
      signal: either.signal,
      onUploadProgress: isUpload ? onUploadProgress : undefined,
      onDownloadProgress: () => stall.restart(),
      validateStatus: null,
    })
    .catch(() => {
      throw new Failure(call.signal?.aborted ? 'cancelled' : 'unreachable');
    })
    .finally(() => {
      stall.stop();
      either.release();
    });

  if (isFromOurServer(reply) && reply.status < 300 && call.isOurs(reply))
    return reply.data as Reply;
  throw failureOf(reply, !!call.binary);
}
