// An administrator's actions. After a double tap or a lost reply the server answers 409
// although the caller's own action stands, so each conflict is checked against the message.
import {
  TRANSITIONS,
  type MediaRef,
  type StaffMessage,
  type Verdict,
} from '@care/contract';
import type { StaffApi } from './api';
import { failureCode } from './failure';

export interface ModerationResult {
  outcome: 'done' | 'already_handled' | 'changed';
  /** The message as it stands now. */
  message: StaffMessage;
}

export function moderation({ messages }: StaffApi, userId: string) {
  async function settle(
    shown: StaffMessage,
    action: Promise<StaffMessage>,
    isOwnDoing: (current: StaffMessage) => boolean,
  ): Promise<ModerationResult> {
    try {
      return { outcome: 'done', message: await action };
    } catch (error) {
      const code = failureCode(error);
      if (code !== 'already_handled' && code !== 'changed') throw error;
      const message = await messages.read(shown);
      return { outcome: isOwnDoing(message) ? 'done' : code, message };
    }
  }

  const paths = (media: MediaRef[]) => media.map(ref => ref.path).join();

  return {
    decide: (shown: StaffMessage, verdict: Verdict, reason?: string) =>
      settle(
        shown,
        messages.decide(shown, verdict, reason),
        ({ handledBy, status }) =>
          handledBy === userId && status === TRANSITIONS[verdict].to,
      ),

    async edit(shown: StaffMessage, text: string, media: MediaRef[]) {
      const save = (base: StaffMessage) =>
        settle(
          base,
          messages.edit(base, { text, media, version: base.version }),
          current =>
            current.editedBy === userId &&
            current.text === text &&
            paths(current.media) === paths(media),
        );
      const result = await save(shown);
      const onlyOwnEarlierEdit =
        result.outcome === 'changed' &&
        result.message.editedBy === userId &&
        result.message.version === shown.version + 1;
      return onlyOwnEarlierEdit ? save(result.message) : result;
    },
  };
}
