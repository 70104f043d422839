import { LIMITS } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { AttachedPhotos } from './AttachedPhotos';
import type { CollageState } from '../Collage/useCollage';
import { StatusRow } from '../Form/StatusRow';
import type { Composition } from '../Form/types';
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
  const room = LIMITS.photosPerMessage - photos.length;
  const collages = photos.filter(photo => photo.madeFrom);
  const isBusy = locked || preparing > 0;

  return (
    <View style={styles.attachments}>
      <AttachedPhotos
        photos={photos}
        sourceOf={sourceOf}
        preparing={Math.min(preparing, room)}
        locked={locked}
        onRemove={removal.remove}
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
});
