export interface SignInRow {
  id: string;
  userId: string;
  refreshDigest: string;
  expiresAt: string;
}

/** One failed sign-in or one request for a reset link. */
export interface AttemptRow {
  kind: 'failed_sign_in' | 'reset_request';
  /** A digest, because people also type passwords into the e-mail field. */
  emailDigest: string;
  expiresAt: string;
}

export interface CredentialTables {
  signIns: SignInRow;
  resetLinks: { digest: string; userId: string; expiresAt: string };
  strikes: AttemptRow;
  feedKeys: { digest: string; settingId: string; createdAt: string };
  secrets: { name: 'access_token'; value: string };
}
