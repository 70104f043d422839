// Keeps the stores in step with the services.
import { AppState } from 'react-native';
import { showLanguage } from '../i18n';
import { NewerRecordError } from '../services/account/newer-record';
import type { SessionState } from '../services/account/session-manager';
import type { Session } from '../services/account/session';
import { sessions } from '../services/sessions';
import { onResetLink } from '../services/device/page';
import { claimActiveTab } from '../services/device/single-tab';
import type { PushGateway } from '../services/account/push-gateway';
import { logProblem, tolerate } from '../utils/log';
import { useAccountStore } from '../stores/account';
import { useActiveSettingStore } from '../stores/active-setting';
import { useOutboxStore } from '../stores/outbox';
import { mirrorOutbox } from './outbox-mirror';
import { dismissDialog, hideToast } from '../stores/overlays';

/** Returns the function that undoes it. */
export function wireStores(push: PushGateway): () => void {
  let mirrored: Session | null = null;
  let stopMirroring = () => {};

  function follow(sessionState: SessionState, resumed = false) {
    const session =
      sessionState.phase === 'signed_in' ? sessionState.session : null;
    if (session !== mirrored) {
      stopMirroring();
      forgetLastUser();
      mirrored = session;
      stopMirroring = session ? mirrorOutbox(session) : () => {};
      // After signing in, a user of several settings chooses one.
      if (
        sessionState.phase === 'signed_in' &&
        (resumed || !sessionState.arrived)
      )
        useActiveSettingStore.setState({
          settingId: sessionState.session.preferences.get().lastSettingId,
        });
    }
    if (sessionState.phase !== 'starting')
      showLanguage(session?.preferences.get().language);
    useAccountStore.setState({ sessionState });
  }

  // Android can mount the app anew while its sign-in lives on.
  follow(sessions.sessionState, true);
  onResetLink(resetToken => useAccountStore.setState({ resetToken }));
  const showLeftBehind = () =>
    useAccountStore.setState({ leftBehind: sessions.leftBehind });
  showLeftBehind();
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') void tolerate('Sending', sessions.sendLeftBehind());
  });
  const stops = [
    () => foreground.remove(),
    sessions.leftBehindChanged.listen(showLeftBehind),
    sessions.changed.listen(follow),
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
  claimActiveTab(() => {
    useAccountStore.setState({ halted: 'displaced' });
    void sessions.suspend();
  });
  try {
    await sessions.restore();
  } catch (cause) {
    logProblem('Starting', cause);
    useAccountStore.setState({
      halted: cause instanceof NewerRecordError ? 'outdated' : 'unreadable',
    });
  }
}

function forgetLastUser(): void {
  dismissDialog();
  hideToast();
  useOutboxStore.setState(useOutboxStore.getInitialState());
  useActiveSettingStore.setState({ settingId: undefined });
  useAccountStore.setState({ reviewCounts: {} });
}
