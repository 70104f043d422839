// What is asked when a text goes to a family that it was not written for.
import { shownName, type Recipient } from '@care/contract';
import i18next from 'i18next';
import { askYesOrNo, confirm } from '../../stores/overlays';

/**
 * Whether the photos of a message about this resident go along to another recipient. It asks unless their consent covers that,
 * or the home has recorded nobody's.
 * Null means that the user has backed out of choosing that recipient.
 */
export async function takePhotosAlong(
  about: Recipient | null,
  isConsentUnrecorded: boolean,
): Promise<boolean | null> {
  if (!about || isConsentUnrecorded || about.photoConsent === 'all')
    return true;
  const { t } = i18next;
  return askYesOrNo({
    title: t('composer.photosAlongQuestion'),
    body: t(`composer.photosAlongBody.${about.photoConsent}`, {
      name: shownName(about),
    }),
    action: t('composer.takePhotos'),
    decline: t('composer.textOnly'),
  });
}

/** For a family that has the message already. */
export function agreesToSendAgain(recipient: Recipient): Promise<boolean> {
  const { t } = i18next;
  return confirm({
    title: t('composer.againQuestion'),
    body: t('composer.againBody', { name: shownName(recipient) }),
    action: t('composer.writeAgain'),
    harmless: true,
  });
}
