import { useTranslation } from 'react-i18next';
import { StatusRow } from '../Form/StatusRow';
import type { PhotoRemoval } from './usePhotoRemoval';

interface UndoRowProps {
  removal: PhotoRemoval;
  paused: boolean;
}

export function UndoRow({ removal, paused }: UndoRowProps) {
  const { t } = useTranslation();
  if (!removal.latest) return null;
  return (
    <StatusRow
      text={t('composer.removed', { count: removal.latest.length })}
      action={t('composer.undo')}
      paused={paused}
      onPress={removal.undo}
    />
  );
}
