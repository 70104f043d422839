import { can } from './permissions';
import type { MessageStatus, Role, StaffMessage } from './wire';

export function statusOnSubmit(role: Role): 'published' | 'pending_review' {
  return can(role, 'publish_without_review') ? 'published' : 'pending_review';
}

/** Every change of status that exists. */
export const TRANSITIONS = {
  approve: { from: 'pending_review', to: 'published' },
  reject: { from: 'pending_review', to: 'rejected' },
  remove: { from: 'published', to: 'removed' },
  withdraw: { from: 'pending_review', to: 'removed' },
} as const satisfies Record<string, { from: MessageStatus; to: MessageStatus }>;

export type Transition = keyof typeof TRANSITIONS;

/** The transitions that an administrator makes. Withdrawing is the author's. */
export type Verdict = Exclude<Transition, 'withdraw'>;

/** An edit keeps the status, and is possible in these. */
export const EDITABLE_STATUSES: readonly MessageStatus[] = [
  'pending_review',
  'published',
];

type Outcome = Pick<StaffMessage, 'status' | 'authorId' | 'handledBy'>;

/** Taken back by its author before any family could read it. */
export const isWithdrawn = (
  message: Outcome & Pick<StaffMessage, 'publishedAt'>,
): boolean =>
  message.status === 'removed' &&
  message.publishedAt === null &&
  message.handledBy === message.authorId;

/** Rejected, or removed by someone else: what its author must be told. */
export const isTurnedDown = ({
  status,
  authorId,
  handledBy,
}: Outcome): boolean =>
  status === 'rejected' || (status === 'removed' && handledBy !== authorId);
