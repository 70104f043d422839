import type { PhotoSize } from '@care/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  PixelRatio,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePhoto } from '../../queries/photos';
import { failureCode, isRefusal } from '../../services/failure';
import type { Extent } from '../../services/photos/geometry';
import { colors } from '../../theme';
import type { PhotoSource } from '../../types/photos';
import { AppIcon } from '../basics/AppIcon';
import { drawingFor, type Drawing } from './sharpness';

/** `shown`: at least as a thumbnail. `failed`: it is tried again. `missing`: the server says that it has none. */
export type PictureOutcome = 'shown' | 'failed' | 'missing';

interface PictureProps {
  source: PhotoSource;
  /** The photo's pixels. With them, the picture loads the smallest size that is sharp in its frame. */
  extent?: Extent;
  /** The size to load whatever the frame. */
  size?: PhotoSize;
  /** Fits inside its frame, rather than being cropped to fill it. */
  whole?: boolean;
  /** Without one, the picture is decoration. */
  label?: string;
  /** It lies over something that can stand in for it. */
  overlay?: boolean;
  onOutcome?(outcome: PictureOutcome): void;
  style?: StyleProp<ViewStyle>;
}

const THUMBNAIL: Drawing = { size: 'thumb' };

/** A photo: first what is quickest to show, then the sharp one over it. */
export function Picture({
  source,
  extent,
  size,
  whole = false,
  label,
  overlay,
  onOutcome,
  style,
}: PictureProps) {
  const { t } = useTranslation();
  const [drawing, setDrawing] = useState(THUMBNAIL);
  const { uris, error } = usePhoto(source, size ?? drawing.size);
  const [loadedUri, setLoadedUri] = useState<string>();
  const best = uris.at(-1);
  const failure = !best && error ? failureCode(error) : null;
  const report = useEffectEvent((outcome: PictureOutcome) =>
    onOutcome?.(outcome),
  );
  useEffect(() => {
    if (failure) report(isRefusal(failure) ? 'missing' : 'failed');
  }, [failure]);
  if (overlay && !best) return null;

  function noteLoaded(uri: string) {
    if (uris.length > 1 && uri === best) setLoadedUri(uri);
    onOutcome?.('shown');
  }

  function measure({ nativeEvent }: LayoutChangeEvent) {
    // A covered screen has no size in a browser.
    if (!extent || nativeEvent.layout.width === 0) return;
    const next = drawingFor(
      extent,
      nativeEvent.layout,
      whole,
      PixelRatio.get(),
    );
    setDrawing(next.size === 'thumb' && !next.reduced ? THUMBNAIL : next);
  }

  return (
    <View style={[styles.frame, style]} onLayout={extent && measure}>
      {!best &&
        (error ? (
          <View accessible role="img" aria-label={t('message.photoMissing')}>
            <AppIcon
              name="image-off-outline"
              size={28}
              color={colors.outline}
            />
          </View>
        ) : (
          <AppIcon name="image-outline" size={28} color={colors.outline} />
        ))}
      {(best && loadedUri === best ? [best] : uris).map(uri => (
        <Image
          // A reused row must never show the face of the resident that it showed before.
          key={uri}
          source={{ uri }}
          accessible={!!label && uri === best}
          accessibilityLabel={uri === best ? label : undefined}
          resizeMode={whole ? 'contain' : 'cover'}
          onLoad={
            uris.length > 1 || onOutcome ? () => noteLoaded(uri) : undefined
          }
          style={
            drawing.reduced
              ? [styles.centred, drawing.reduced]
              : StyleSheet.absoluteFill
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
  centred: { position: 'absolute' },
});
