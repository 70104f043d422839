import { shownName, type Recipient } from '@care/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { useSubmission } from '../../hooks/useSubmission';
import type { Draft } from '../../services/outbox/draft';
import { familyOf } from '../../services/residents/recipients';
import { confirm, dismissDialog } from '../../stores/overlays';
import { takePhotosAlong } from '../RecipientPicker/photo-question';
import { RecipientList } from '../RecipientPicker/RecipientList';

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
  const { settingId, settingName: setting } = draft.item;
  const { submit } = useSubmission();
  // A browser's Back button closes this view even while it asks a question.
  useEffect(() => dismissDialog, []);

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
    const hasPhotos = draft.item.content.photos.length > 0;
    const keepsPhotos = !hasPhotos || (await takePhotosAlong(from));
    if (keepsPhotos === null) return;
    if (!keepsPhotos) onLeavePhotos();
    void draft.changeRecipient(recipient);
    onDone();
  }

  return (
    <RecipientList
      title={t('composer.changeRecipient')}
      settingId={settingId}
      guarded
      onChoose={resident => void submit(() => moveTo(familyOf(resident)))}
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
