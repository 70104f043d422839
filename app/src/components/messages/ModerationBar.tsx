import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../basics/ActionButton';
import { ButtonRow } from '../basics/ButtonRow';
import { Notice } from '../basics/Notice';

interface ModerationBarProps extends PropsWithChildren {
  online: boolean;
  /** Another action is under way. */
  paused: boolean;
  refusal: 'reject' | 'remove';
  onEdit(): void;
  onRefuse(): unknown;
}

/** An administrator's buttons on a card. Children follow Edit and Reject or Remove. */
export function ModerationBar({
  online,
  paused,
  refusal,
  onEdit,
  onRefuse,
  children,
}: ModerationBarProps) {
  const { t } = useTranslation();
  const state = { grow: true, disabled: !online, paused };
  return (
    <>
      {!online && (
        <Notice tone="waiting" icon="wifi-off" text={t('review.connect')} />
      )}
      <ButtonRow>
        <ActionButton
          {...state}
          look="soft"
          label={t('common.edit')}
          onPress={onEdit}
        />
        <ActionButton
          {...state}
          look="softDanger"
          label={t(`review.${refusal}`)}
          onPress={onRefuse}
        />
        {children}
      </ButtonRow>
    </>
  );
}
