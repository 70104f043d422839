import type { Recipient, Resident, StaffMessage } from '@care/contract';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import i18next from 'i18next';
import { useMemo } from 'react';
import { describeFailure } from '../i18n';
import { useShowCurrent } from '../queries/messages';
import { failureCode } from '../services/failure';
import type { Draft } from '../services/outbox/draft';
import { targetFor } from '../services/residents/recipients';
import { hideToast, showToast } from '../stores/overlays';
import type { ComposerRoutes } from '../types/composer-routes';
import { useChosenMembership, useSession } from '../stores/signed-in';

/** The second tap of a double tap gets the draft that the first has opened. */
const shownDrafts = new WeakSet<Draft>();

/** Every way into the composer. Each says in a toast why it failed, and never throws. */
export function useOpenComposer() {
  const navigation = useNavigation<NavigationProp<ComposerRoutes>>();
  const { outbox, moderation, photos } = useSession();
  const { settingId = '', settingName = '' } = useChosenMembership() ?? {};
  const showCurrent = useShowCurrent();

  return useMemo(() => {
    const { t } = i18next;
    const { drafts } = outbox;
    const setting = { settingId, settingName };
    const sayWhy = (error: unknown) =>
      void showToast(describeFailure(error), 'bad');

    function show(draft: Draft): void {
      const { id: draftId } = draft.item;
      if (navigation.isFocused()) {
        // The last message's "Published" would seem to be about this one.
        hideToast();
        navigation.navigate('Composer', { draftId });
        shownDrafts.add(draft);
      } else if (!shownDrafts.has(draft))
        // The user went elsewhere while it was being made.
        void draft.leave();
    }

    async function edit(id: string): Promise<void> {
      try {
        show(await drafts.edit(id));
      } catch (error) {
        if (failureCode(error) !== 'not_found') return sayWhy(error);
        showToast(t('composer.alreadySent'), 'waiting');
      }
    }

    async function correct(shown: StaffMessage): Promise<void> {
      if (shown.status !== 'pending_review')
        return show(await drafts.correctSent(shown, settingName));
      const { outcome, message } = await moderation.withdraw(shown);
      void showCurrent(message);
      if (message.status === 'published')
        return showToast(t('composer.alreadyPublished'), 'bad');
      if (outcome !== 'done')
        return show(await drafts.correctSent(message, settingName));
      try {
        show(
          await drafts.correctSent(message, settingName, {
            justWithdrawn: true,
          }),
        );
        showToast(t('composer.withdrawn'), 'waiting');
      } catch (error) {
        const reason = describeFailure(error);
        showToast(t('composer.withdrawnNotOpened', { reason }), 'bad');
      }
    }

    return {
      /** To a resident's family or, without one, to all. */
      write: (resident?: Resident) =>
        show(drafts.open(targetFor(setting, resident))),
      /** A draft, or a queued or refused message, by its id in the outbox. */
      edit,
      /** A message that awaits review is withdrawn first. */
      editAndResend: (message: StaffMessage) => correct(message).catch(sayWhy),
      sendToAnotherFamily: (message: StaffMessage) =>
        navigation.navigate('RecipientPicker', { message }),

      /** Opens the copy that was begun for this family, and returns whether there was one. */
      resumeCopy(message: StaffMessage, recipient: Recipient): boolean {
        const begun = drafts.copyBegunFor(message, { ...setting, recipient });
        if (begun) show(begun);
        return !!begun;
      },

      /** `isWanted` is asked once the copy is made. If it is not, the copy is dropped. */
      writeCopy: (
        message: StaffMessage,
        recipient: Recipient,
        isWanted: () => boolean,
      ) =>
        drafts
          // Through the cache, so that the photos are fetched once for all families.
          .copyTo(message, { ...setting, recipient }, url =>
            photos.uri(message.settingId, url, 'full'),
          )
          .then(copy => (isWanted() ? show(copy) : copy.leave()), sayWhy),
    };
  }, [
    moderation,
    navigation,
    outbox,
    photos,
    settingId,
    settingName,
    showCurrent,
  ]);
}
