import i18next from 'i18next';
import { copyText } from '../services/device/share';
import { showToast } from '../stores/overlays';

/** Copies a text, and says whether that worked. */
export async function copyAndSay(
  text: string,
  confirmation: string,
): Promise<void> {
  if (await copyText(text)) showToast(confirmation);
  else showToast(i18next.t('errors.unexpected'), 'bad');
}
