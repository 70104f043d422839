import type { StaffMessage, UrgentReply } from '@care/contract';
import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { describeFailure } from '../../../i18n';
import { useShowCurrent } from '../../../queries/messages';
import { failureCode } from '../../../services/failure';
import { showToast } from '../../../stores/overlays';
import { useSession } from '../../../stores/signed-in';

/** Says whom the e-mail goes to, or why there is none. */
export function describeEmail({ emailTo, emailInMinutes }: UrgentReply) {
  const { t } = i18next;
  if (!emailTo) return t('urgent.noEmail');
  if (emailTo.length === 0) return t('urgent.nobody');
  const names = emailTo.join(', ');
  return emailInMinutes > 0
    ? t('urgent.emailLater', { names, count: emailInMinutes })
    : t('urgent.email', { names });
}

export function useMarkUrgent(message: StaffMessage) {
  const { api } = useSession();
  const showCurrent = useShowCurrent();
  return useMutation({
    gcTime: 0,
    mutationFn: () => api.messages.markUrgent(message),
    onSuccess: showCurrent,
    onError(error) {
      const reason = describeFailure(error);
      if (failureCode(error) === 'already_handled') {
        showToast(reason, 'waiting');
        return showCurrent(message);
      }
      return showToast(i18next.t('urgent.failed', { reason }), 'bad');
    },
  });
}
