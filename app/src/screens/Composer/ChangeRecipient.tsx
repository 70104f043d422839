import { shownName, type Recipient } from '@care/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { useIsConsentUnrecorded } from '../../hooks/useIsConsentUnrecorded';
import { useSubmission } from '../../hooks/useSubmission';
import { useCopies } from '../../queries/copies';
import type { Draft } from '../../services/outbox/draft';
import { familyOf } from '../../services/residents/recipients';
import { confirm } from '../../stores/overlays';
import {
  agreesToSendAgain,
  takePhotosAlong,
} from '../RecipientPicker/questions';
import { RecipientList } from '../RecipientPicker/RecipientList';
import { useOwnBack } from './Form/useLeaveGuard';

interface ChangeRecipientProps {
  draft: Draft;
  from: Recipient | null;
  onLeavePhotos(): void;
  onDone(): void;
}

/** Moves a draft to another family, or to all of them. */
export function ChangeRecipient({
  draft,
  from,
  onLeavePhotos,
  onDone,
}: ChangeRecipientProps) {
  const { t } = useTranslation();
  const { settingId, settingName: setting, copyOf } = draft.item;
  const { submit } = useSubmission();
  const copies = useCopies(settingId, copyOf?.id);
  const isConsentUnrecorded = useIsConsentUnrecorded(settingId);
  // The server's answer about copies may come after the user has gone back.
  const isClosed = useRef(false);
  useOwnBack(() => {
    isClosed.current = true;
    onDone();
  });

  const agreesToWiden = (family: Recipient) =>
    confirm({
      title: t('composer.widenQuestion'),
      body: t('composer.widenBody', { name: shownName(family), setting }),
      action: t('composer.widen'),
      harmless: true,
    });

  async function moveTo(recipient: Recipient | null): Promise<void> {
    if (recipient?.familyId === from?.familyId) return onDone();
    if (from && !recipient && !(await agreesToWiden(from))) return;
    const hasIt = recipient && (await copies.isSentTo(recipient.familyId));
    if (isClosed.current) return;
    if (hasIt && !(await agreesToSendAgain(recipient))) return;
    const hasPhotos = draft.item.content.photos.length > 0;
    const keepsPhotos =
      !hasPhotos || (await takePhotosAlong(from, isConsentUnrecorded));
    if (keepsPhotos === null) return;
    if (!keepsPhotos) onLeavePhotos();
    void draft.changeRecipient(recipient);
    onDone();
  }

  return (
    <RecipientList
      title={t('composer.changeRecipient')}
      settingId={settingId}
      sentFamilyIds={copies.sentFamilyIds}
      guarded
      onChoose={resident => submit(() => moveTo(familyOf(resident)))}
    >
      {from && (
        <ActionButton
          look="soft"
          icon="bullhorn-outline"
          label={t('message.allFamilies', { setting })}
          onPress={() => submit(() => moveTo(null))}
        />
      )}
    </RecipientList>
  );
}
