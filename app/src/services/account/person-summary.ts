import { countItems, type OutboxCounts } from '../outbox/counts';
import type { Person } from './person';

/** What the lock screen may show of a person: nothing of a resident or a message. */
export interface PersonSummary {
  id: string;
  name: string;
  /** Empty if the phone knows only their name. */
  email: string;
  /** `unconfirmed`: the server has not been asked about it for too long. */
  signIn: 'confirmed' | 'unconfirmed' | 'ended';
  /** This and the fields below are known only once their session is open. */
  hasPin: boolean;
  /** Whether their password unlocks without the server. */
  hasPassword: boolean;
  /** Whether their queued messages go while they are locked. */
  maySend: boolean;
  counts: OutboxCounts;
}

export function summaryOf(person: Person): PersonSummary {
  const { id, account, credentials, session, maySend, items } = person;
  const { user, signInId, confirmedAt } = account;
  return {
    id,
    name: user.displayName,
    email: user.email,
    signIn: !signInId ? 'ended' : confirmedAt ? 'confirmed' : 'unconfirmed',
    hasPin: credentials.has('pin'),
    hasPassword: credentials.has('password'),
    maySend,
    counts: countItems(items, session?.outbox.view().unreadable.length),
  };
}
