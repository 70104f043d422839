import type { Recipient, StaffMessage } from '@care/contract';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/basics/RoundButton';
import { Spinner } from '../../components/basics/Spinner';
import { useCurrentRecipient } from '../../hooks/useCurrentRecipient';
import { useIsConsentUnrecorded } from '../../hooks/useIsConsentUnrecorded';
import { useOpenComposer } from '../../hooks/useOpenComposer';
import type { StaffNavigation } from '../../navigation/routes';
import { useCopies } from '../../queries/copies';
import { useCurrentMessage } from '../../queries/message';
import { firstIdOf } from '../../services/outbox/drafts';
import { familyOf } from '../../services/residents/recipients';
import { agreesToSendAgain, takePhotosAlong } from './questions';
import { RecipientList } from './RecipientList';

/** Chooses one family after another for copies of a message. It stays open beneath the composer. */
export function CopyPicker(props: { message: StaffMessage }) {
  // An administrator may have covered a face since the list was read.
  const message = useCurrentMessage(props.message).data ?? props.message;
  const { settingId, familyId, media } = message;
  const { t } = useTranslation();
  const navigation = useNavigation<StaffNavigation>();
  const composer = useOpenComposer();
  const copies = useCopies(settingId, firstIdOf(message));
  const about = useCurrentRecipient(settingId, message.recipient).recipient;
  const isConsentUnrecorded = useIsConsentUnrecorded(settingId);
  const sent = new Set([...copies.sentFamilyIds, familyId ?? '']);
  // The server's answer and the photos take a while on a weak link. Of the choices made meanwhile, the last one counts.
  const lastChoice = useRef('');
  const [underWay, setUnderWay] = useState(0);
  const [copiesOpened, setCopiesOpened] = useState(0);

  async function choose(to: Recipient): Promise<void> {
    lastChoice.current = to.id;
    const hasIt = sent.has(to.familyId) || (await copies.isSentTo(to.familyId));
    if (lastChoice.current !== to.id || !navigation.isFocused()) return;
    if (hasIt && !(await agreesToSendAgain(to))) return;
    if (composer.resumeCopy(message, to)) return;
    const withPhotos =
      media.length > 0 &&
      to.photoConsent !== 'none' &&
      (to.id === about?.id ||
        (await takePhotosAlong(about, isConsentUnrecorded)));
    if (withPhotos === null) return;

    const choice = (lastChoice.current = `${to.id} ${withPhotos}`);
    await composer.writeCopy(
      withPhotos ? message : { ...message, media: [] },
      to,
      () => lastChoice.current === choice,
    );
  }

  const done = sent.size > 1 && (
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
      settingId={settingId}
      sentFamilyIds={[...sent]}
      draftFamilyIds={copies.draftFamilyIds}
      // Each next family is looked for afresh, in the same unit.
      searchKey={copiesOpened}
      guarded
      onChoose={async resident => {
        setUnderWay(count => count + 1);
        await choose(familyOf(resident));
        setUnderWay(count => count - 1);
        if (!navigation.isFocused()) setCopiesOpened(count => count + 1);
      }}
    />
  );
}
