// Keeps the stores in step with the services.
import i18next from 'i18next';
import { restoreLanguage } from '../i18n';
import type { Presence } from '../services/account/front-desk';
import type { Shift } from '../services/account/shift';
import { desk } from '../services/desk';
import { onResetLink } from '../services/device/page';
import { claimSoleWindow } from '../services/device/sole-window';
import type { TryResult } from '../services/outbox/courier';
import type { PushGateway } from '../services/push-gateway';
import { logProblem } from '../utils/log';
import { useAccountStore } from './account';
import { useActiveSettingStore } from './active-setting';
import { useOutboxStore } from './outbox';
import { dismissDialog, hideToast, showToast } from './overlays';

/** Returns the function that undoes it. */
export function wireStores(push: PushGateway): () => void {
  let mirrored: Shift | null = null;
  let stopMirroring = () => {};

  function follow(presence: Presence, resumed = false) {
    const shift = presence.phase === 'signed_in' ? presence.shift : null;
    if (shift !== mirrored) {
      stopMirroring();
      forgetLastUser();
      mirrored = shift;
      stopMirroring = shift ? mirror(shift) : () => {};
      // After signing in, a user of several settings chooses one.
      if (presence.phase === 'signed_in' && (resumed || !presence.arrived))
        useActiveSettingStore.setState({
          settingId: presence.shift.preferences.get().lastSettingId,
        });
    }
    useAccountStore.setState({ presence });
  }

  // Android can mount the app anew while its sign-in lives on.
  follow(desk.presence, true);
  onResetLink(resetToken => useAccountStore.setState({ resetToken }));
  const stops = [
    desk.changed.listen(follow),
    push.onNotification(({ settingId, reviewCount }) =>
      useAccountStore.setState(({ reviewCounts }) => ({
        reviewCounts: { ...reviewCounts, [settingId]: reviewCount },
      })),
    ),
    () => stopMirroring(),
  ];
  return () => stops.forEach(stop => stop());
}

/** Opens the stored sign-in. Also the way back from a halt. */
export async function startUp(): Promise<void> {
  useAccountStore.setState({ halted: null });
  claimSoleWindow(() => {
    useAccountStore.setState({ halted: 'displaced' });
    void desk.standDown();
  });
  try {
    await restoreLanguage();
    await desk.restore();
  } catch (cause) {
    logProblem('Starting', cause);
    useAccountStore.setState({ halted: 'unreadable' });
  }
}

function forgetLastUser(): void {
  dismissDialog();
  hideToast();
  useOutboxStore.setState(useOutboxStore.getInitialState());
  useActiveSettingStore.setState({ settingId: undefined });
  useAccountStore.setState({ reviewCounts: {} });
}

function mirror({ outbox, line }: Shift): () => void {
  const copy = () => useOutboxStore.setState(outbox.view());
  copy();
  const stops = [
    outbox.onChange(copy),
    outbox.onTried(({ result }) => announce(result)),
    line.outcomes.listen(code => {
      if (code === 'cancelled') return;
      useOutboxStore.setState({ reachable: code !== 'unreachable' });
    }),
  ];
  return () => stops.forEach(stop => stop());
}

function announce(result: TryResult): void {
  if (result.outcome === 'delivered') {
    const { status } = result;
    const isGone = status === 'rejected' || status === 'removed';
    showToast(i18next.t(`sent.${status}`), isGone ? 'bad' : 'good');
  } else if (result.outcome === 'refused') {
    const reason = i18next.t(`errors.${result.reason}`);
    showToast(i18next.t('sent.refused', { reason }), 'bad');
  }
}
