import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { ShownPhoto } from '../../types/photos';
import { Tappable } from '../basics/Tappable';
import { PhotoViewer } from './PhotoViewer';
import { Picture, type PictureOutcome } from './Picture';

export type PhotosState = 'loading' | PictureOutcome;

interface PhotoGridProps {
  photos: readonly ShownPhoto[];
  /** Three to a row however few there are. */
  small?: boolean;
  /** No photo is cropped. */
  whole?: boolean;
  /** Says whether every photo is on the screen, at first and whenever that changes. */
  onState?(state: PhotosState): void;
  /** Buttons beneath the opened photo. */
  viewerActions?(index: number, close: () => void): ReactNode;
  /** Drawn over a photo's corner. */
  corner?(index: number): ReactNode;
  /** Cells that follow the photos. */
  trailing?: ReactNode[];
}

const WORST_FIRST = ['missing', 'failed', 'loading'] as const;

/** A single photo keeps its shape between these, as width over height. */
const NARROWEST = 2 / 3;
const WIDEST = 5 / 2;

/** A message's photos. A tap opens the full photo. */
export function PhotoGrid({
  photos,
  small,
  whole,
  onState,
  viewerActions,
  corner,
  trailing = [],
}: PhotoGridProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<number | null>(null);
  const [stateByKey, setStateByKey] = useState<Record<string, PhotosState>>({});
  const states = photos.map(({ key }) => stateByKey[key] ?? 'loading');
  const state = WORST_FIRST.find(one => states.includes(one)) ?? 'shown';
  const report = useEffectEvent((all: PhotosState) => onState?.(all));
  useEffect(() => report(state), [state]);
  const note = (key: string, one: PhotosState) =>
    setStateByKey(old => (old[key] === one ? old : { ...old, [key]: one }));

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
                onOutcome={onState && (outcome => note(photo.key, outcome))}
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
        <PhotoViewer
          photos={photos}
          index={open}
          onIndex={setOpen}
          actions={
            viewerActions &&
            (index => viewerActions(index, () => setOpen(null)))
          }
        />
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
