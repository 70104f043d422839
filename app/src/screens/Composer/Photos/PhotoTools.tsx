import { LIMITS } from '@care/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import {
  collagePlan,
  partsOf,
  withCollageBegun,
  type Content,
} from '../../../services/outbox/content';
import type { PhotoIntake } from '../../../services/photos/intake';
import { ToolButton } from '../Form/ToolButton';
import type { Composition, OpenEditor } from '../Form/types';

interface PhotoToolsProps
  extends Omit<Content, 'text'>, Pick<Composition, 'change'> {
  intake: PhotoIntake;
  paused: boolean;
  onOpen(editor: OpenEditor): void;
}

/** Camera, Gallery and Collage. */
export const PhotoTools = memo(function PhotoTools({
  change,
  intake,
  paused,
  onOpen,
  ...content
}: PhotoToolsProps) {
  const { t } = useTranslation();
  const room = LIMITS.photosPerMessage - content.photos.length;
  const singles = collagePlan(content).photos.length;
  const lastCollage = content.photos.filter(partsOf).at(-1);

  const pickForCollage = () =>
    intake.pick('gallery', {
      room: LIMITS.photosPerMessage - singles,
      change: edit => change(before => edit(withCollageBegun(before))),
    });

  async function openCollage() {
    const hasEnough = singles >= LIMITS.photosPerCollageMin;
    if (!hasEnough && lastCollage)
      onOpen({ kind: 'collage', reopened: lastCollage.file });
    else if (hasEnough || (await pickForCollage())) onOpen({ kind: 'collage' });
  }

  return (
    <ButtonRow>
      <ToolButton
        icon="camera-outline"
        label={t('composer.camera')}
        disabled={paused || room <= 0}
        onPress={() => intake.pick('camera', { room, change })}
      />
      <ToolButton
        icon="image-outline"
        label={t('composer.gallery')}
        disabled={paused || room <= 0}
        onPress={() => intake.pick('gallery', { room, change })}
      />
      <ToolButton
        icon="view-dashboard-outline"
        label={t('composer.collage')}
        disabled={paused || (singles === 0 && !lastCollage && room <= 0)}
        onPress={openCollage}
      />
    </ButtonRow>
  );
});
