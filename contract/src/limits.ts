/** Every stated limit, for the app and the server alike. */
export const LIMITS = {
  /** Unicode code points. */
  messageCharacters: 2000,
  /** Unicode code points, for a removal's reason too. */
  rejectReasonCharacters: 500,
  /** Ids in a correction's `alsoReplaces`. */
  earlierCorrections: 200,
  photosPerMessage: 6,
  photosPerCollageMin: 2,
  photoBytes: 15 * 1024 * 1024,
  /** Pixels along the long edge. */
  photoEdge: 2048,
  /** From 0 to 1. */
  photoQuality: 0.8,
  jsonBytes: 64 * 1024,
  pageSize: 20,
  searchCharacters: 200,
  /** If a message claims to have waited longer than this on the phone, the phone's clock was wrong. */
  lateNewsDays: 90,
  passwordCharactersMin: 10,
  /** bcrypt ignores what comes after, so longer passwords are refused. */
  passwordBytes: 72,
  familyCodeCharacters: 8,
  lockAfterMinutesMin: 1,
  lockAfterMinutesMax: 60,
} as const;
