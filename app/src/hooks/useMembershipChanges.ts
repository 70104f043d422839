import type { Membership } from '@care/contract';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  activateSetting,
  useActiveSettingStore,
} from '../stores/active-setting';
import { showToast } from '../stores/overlays';
import { useSignedIn } from '../stores/signed-in';

/** Says so when the user's role in the active setting changes, or their membership of it ends. */
export function useMembershipChanges(active: Membership | undefined): void {
  const { t } = useTranslation();
  const { memberships } = useSignedIn().user;
  const previous = useRef(active);

  useEffect(() => {
    const before = previous.current;
    previous.current = active;
    if (!before) return;
    const { settingId, settingName: setting } = before;
    const now = memberships.find(other => other.settingId === settingId);
    if (!now) showToast(t('composer.membershipEnded', { setting }), 'bad');
    else if (now.role !== before.role) {
      const role = t(`roles.${now.role}`);
      showToast(t('composer.roleChanged', { setting, role }), 'info');
    }
  }, [active, memberships, t]);

  // A user's only setting is active without having been chosen. It must stay so when they are given a second.
  const activeId = active?.settingId;
  useEffect(() => {
    if (activeId && activeId !== useActiveSettingStore.getState().settingId)
      activateSetting(activeId);
  }, [activeId]);
}
