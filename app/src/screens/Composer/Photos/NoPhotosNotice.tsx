import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/basics/ActionButton';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { Notice } from '../../../components/basics/Notice';

interface NoPhotosNoticeProps {
  name: string;
  /** Given while photos are attached. */
  onRemove?(): void;
}

/** Stands in place of the photo buttons, for a resident without photo consent. */
export function NoPhotosNotice({ name, onRemove }: NoPhotosNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="waiting"
      icon="camera-off-outline"
      text={t('composer.noPhotos', { name })}
    >
      {onRemove && (
        <ButtonRow>
          <ActionButton
            guarded
            look="link"
            label={t('composer.removePhotos')}
            onPress={onRemove}
          />
        </ButtonRow>
      )}
    </Notice>
  );
}
