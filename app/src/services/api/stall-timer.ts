import type { Clock } from '../device/ports';

const JSON_SILENCE = 15_000;
const PHOTO_SILENCE = 30_000;

/**
 * The system reports bytes as sent once they are in the socket's buffer, which can hold a whole
 * photo, and says nothing while the link empties it. So each reported byte adds the time that it
 * needs at this rate, which leaves room for four uploads on a link of 28 kbit/s.
 */
const SLOWEST_BYTES_PER_MILLISECOND = 0.8;

/** Aborts its signal once a request has gone too long without any sign of moving bytes. */
export function stallTimer(clock: Clock, movesPhoto: boolean) {
  const silence = movesPhoto ? PHOTO_SILENCE : JSON_SILENCE;
  const controller = new AbortController();
  const abort = () => controller.abort();
  let cancel: (() => void) | null = clock.after(silence, abort);

  return {
    signal: controller.signal,

    restart(bufferedBytes = 0): void {
      // axios can deliver a last progress event after the request has ended.
      if (!cancel) return;
      cancel();
      const toEmptyBuffer = bufferedBytes / SLOWEST_BYTES_PER_MILLISECOND;
      cancel = clock.after(silence + toEmptyBuffer, abort);
    },

    stop(): void {
      cancel?.();
      cancel = null;
    },
  };
}
