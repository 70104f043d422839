import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A picture of a view at the screen's density, at a temporary address. */
export async function captureView(view: View): Promise<string> {
  const location = await captureRef(view, {
    format: 'jpg',
    quality: 1,
    // iOS's other way of drawing fails for a large view that is off the screen.
    useRenderInContext: true,
  });
  // iOS answers with a bare path.
  return location.startsWith('/') ? `file://${location}` : location;
}
