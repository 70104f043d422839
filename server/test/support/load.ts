import type { NewMessage } from '@care/contract';
import type { StaffCaller } from './caller';
import { eventually } from './waiting';

/**
 * Sends from several connections at once, every fifth message with a photo, and calls `interrupt` in the midst of it.
 * Each sender stops at its first broken connection or failure.
 */
export async function sendUntilInterrupted(
  author: StaffCaller,
  interrupt: () => Promise<unknown>,
) {
  const acknowledged: NewMessage[] = [];
  const unanswered: NewMessage[] = [];
  const keepSending = async () => {
    for (let count = 0; ; count += 1) {
      const media = count % 5 === 0 ? [await author.upload()] : [];
      const draft = author.draft({ media });
      await author.send(draft).catch(error => {
        unanswered.push(draft);
        throw error;
      });
      acknowledged.push(draft);
    }
  };
  const senders = Promise.allSettled(Array.from({ length: 12 }, keepSending));
  await eventually(() => acknowledged.length >= 100);
  await interrupt();
  await senders;
  return { acknowledged, unanswered };
}

/** Every acknowledged message is there with its photos, and resending the others stores each once. */
export async function expectNothingLost(
  author: StaffCaller,
  { acknowledged, unanswered }: Record<string, NewMessage[]>,
): Promise<void> {
  const stored = () => author.readAll('/messages?view=mine');
  const survivors = new Map((await stored()).map(one => [one.id, one]));
  for (const { id, media } of acknowledged) {
    expect(survivors.get(id)).toMatchObject({ media });
    for (const { path } of media)
      expect((await author.get(`/media/${path}`)).status).toBe(200);
  }
  for (const draft of unanswered) await author.send(draft);
  expect(await stored()).toHaveLength(acknowledged.length + unanswered.length);
}
