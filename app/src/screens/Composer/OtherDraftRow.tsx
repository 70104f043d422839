import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../services/outbox/draft';
import type { PhotoIntake } from '../../services/photos/intake';
import { useSession } from '../../stores/signed-in';
import { StatusRow } from './Form/StatusRow';

interface OtherDraftRowProps {
  draft: Draft;
  intake: PhotoIntake;
  paused: boolean;
  onOpen(draftId: string): void;
}

/** Leads to another draft for the same recipient, which the picker does not open. */
export function OtherDraftRow(props: OtherDraftRowProps) {
  const { draft, intake, paused, onOpen } = props;
  const { t } = useTranslation();
  const { drafts } = useSession().outbox;
  const otherId = useSyncExternalStore(
    draft.changed.listen,
    () => drafts.nextBeside(draft)?.id,
  );
  const { preparing } = useSyncExternalStore(
    intake.changed.listen,
    intake.state,
  );
  if (!otherId) return null;
  return (
    <StatusRow
      text={t('composer.otherDraft')}
      action={t('composer.openOtherDraft')}
      paused={paused || preparing > 0}
      onPress={() => onOpen(otherId)}
    />
  );
}
