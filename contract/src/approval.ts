import { can } from './permissions';
import type { MessageStatus, Role } from './wire';

export function statusOnSubmit(role: Role): 'published' | 'pending_review' {
  return can(role, 'publish_without_review') ? 'published' : 'pending_review';
}

/** Every change of status that exists. */
export const TRANSITIONS = {
  approve: { from: 'pending_review', to: 'published' },
  reject: { from: 'pending_review', to: 'rejected' },
  remove: { from: 'published', to: 'removed' },
} as const satisfies Record<string, { from: MessageStatus; to: MessageStatus }>;

export type Verdict = keyof typeof TRANSITIONS;

/** An edit keeps the status, and is possible in these. */
export const EDITABLE_STATUSES: readonly MessageStatus[] = [
  'pending_review',
  'published',
];
