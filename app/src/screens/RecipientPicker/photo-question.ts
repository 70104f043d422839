import { shownName, type Recipient } from '@care/contract';
import i18next from 'i18next';
import { confirm } from '../../stores/overlays';

/** Whether the photos of a message about this resident go along to another recipient. It asks unless their consent covers that. */
export async function takePhotosAlong(
  about: Recipient | null,
): Promise<boolean> {
  if (!about || about.photoConsent === 'all') return true;
  const { t } = i18next;
  return confirm({
    title: t('composer.photosAlongQuestion'),
    body: t(`composer.photosAlongBody.${about.photoConsent}`, {
      name: shownName(about),
    }),
    action: t('composer.takePhotos'),
    decline: t('composer.textOnly'),
  });
}
