import type { View } from 'react-native';

export async function captureView(view: View): Promise<string> {
  // It brings html2canvas, which the first screen should not wait for.
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'jpg', quality: 1, result: 'data-uri' });
}
