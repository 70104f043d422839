import { setStringAsync } from 'expo-clipboard';

/** Returns whether the text is now on the clipboard. Without a text, the clipboard stays as it is. */
export async function copyText(
  coming: Promise<string | undefined>,
): Promise<boolean> {
  const text = await coming;
  return !!text && setStringAsync(text).catch(() => false);
}
