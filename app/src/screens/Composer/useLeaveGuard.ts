import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/overlays';

interface LeaveGuardOptions {
  /** The work is finished: leave now, without a question. */
  leave: (() => void) | null;
  /** What would be lost by going back, as a question. */
  question: string | null;
  /** Takes the place of going back, while an inner view is open. */
  closeInner: (() => unknown) | null;
}

/** Stands between the composer and every way back: button, gesture and browser. */
export function useLeaveGuard({
  leave,
  question,
  closeInner,
}: LeaveGuardOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(!leave && !!(question ?? closeInner), async ({ data }) => {
    if (closeInner) return closeInner();
    const agreed = await confirm({
      title: question ?? '',
      action: t('common.discard'),
      decline: t('composer.keepEditing'),
    });
    return agreed && navigation.dispatch(data.action);
  });

  useEffect(() => leave?.(), [leave]);
}
