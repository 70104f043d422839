import { LIMITS } from '@care/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { partsOf, type ContentPhoto } from '../../../services/outbox/content';
import type { Composition, OpenEditor } from '../Form/types';
import { AttachedPhotos } from './AttachedPhotos';
import { UndoRow } from './UndoRow';
import type { PhotoRemoval } from './usePhotoRemoval';

interface AttachmentsProps extends Pick<Composition, 'sourceOf'> {
  photos: ContentPhoto[];
  removal: PhotoRemoval;
  preparing: number;
  locked: boolean;
  onOpen(editor: OpenEditor): void;
}

/** The attached photos, and what can be done with them. Typing does not draw them again. */
export const Attachments = memo(function Attachments(props: AttachmentsProps) {
  const { photos, sourceOf, removal, preparing, locked, onOpen } = props;
  const { t } = useTranslation();
  const room = LIMITS.photosPerMessage - photos.length;
  const collages = photos.filter(partsOf);
  const isBusy = locked || preparing > 0;

  return (
    <View style={styles.attachments}>
      <AttachedPhotos
        photos={photos}
        sourceOf={sourceOf}
        preparing={Math.min(preparing, room)}
        locked={locked}
        onRemove={removal.remove}
        onCover={photo => onOpen({ kind: 'cover', photo })}
      />
      {photos.length > 0 && <AppText face="detail">{t('cover.how')}</AppText>}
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
              onPress={() => onOpen({ kind: 'collage', reopened: file })}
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
});

const styles = StyleSheet.create({
  attachments: { gap: 4 },
});
