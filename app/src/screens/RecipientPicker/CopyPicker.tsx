import { shownName, type Resident } from '@care/contract';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/basics/AppText';
import { RoundButton } from '../../components/basics/RoundButton';
import { Spinner } from '../../components/basics/Spinner';
import { useOpenComposer } from '../../hooks/useOpenComposer';
import type { StaffNavigation } from '../../navigation/routes';
import { confirm } from '../../stores/overlays';
import type { Copying } from '../../types/composer-routes';
import { useCurrentRecipient } from '../../hooks/useCurrentRecipient';
import { takePhotosAlong } from './photo-question';
import { RecipientList } from './RecipientList';

interface CopyPickerProps {
  copying: Copying;
}

/** Chooses one family after another for copies of a message. */
export function CopyPicker({ copying }: CopyPickerProps) {
  const { message, sentTo } = copying;
  const { t } = useTranslation();
  const navigation = useNavigation<StaffNavigation>();
  const { writeCopy } = useOpenComposer();
  const about = useCurrentRecipient(message.settingId, message.recipient);
  // Fetching the photos takes a while on a weak link. Of the choices made meanwhile, the last one counts.
  const lastChoice = useRef('');
  const [underWay, setUnderWay] = useState(0);

  async function choose(resident: Resident): Promise<void> {
    lastChoice.current = '';
    const hasIt = [message.recipient, ...sentTo].some(
      recipient => recipient?.id === resident.id,
    );
    const again = {
      title: t('composer.againQuestion'),
      body: t('composer.againBody', { name: shownName(resident) }),
      action: t('composer.writeAgain'),
      harmless: true,
    };
    if (hasIt && !(await confirm(again))) return;
    const withPhotos =
      message.media.length > 0 &&
      resident.photoConsent !== 'none' &&
      (resident.id === about.recipient?.id ||
        (await takePhotosAlong(about.recipient)));
    if (withPhotos === null) return;

    const choice = (lastChoice.current = `${resident.id} ${withPhotos}`);
    const isWanted = () => lastChoice.current === choice;
    setUnderWay(count => count + 1);
    await writeCopy(copying, resident, { withPhotos, isWanted });
    setUnderWay(count => count - 1);
  }

  const latest = sentTo.at(-1);
  const done = latest && (
    <RoundButton
      icon="check"
      label={t('composer.done')}
      onPress={navigation.popToTop}
    />
  );

  return (
    <RecipientList
      title={t('composer.anotherFamily')}
      titleActions={underWay > 0 ? <Spinner /> : done}
      settingId={message.settingId}
      guarded
      onChoose={resident => void choose(resident)}
    >
      {latest && (
        <AppText face="detail">
          {t('composer.copiedTo', {
            count: sentTo.length,
            name: shownName(latest),
          })}
        </AppText>
      )}
    </RecipientList>
  );
}
