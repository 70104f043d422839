// Verdicts, withdrawals and edits. After a double tap or a lost reply, a request can fail although its action
// went through, so the message is then read to see what happened.
import {
  contentChanges,
  TRANSITIONS,
  type MediaChoice,
  type MessageContent,
  type StaffMessage,
  type Transition,
  type Verdict,
} from '@care/contract';
import type { StaffApi } from '../api';
import { failureCode, isRefusal } from '../failure';

export interface ModerationResult {
  outcome: 'done' | 'already_handled' | 'changed';
  /** The message as it stands now. */
  message: StaffMessage;
}

const isEmpty = (changes: object): boolean => Object.keys(changes).length === 0;

/** Whether the message is as this user's edit would have left it. */
export function hasEditOf(
  current: StaffMessage,
  userId: string,
  content: MessageContent<MediaChoice>,
): boolean {
  // The server does not say back which photo a covered one has replaced.
  const media = content.media.map(photo => ({ ...photo, covers: undefined }));
  const changes = contentChanges(current, { ...content, media });
  return current.editedBy === userId && isEmpty(changes);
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
      const isConflict = code === 'already_handled' || code === 'changed';
      if (isRefusal(code) && !isConflict) throw error;
      const message = await messages.read(shown);
      if (isOwnDoing(message)) return { outcome: 'done', message };
      if (isConflict) return { outcome: code, message };
      if (message.status === shown.status) throw error;
      return { outcome: 'already_handled', message };
    }
  }

  const madeByUser =
    (transition: Transition) =>
    ({ handledBy, status }: StaffMessage) =>
      handledBy === userId && status === TRANSITIONS[transition].to;

  async function save(
    base: StaffMessage,
    content: MessageContent<MediaChoice>,
  ): Promise<ModerationResult> {
    const changes = contentChanges(base, content);
    if (isEmpty(changes)) return compare(base);
    return settle(
      base,
      messages.edit(base, { ...changes, version: base.version }),
      current => hasEditOf(current, userId, content),
    );
  }

  /** With nothing to send, a save only has to find the message as it was. */
  async function compare(base: StaffMessage): Promise<ModerationResult> {
    const message = await messages.read(base);
    if (message.status !== base.status)
      return { outcome: 'already_handled', message };
    const outcome = message.version === base.version ? 'done' : 'changed';
    return { outcome, message };
  }

  return {
    decide: (shown: StaffMessage, verdict: Verdict, reason?: string) =>
      settle(
        shown,
        messages.decide(shown, verdict, reason),
        madeByUser(verdict),
      ),

    /** For the message's author. */
    withdraw: (shown: StaffMessage) =>
      settle(shown, messages.withdraw(shown), madeByUser('withdraw')),

    /** Sends the fields in which `content` differs from `shown`. */
    async edit(shown: StaffMessage, content: MessageContent<MediaChoice>) {
      const result = await save(shown, content);
      const onlyOwnEarlierEdit =
        result.outcome === 'changed' &&
        result.message.editedBy === userId &&
        result.message.version === shown.version + 1;
      return onlyOwnEarlierEdit ? save(result.message, content) : result;
    },
  };
}
