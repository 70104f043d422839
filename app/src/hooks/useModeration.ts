import {
  LIMITS,
  TRANSITIONS,
  type StaffMessage,
  type Verdict,
} from '@care/contract';
import { useQueryClient, type QueryFilters } from '@tanstack/react-query';
import i18next from 'i18next';
import { useCallback, useRef, useState } from 'react';
import { describeFailure } from '../i18n';
import { vibrate } from '../services/device/haptics';
import { ask, showToast } from '../stores/overlays';
import type { Question } from '../types/overlays';
import type { LoadedPages } from './useServerList';
import { useSignedIn } from './useSignedIn';
import { refreshCounts } from './useWhileShown';

/** Returns the function that shows a message's new state in every open list, and then reads them again. */
export function useShowCurrent() {
  const client = useQueryClient();
  return useCallback(
    async (current: StaffMessage) => {
      const lists: QueryFilters = {
        queryKey: ['list', 'messages', current.settingId],
      };
      // A reply that is on its way shows the old state.
      await client.cancelQueries(lists);
      client.setQueriesData<LoadedPages<StaffMessage>>(
        lists,
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => ({
              ...page,
              items: page.items.flatMap(item => {
                if (item.id !== current.id) return [item];
                return item.status === current.status ? [current] : [];
              }),
            })),
          },
      );
      void client.invalidateQueries(lists);
      void refreshCounts();
    },
    [client],
  );
}

/** Says why an action did not stand, and never blames a colleague for the user's own edit. */
export function describeConflict(
  outcome: 'already_handled' | 'changed',
  current: StaffMessage,
  userId: string,
): string {
  const isOwnEdit = outcome === 'changed' && current.editedBy === userId;
  return i18next.t(isOwnEdit ? 'review.changedByYou' : `errors.${outcome}`);
}

function questionFor(
  verdict: Exclude<Verdict, 'approve'>,
  { authorName }: StaffMessage,
  earlierReason = '',
): Question {
  const { t } = i18next;
  return {
    title: t(`review.${verdict}Question`),
    body: t(`review.${verdict}Body`, { name: authorName }),
    action: t(`review.${verdict}`),
    ...(verdict === 'reject' && {
      field: {
        label: t('review.reason'),
        initial: earlierReason,
        maxCharacters: LIMITS.rejectReasonCharacters,
      },
    }),
  };
}

/** Approves, rejects and removes, one message at a time. Reject and Remove ask first. */
export function useModeration() {
  const { session, user } = useSignedIn();
  const { moderation } = session;
  const userId = user.id;
  const showCurrent = useShowCurrent();
  const [busyId, setBusyId] = useState<string | null>(null);
  const isBusy = useRef(false);
  // If a rejection fails, its reason need not be typed again.
  const reasons = useRef(new Map<string, string>());

  const decide = useCallback(
    async (message: StaffMessage, verdict: Verdict) => {
      if (isBusy.current) return;
      isBusy.current = true;
      try {
        const { id } = message;
        const typed =
          verdict === 'approve'
            ? ''
            : await ask(questionFor(verdict, message, reasons.current.get(id)));
        if (typed === null) return;
        reasons.current.set(id, typed);

        setBusyId(id);
        const reason = typed.trim() || undefined;
        const result = await moderation.decide(message, verdict, reason);
        await showCurrent(result.message);
        if (result.outcome === 'done') {
          vibrate(verdict === 'approve' ? 'Success' : 'Warning');
          showToast(i18next.t(`sent.${TRANSITIONS[verdict].to}`));
        } else
          showToast(
            describeConflict(result.outcome, result.message, userId),
            'waiting',
          );
      } catch (error) {
        showToast(describeFailure(error), 'bad');
      } finally {
        isBusy.current = false;
        setBusyId(null);
      }
    },
    [moderation, showCurrent, userId],
  );

  return { decide, busyId };
}
