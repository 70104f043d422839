import { LIMITS } from '@care/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { AppIcon } from '../../components/basics/AppIcon';
import { AppText } from '../../components/basics/AppText';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { Spinner } from '../../components/basics/Spinner';
import { Tappable } from '../../components/basics/Tappable';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { colors, radii, sizes } from '../../theme';
import type { CollageState } from './Collage/useCollage';
import { StatusRow } from './StatusRow';
import type { Composition } from './types';
import { UndoRow } from './UndoRow';
import type { PhotoRemoval } from './usePhotoRemoval';

interface AttachmentsProps {
  composition: Composition;
  collage: CollageState;
  removal: PhotoRemoval;
  preparing: number;
  locked: boolean;
}

/** The attached photos, and what can be done with them. */
export function Attachments(props: AttachmentsProps) {
  const { composition, collage, removal, preparing, locked } = props;
  const { t } = useTranslation();
  const { sourceOf, content } = composition;
  const { photos } = content;
  const shown = useMemo(
    () =>
      photos.map(photo => ({
        ...photo,
        key: photo.file,
        source: sourceOf(photo),
      })),
    [photos, sourceOf],
  );
  const room = LIMITS.photosPerMessage - photos.length;
  const collages = photos.filter(photo => photo.madeFrom);
  const isBusy = locked || preparing > 0;

  return (
    <View style={styles.attachments}>
      <PhotoGrid
        small
        whole
        photos={shown}
        trailing={Array.from(
          { length: Math.min(preparing, room) },
          (_, index) => (
            <Spinner key={index} label={t('composer.preparing')} />
          ),
        )}
        corner={index => (
          <Tappable
            guarded
            actsOn={photos[index]?.file}
            aria-label={t('composer.removePhoto', { number: index + 1 })}
            disabled={locked}
            onPress={() => removal.remove(photos.slice(index, index + 1))}
            style={styles.remove}
          >
            <View style={styles.cross}>
              <AppIcon name="close" size={18} color={colors.onDark} />
            </View>
          </Tappable>
        )}
      />
      {collage.isUnfinished && (
        <StatusRow
          text={t('collage.unfinished')}
          action={t('collage.continue')}
          paused={isBusy}
          onPress={collage.open}
        />
      )}
      {collages.length > 0 && (
        <ButtonRow>
          {collages.map(({ file }, index) => (
            <ActionButton
              key={file}
              look="link"
              icon="pencil-outline"
              label={t(
                collages.length > 1 ? 'collage.editNumbered' : 'collage.edit',
                { number: index + 1 },
              )}
              paused={isBusy}
              onPress={() => collage.reopen(file)}
            />
          ))}
        </ButtonRow>
      )}
      {room === 0 && (
        <AppText face="detail">
          {t('composer.full', { max: LIMITS.photosPerMessage })}
        </AppText>
      )}
      <UndoRow removal={removal} paused={locked} />
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: 4 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: {
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
