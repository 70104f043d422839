import type { Generated } from 'kysely';
import type { Flag } from './flag';

export interface SignInRow {
  id: string;
  userId: string;
  /** The send token is itself the refresh token's digest, so either token finds the row and neither is stored. */
  sendTokenDigest: string;
  expiresAt: string;
  /** Set by `POST /auth/switch-user`: from then on the sign-in can only upload and submit. */
  sendOnly: Generated<Flag>;
}

/** One of the events that sign-in/rate-limit.ts counts. */
export interface AttemptRow {
  kind: 'failed_sign_in' | 'reset_request' | 'reset_mail';
  /** A digest, because people also type passwords into the e-mail field. */
  emailDigest: string;
  expiresAt: string;
}

/** Only who is to get what kind of e-mail. Its address and text are made at sending. */
export interface QueuedMailRow {
  id: string;
  kind: 'reset_link' | 'review_reminder' | 'urgent_review';
  userId: string;
  settingId: string | null;
  tries: number;
  nextTryAt: string;
  expiresAt: string;
}

export interface CredentialTables {
  signIns: SignInRow;
  resetLinks: { digest: string; userId: string; expiresAt: string };
  attempts: AttemptRow;
  feedKeys: { digest: string; settingId: string; createdAt: string };
  secrets: { name: 'access_token'; value: string };
  queuedMail: QueuedMailRow;
  /** When each administrator was last reminded of a setting's review queue. */
  reminders: { settingId: string; userId: string; remindedAt: string };
}
