import { shownName, type Recipient } from '@care/contract';
import i18next from 'i18next';
import { askYesOrNo } from '../../stores/overlays';

/**
 * Whether the photos of a message about this resident go along to another recipient. It asks unless their consent covers that.
 * Null means that the user has backed out of choosing that recipient.
 */
export async function takePhotosAlong(
  about: Recipient | null,
): Promise<boolean | null> {
  if (!about || about.photoConsent === 'all') return true;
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
