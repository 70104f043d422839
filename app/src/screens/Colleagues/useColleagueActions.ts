import { useTranslation } from 'react-i18next';
import { useOpenComposer } from '../../hooks/useOpenComposer';
import { describeFailure } from '../../i18n';
import {
  moveToOwnDraft,
  removeDataOf,
  type Colleague,
} from '../../services/account/colleagues';
import {
  anyVersionMayHaveArrived,
  type OutboxItem,
} from '../../services/outbox/item';
import { thisPhone } from '../../services/account/this-phone';
import { confirm, showToast } from '../../stores/overlays';

const sayWhy = (error: unknown) => showToast(describeFailure(error), 'bad');

export function useColleagueActions() {
  const { t } = useTranslation();
  const composer = useOpenComposer();

  async function move({ id }: Colleague, item: OutboxItem) {
    const warning = {
      title: t('colleagues.mayHaveArrived'),
      body: t('colleagues.lookFirst'),
      action: t('colleagues.move'),
      harmless: true,
    };
    if (anyVersionMayHaveArrived(item) && !(await confirm(warning))) return;
    await thisPhone
      .withColleague(id, (colleague, admin) =>
        moveToOwnDraft(colleague, admin, item.id),
      )
      .then(draft => composer.edit(draft.item.id), sayWhy);
  }

  async function remove({ id, name, counts }: Colleague) {
    const { messages, drafts } = counts;
    const question = {
      title: t('colleagues.removeQuestion', { name }),
      body: [
        messages > 0 && t('preferences.unsent', { count: messages }),
        drafts > 0 && t('preferences.drafts', { count: drafts }),
        t('colleagues.removeBody'),
      ]
        .filter(Boolean)
        .join(' '),
      action: t('colleagues.removeAction'),
    };
    if (await confirm(question))
      await thisPhone.withColleague(id, removeDataOf).catch(sayWhy);
  }

  return { move, remove };
}
