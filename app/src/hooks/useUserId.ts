import { useAccountStore } from '../stores/account';

/** Unlike `useSignedIn`, it does not render again when a count changes. */
export const useUserId = (): string =>
  useAccountStore(({ sessionState }) =>
    sessionState.phase === 'signed_in' ? sessionState.user.id : '',
  );
