import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { Notice } from '../../components/basics/Notice';
import type { PhotoIntake } from './usePhotoIntake';

interface IntakeNoticesProps {
  intake: PhotoIntake;
}

export function IntakeNotices({
  intake: { denied, refusals },
}: IntakeNoticesProps) {
  const { t } = useTranslation();
  return (
    <>
      {denied && (
        <Notice
          tone="waiting"
          icon="camera-outline"
          text={t(`composer.denied.${denied}`)}
        >
          <ButtonRow>
            <ActionButton
              look="link"
              label={t('composer.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          </ButtonRow>
        </Notice>
      )}
      {refusals.map((text, index) => (
        <Notice key={index} tone="bad" text={text} />
      ))}
    </>
  );
}
