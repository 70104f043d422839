// Keeps the stores in step with the services.
import { AppState } from 'react-native';
import { showLanguage } from '../i18n';
import { NewerRecordError } from '../services/account/newer-record';
import type { PushGateway } from '../services/account/push-gateway';
import type { Session } from '../services/account/session';
import type { SessionState } from '../services/account/shared-phone';
import { onResetLink } from '../services/device/page';
import { claimActiveTab } from '../services/device/single-tab';
import { thisPhone } from '../services/account/this-phone';
import { useAccountStore } from '../stores/account';
import { useActiveSettingStore } from '../stores/active-setting';
import { useOutboxStore } from '../stores/outbox';
import { dismissDialog, hideToast } from '../stores/overlays';
import { logProblem, tolerate } from '../utils/log';
import { lockWhenIdle } from './idle-lock';
import { mirrorOutbox } from './outbox-mirror';

/** Opening everyone's outbox waits this long after the start, so that the first screen is drawn first. */
const FIRST_SCREEN_TIME = 200;

const wake = () => void tolerate('Sending', thisPhone.wake());

/** Returns the function that undoes it. */
export function wireStores(push: PushGateway): () => void {
  let mirrored: Session | null = null;
  let stopMirroring = () => {};

  function follow(sessionState: SessionState, resumed = false) {
    const signedIn = sessionState.phase === 'signed_in' ? sessionState : null;
    const session = signedIn?.session ?? null;
    if (session !== mirrored) {
      stopMirroring();
      forgetLastUser();
      mirrored = session;
      stopMirroring = session ? mirrorOutbox(session) : () => {};
      // After signing in, a user of several settings chooses one.
      if (session) takeUp(session, resumed || !signedIn?.arrived);
    }
    if (sessionState.phase !== 'starting')
      showLanguage(
        session
          ? session.preferences.get().language
          : useAccountStore.getState().lockLanguage,
      );
    useAccountStore.setState({ sessionState });
  }

  // Android can mount the app anew while its sessions live on.
  useAccountStore.setState(thisPhone.peopleView);
  follow(thisPhone.sessionState, true);
  onResetLink(resetToken => useAccountStore.setState({ resetToken }));
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') wake();
  });
  const stops = [
    () => foreground.remove(),
    thisPhone.peopleChanged.listen(view => useAccountStore.setState(view)),
    thisPhone.changed.listen(follow),
    push.onNotification(({ settingId, reviewCount }) =>
      useAccountStore.setState(({ reviewCounts }) => ({
        reviewCounts: { ...reviewCounts, [settingId]: reviewCount },
      })),
    ),
    lockWhenIdle(),
    () => stopMirroring(),
  ];
  return () => stops.forEach(stop => stop());
}

/** Opens what is stored. Also the way back from a halt. */
export async function startUp(): Promise<void> {
  useAccountStore.setState({ halted: null });
  claimActiveTab(() => {
    useAccountStore.setState({ halted: 'displaced' });
    void thisPhone.suspend();
  });
  try {
    await thisPhone.restore();
    setTimeout(wake, FIRST_SCREEN_TIME);
  } catch (cause) {
    logProblem('Starting', cause);
    useAccountStore.setState({
      halted: cause instanceof NewerRecordError ? 'outdated' : 'unreadable',
    });
  }
}

/** Applies the preferences of whoever has just unlocked. */
function takeUp({ preferences }: Session, resumesSetting: boolean): void {
  const { lastSettingId, language } = preferences.get();
  const { lockLanguage } = useAccountStore.getState();
  if (resumesSetting)
    useActiveSettingStore.setState({ settingId: lastSettingId });
  if (lockLanguage && !language)
    void preferences.set({ language: lockLanguage });
  useAccountStore.setState({ lockLanguage: undefined, hasNewPassword: false });
}

function forgetLastUser(): void {
  dismissDialog();
  hideToast();
  useOutboxStore.setState(useOutboxStore.getInitialState());
  useActiveSettingStore.setState({ settingId: undefined });
  useAccountStore.setState({ reviewCounts: {} });
}
