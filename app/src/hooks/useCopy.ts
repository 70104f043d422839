import { useTranslation } from 'react-i18next';
import { copyText } from '../services/device/share';
import { showToast } from '../stores/overlays';

/** Returns the function that copies the text and says whether that worked. */
export function useCopy(
  text: string,
  confirmation: string,
): () => Promise<void> {
  const { t } = useTranslation();
  return async () => {
    if (await copyText(text)) showToast(confirmation);
    else showToast(t('errors.unexpected'), 'bad');
  };
}
