import {
  LIMITS,
  TRANSITIONS,
  type StaffMessage,
  type Transition,
} from '@care/contract';
import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { useRef } from 'react';
import { describeFailure } from '../i18n';
import { describeConflict } from '../i18n/outcomes';
import { useShowCurrent } from '../queries/messages';
import { vibrate } from '../services/device/haptics';
import { failureCode, isRefusal } from '../services/failure';
import type { ModerationResult } from '../services/messages/moderation';
import { ask, hideToast, showToast } from '../stores/overlays';
import { useSession, useUserId } from '../stores/signed-in';
import { afterNextPaint } from '../utils/after-next-paint';

interface Decision {
  message: StaffMessage;
  transition: Transition;
}

/** Resolves to the typed reason, or to null if the user cancels. */
function askWhy(
  transition: 'reject' | 'remove',
  { authorName }: StaffMessage,
  typedEarlier: string,
): Promise<string | null> {
  const { t } = i18next;
  return ask({
    title: t(`review.${transition}Question`),
    body: t(`review.${transition}Body`, { name: authorName }),
    action: t(`review.${transition}`),
    field: {
      label: t('review.reason'),
      initial: typedEarlier,
      maxCharacters: LIMITS.rejectReasonCharacters,
    },
  });
}

/**
 * Changes the status of one card's message, and says in a toast what came of it. Reject and Remove ask first.
 * `onResult` is called before the lists show the result.
 */
export function useModeration(
  onResult?: (result: ModerationResult, transition: Transition) => void,
) {
  const { moderation } = useSession();
  const userId = useUserId();
  const showCurrent = useShowCurrent();
  const isBusy = useRef(false);
  // After a failure the reason need not be typed again, and a success takes the failure's toast away.
  const reason = useRef('');
  const lastFailure = useRef('');

  function announce(
    { outcome, message }: ModerationResult,
    transition: Transition,
  ) {
    hideToast(lastFailure.current);
    if (outcome !== 'done') {
      const isLiveUnwanted =
        outcome === 'already_handled' &&
        message.status === 'published' &&
        transition !== 'approve';
      const text = describeConflict(outcome, message, userId);
      return showToast(text, isLiveUnwanted ? 'bad' : 'waiting');
    }
    vibrate(transition === 'approve' ? 'Success' : 'Warning');
    const status =
      transition === 'withdraw' ? 'withdrawn' : TRANSITIONS[transition].to;
    showToast(i18next.t(`mine.${status}`));
  }

  const { mutate, isPending, variables, error } = useMutation({
    // Nothing reads a verdict once its card has gone.
    gcTime: 0,
    mutationFn({ message, transition }: Decision) {
      if (transition === 'withdraw') return moderation.withdraw(message);
      const why = transition === 'approve' ? '' : reason.current.trim();
      return moderation.decide(message, transition, why || undefined);
    },
    async onSuccess(result, { transition }) {
      onResult?.(result, transition);
      announce(result, transition);
      // The card and the toast are drawn before the other lists and the counts are brought up to date.
      await afterNextPaint();
      await showCurrent(result.message);
    },
    async onError(failure, { message }) {
      lastFailure.current = describeFailure(failure);
      showToast(lastFailure.current, 'bad');
      // The card did not foresee the refusal, so it is out of date.
      if (isRefusal(failureCode(failure))) await showCurrent(message);
    },
    onSettled() {
      isBusy.current = false;
    },
  });

  async function decide(message: StaffMessage, transition: Transition) {
    if (isBusy.current) return;
    if (transition === 'reject' || transition === 'remove') {
      const typed = await askWhy(transition, message, reason.current);
      if (typed === null) return;
      reason.current = typed;
    }
    isBusy.current = true;
    mutate({ message, transition });
  }

  return {
    decide,
    running: isPending ? variables.transition : null,
    /** Why the last action on this version of the message failed, if it did. */
    failureOn: ({ version }: StaffMessage) =>
      error && variables.message.version === version
        ? failureCode(error)
        : null,
  };
}
