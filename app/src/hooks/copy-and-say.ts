import i18next from 'i18next';
import { copyText } from '../services/device/clipboard';
import { showToast } from '../stores/overlays';

/** Copies a text, and says whether that worked. Call it during the tap, with a promise if the text is not known yet. */
export async function copyAndSay(
  text: string | Promise<string | undefined>,
  confirmation: string,
): Promise<void> {
  if (await copyText(Promise.resolve(text))) showToast(confirmation);
  else if (await text) showToast(i18next.t('common.notCopied'), 'bad');
}
