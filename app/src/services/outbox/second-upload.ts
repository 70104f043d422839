import { followSignals } from '../../utils/abort';
import type { Device } from '../device/ports';
import type { Try } from './try';

/**
 * A slow upload in the system's buffer looks like a dead one. So once an upload stalls and the server
 * answers, the photo is sent a second time, and the first reply counts. The stalled upload is not
 * aborted before then, since the system would go on sending its bytes all the same.
 */
export async function withSecondUpload<Reply>(
  { reachability, tries }: Device,
  running: Try,
  upload: (signal: AbortSignal) => Promise<Reply>,
): Promise<Reply> {
  const ending = new AbortController();
  const { signal, release } = followSignals(running.signal, ending.signal);
  let hasSecondLeft = false;
  let stopListening = () => {};

  const second = new Promise<void>(resolve => {
    stopListening = running.stalled.listen(resolve);
  }).then(() =>
    tries.secondUploads.run(async () => {
      await reachability.untilServerAnswers(signal);
      hasSecondLeft = true;
      return upload(signal);
    }),
  );
  const first = upload(signal).catch((error: unknown) => {
    if (hasSecondLeft) return second;
    throw error;
  });

  return Promise.race([first, second]).finally(() => {
    stopListening();
    ending.abort();
    release();
  });
}
