export const RESIDENT_STATUSES = ['active', 'deactivated'] as const;
export type ResidentStatus = (typeof RESIDENT_STATUSES)[number];

/** Who may see a resident in a photo: all families, their own family, or nobody. */
export const PHOTO_CONSENTS = ['all', 'family_only', 'none'] as const;
export type PhotoConsent = (typeof PHOTO_CONSENTS)[number];

export interface Resident {
  id: string;
  settingId: string;
  firstName: string;
  lastName: string;
  /** The name that staff use, such as Peggy for a Margaret. */
  knownAs: string | null;
  room: string | null;
  /** A wing or floor. */
  unit: string | null;
  /** A calendar day, `YYYY-MM-DD`. */
  birthDate: string | null;
  photoUrl: string | null;
  photoConsent: PhotoConsent;
  /** False while nobody has recorded a value. `photoConsent` is then `family_only`. */
  photoConsentRecorded: boolean;
  /** Since when the value holds. Null if that is not known. */
  photoConsentSince: string | null;
  status: ResidentStatus;
  /** Absent for a caller who may not see codes. */
  familyCode?: string;
  familyId: string | null;
  memberNames: string[];
}

/** What a resident's family has been told. */
export interface ResidentNews {
  /** When their newest published personal message was published. */
  lastMessageAt: string | null;
  /** A personal message to them awaits review. */
  awaitsReview: boolean;
  /** Null for a resident who was added before this was recorded. */
  addedAt: string | null;
  /** When the family feed was last read with the current code, to within an hour. */
  codeLastUsedAt: string | null;
  /** The current code has never been used. False, with no `codeLastUsedAt`, for a code from before uses were recorded. */
  codeNotUsedYet: boolean;
}

export const MATCH_FIELDS = ['name', 'knownAs', 'unit', 'relative'] as const;

/** Why a search found a resident. */
export interface SearchMatch {
  /** `name` stands for the name, the room or both. */
  field: (typeof MATCH_FIELDS)[number];
  /** The value of that field, such as the one relative who matched. */
  text: string;
  /** It matches only when slips are forgiven, so this may be someone else. */
  near: boolean;
}

export interface RosterEntry extends Resident, ResidentNews {
  /** In replies to a search. */
  match?: SearchMatch;
}

/** The resident whose family a personal message goes to. */
export interface Recipient extends Pick<
  Resident,
  'id' | 'knownAs' | 'room' | 'status' | 'photoConsent'
> {
  familyId: string;
  name: string;
  /** Set when this family is no longer the resident's, so that the message cannot be approved. */
  unlinked?: true;
}
