import type { Transition } from '@care/contract';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../basics/ActionButton';
import { ButtonRow } from '../basics/ButtonRow';

interface ModerationBarProps extends PropsWithChildren {
  online: boolean;
  /** The action that is under way on this card. */
  running: Transition | null;
  verdict: 'reject' | 'remove';
  onEdit(): void;
  onVerdict(): unknown;
}

/** An administrator's buttons on a card. Children follow Edit and Reject or Remove. */
export function ModerationBar({
  online,
  running,
  verdict,
  onEdit,
  onVerdict,
  children,
}: ModerationBarProps) {
  const { t } = useTranslation();
  const state = { grow: true, disabled: !online, paused: running !== null };
  return (
    <ButtonRow>
      <ActionButton
        {...state}
        look="soft"
        label={t('common.edit')}
        onPress={onEdit}
      />
      <ActionButton
        {...state}
        guarded
        look="softDanger"
        label={t(`review.${verdict}`)}
        busy={running === verdict}
        onPress={onVerdict}
      />
      {children}
    </ButtonRow>
  );
}
