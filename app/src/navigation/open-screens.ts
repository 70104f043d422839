// Which screens are open, so that they can be opened again after the lock or a change of setting or role has unmounted them.
import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Session } from '../services/account/session';
import { useAccountStore } from '../stores/account';
import { interruptedPick } from './interrupted-pick';

const WRITING_SCREENS = ['Composer', 'EditMessage'];

/** Those of the last person, until anyone unlocks. */
let atLock: OpenScreens | null = null;

export class OpenScreens {
  /** `scope` names the setting and role for which they were opened. */
  private last: { scope: string; state: InitialState | undefined } | null =
    null;

  constructor(readonly session: Session) {}

  note(scope: string, state: InitialState | undefined): void {
    this.last = { scope, state };
  }

  /** In the same scope, all that was open. In another, only what was being written. */
  stateFor(scope: string, firstScreen: string): InitialState | undefined {
    const { last } = this;
    if (last?.scope === scope) return last.state;
    const top = last
      ? last.state?.routes.at(-1)
      : interruptedPick(this.session);
    return top && WRITING_SCREENS.includes(top.name)
      ? { routes: [{ name: firstScreen }, top] }
      : undefined;
  }
}

export function useOpenScreens(session: Session): OpenScreens {
  const [screens] = useState(() =>
    atLock?.session === session ? atLock : new OpenScreens(session),
  );
  useEffect(() => {
    atLock = null;
    return () => {
      const { phase } = useAccountStore.getState().sessionState;
      if (phase === 'locked') atLock = screens;
    };
  }, [screens]);
  return screens;
}
