import { Share } from 'react-native';

/** Opens the share sheet. False where there is none, as in most desktop browsers. */
export async function shareText(message: string): Promise<boolean> {
  try {
    await Share.share({ message });
    return true;
  } catch (error) {
    // A browser reports a closed sheet as an error.
    return (error as Partial<Error> | null)?.name === 'AbortError';
  }
}
