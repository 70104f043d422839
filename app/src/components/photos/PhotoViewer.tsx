import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhoto } from '../../queries/photos';
import { describeFailure } from '../../i18n';
import { colors, sizes } from '../../theme';
import type { ShownPhoto } from '../../types/photos';
import { RoundButton } from '../basics/RoundButton';
import { AppText } from '../basics/AppText';
import { Overlay } from '../overlays/Overlay';
import { Picture } from './Picture';

interface PhotoViewerProps {
  photos: readonly ShownPhoto[];
  index: number;
  /** Null closes the viewer. */
  onIndex(index: number | null): void;
  /** Buttons for the photo on show. */
  actions?(index: number): ReactNode;
}

export function PhotoViewer({
  photos,
  index,
  onIndex,
  actions,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const close = () => onIndex(null);
  const photo = photos[index];
  if (!photo) return null;

  const total = photos.length;
  const label = t('message.photoOf', { number: index + 1, total });
  const step = (by: number) => onIndex((index + by + total) % total);
  return (
    <Overlay label={label} onClose={close}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <AppText face="label" color={colors.onDark} style={styles.fill}>
            {label}
          </AppText>
          <RoundButton icon="close" label={t('common.close')} onPress={close} />
        </View>
        <Picture
          source={photo.source}
          extent={photo}
          size="full"
          whole
          label={label}
          style={styles.picture}
        />
        <LoadProblem source={photo.source} />
        {actions && <View style={styles.actions}>{actions(index)}</View>}
        {total > 1 && (
          <View style={styles.bar}>
            <RoundButton
              icon="chevron-left"
              label={t('message.previousPhoto')}
              onPress={() => step(-1)}
            />
            <RoundButton
              icon="chevron-right"
              label={t('message.nextPhoto')}
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
    </Overlay>
  );
}

/** Says why the photo is missing, or shown from a smaller copy. */
function LoadProblem({ source }: Pick<ShownPhoto, 'source'>) {
  const { t } = useTranslation();
  const { uris, error } = usePhoto(source, 'full');
  if (!error) return null;
  const shown = t(
    uris.length > 0 ? 'message.smallCopy' : 'message.photoMissing',
  );
  return (
    <AppText
      face="detail"
      color={colors.onDark}
      centered
      role="alert"
      style={styles.problem}
    >
      {`${shown}. ${describeFailure(error)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: sizes.edge,
  },
  actions: { alignItems: 'center', padding: sizes.edge / 2 },
  fill: { flex: 1 },
  picture: { flex: 1, backgroundColor: colors.viewer },
  problem: { padding: sizes.edge },
});
