import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { ShownPhoto } from '../../types/photos';
import { Tappable } from '../basics/Tappable';
import { PhotoViewer } from './PhotoViewer';
import { Picture } from './Picture';

interface PhotoGridProps {
  photos: readonly ShownPhoto[];
  /** Three to a row however few there are. */
  small?: boolean;
  /** No photo is cropped. */
  whole?: boolean;
  /** Says whether every photo is on the screen, at first and whenever that changes. */
  onLoaded?(allLoaded: boolean): void;
  /** Drawn over a photo's corner. */
  corner?(index: number): ReactNode;
  /** Cells that follow the photos. */
  trailing?: ReactNode[];
}

/** A single photo keeps its shape between these, as width over height. */
const NARROWEST = 2 / 3;
const WIDEST = 5 / 2;

/** A message's photos. A tap opens the full photo. */
export function PhotoGrid({
  photos,
  small,
  whole,
  onLoaded,
  corner,
  trailing = [],
}: PhotoGridProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<number | null>(null);
  const [shownKeys, setShownKeys] = useState<string[]>([]);
  const allLoaded = photos.every(({ key }) => shownKeys.includes(key));
  const report = useEffectEvent((loaded: boolean) => onLoaded?.(loaded));
  useEffect(() => report(allLoaded), [allLoaded]);
  const noteShown = (key: string) =>
    setShownKeys(keys => (keys.includes(key) ? keys : [...keys, key]));

  const count = photos.length + trailing.length;
  if (count === 0) return null;

  const columns = small ? 3 : Math.min(count, whole || count === 4 ? 2 : 3);
  // Rounded down, so that the last cell of a row never wraps.
  const width = `${Math.floor(10_000 / columns) / 100}%` as const;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const label = t(
          photo.isCollage ? 'message.collagePhoto' : 'message.photo',
          { number: index + 1 },
        );
        const shape = Math.min(
          WIDEST,
          Math.max(NARROWEST, photo.width / photo.height),
        );
        return (
          <View key={index} style={[styles.cell, { width }]}>
            <Tappable aria-label={label} onPress={() => setOpen(index)}>
              <Picture
                source={photo.source}
                extent={photo}
                whole={whole}
                onShown={onLoaded && (() => noteShown(photo.key))}
                label={label}
                style={[
                  styles.picture,
                  columns === 1 && { aspectRatio: shape },
                ]}
              />
            </Tappable>
            {corner?.(index)}
          </View>
        );
      })}
      {trailing.map((content, index) => (
        <View key={`trailing-${index}`} style={[styles.cell, { width }]}>
          <View style={[styles.picture, styles.centre]}>{content}</View>
        </View>
      ))}
      {open !== null && (
        <PhotoViewer photos={photos} index={open} onIndex={setOpen} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  picture: { aspectRatio: 1, borderRadius: radii.field },
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
});
