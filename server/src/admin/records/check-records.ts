// What makes each record valid by itself, wherever it comes from.
import {
  contentProblem,
  fullName,
  isBlank,
  LIMITS,
  MESSAGE_KINDS,
  MESSAGE_STATUSES,
  RESIDENT_STATUSES,
  ROLES,
} from '@care/contract';
import * as v from 'valibot';
import { Problems, quoted } from '../problems';
import { progressOf } from '../terminal';
import * as is from './fields';

const PROFILE_CHARACTERS = 5000;

/** A field that the API shows and a file may therefore carry, but that is not read. */
const unread = v.optional(v.unknown());

const settingRecord = is.fields({
  id: is.recordId,
  name: is.properName,
  description: v.optional(is.paragraphs(PROFILE_CHARACTERS), ''),
  visitingHours: v.optional(is.paragraphs(PROFILE_CHARACTERS), ''),
  familyContact: v.optional(is.paragraphs(PROFILE_CHARACTERS), ''),
  /** Without one, a setting keeps its own or shows the codes. */
  contributorSeesCodes: v.optional(is.flag),
  photoUrl: unread,
});

const userRecord = is.fields({
  id: is.recordId,
  email: is.emailAddress,
  displayName: is.properName,
  password: v.nullish(is.password),
  memberships: v.pipe(
    is.listOf(
      is.fields({
        settingId: is.recordId,
        role: is.oneOf(ROLES),
        active: v.optional(is.flag, true),
        userId: unread,
      }),
    ),
    v.check(
      list => new Set(list.map(entry => entry.settingId)).size === list.length,
      'must name each setting once.',
    ),
  ),
});

const residentRecord = v.pipe(
  is.fields({
    id: is.recordId,
    settingId: is.recordId,
    firstName: is.line,
    lastName: is.line,
    knownAs: is.optionalLine,
    room: is.optionalLine,
    unit: is.optionalLine,
    birthDate: v.nullish(is.birthDate, null),
    photoConsent: is.emptyOr(is.consent),
    photoConsentRecorded: v.optional(is.flag),
    status: is.oneOf(RESIDENT_STATUSES),
    /** Without one, a resident keeps theirs or gets a random one. */
    familyCode: v.nullish(is.familyCode, null),
    familyId: v.nullish(is.recordId, null),
    /** Read for a new resident only. */
    addedAt: v.nullish(is.pastTime),
    photoUrl: unread,
    memberNames: unread,
    lastMessageAt: unread,
    awaitsReview: unread,
    photoConsentSince: unread,
    codeLastUsedAt: unread,
    codeNotUsedYet: unread,
  }),
  v.forward(
    v.check(
      resident => !isBlank(fullName(resident)),
      'a resident needs a first name or a last name.',
    ),
    ['lastName'],
  ),
  // The API gives a consent that is not recorded as `family_only` and `photoConsentRecorded: false`.
  v.check(
    ({ photoConsent, photoConsentRecorded }) =>
      photoConsentRecorded !== false ||
      (photoConsent !== 'all' && photoConsent !== 'none'),
    'it gives a photoConsent, but photoConsentRecorded is false. Take out one of the two.',
  ),
  v.transform(({ photoConsentRecorded, memberNames: _unread, ...resident }) =>
    photoConsentRecorded === false
      ? { ...resident, photoConsent: 'not_recorded' as const }
      : resident,
  ),
);

const familyRecord = is.fields({
  id: is.recordId,
  residentId: is.recordId,
  memberNames: is.listOf(is.properName),
});

const messageRecord = v.pipe(
  is.fields({
    id: is.uuid,
    settingId: is.recordId,
    authorId: is.recordId,
    authorName: is.properName,
    kind: is.oneOf(MESSAGE_KINDS),
    familyId: v.nullish(is.recordId),
    text: v.pipe(
      is.storableText,
      v.check(
        text => contentProblem(text, 0) === null,
        `must have 1 to ${LIMITS.messageCharacters} characters.`,
      ),
    ),
    media: v.optional(
      v.pipe(
        is.listOf(v.unknown()),
        v.empty('must be empty: history comes without photos.'),
      ),
    ),
    status: is.oneOf(MESSAGE_STATUSES),
    rejectReason: v.nullish(is.paragraphs(LIMITS.rejectReasonCharacters)),
    createdAt: is.pastTime,
    submittedAt: v.nullish(is.pastTime),
    publishedAt: v.nullish(is.pastTime),
    editedBy: v.nullish(is.recordId),
    editedAt: v.nullish(is.pastTime),
  }),
  v.check(
    ({ kind, familyId }) => (kind === 'personal') === Boolean(familyId),
    'a personal message must have a familyId, and a message to all must have none.',
  ),
  v.check(
    ({ status, publishedAt }) => status !== 'published' || Boolean(publishedAt),
    'a published message must have a publishedAt.',
  ),
);

const SCHEMAS = {
  settings: settingRecord,
  users: userRecord,
  residents: residentRecord,
  families: familyRecord,
  messages: messageRecord,
};

export type RecordKind = keyof typeof SCHEMAS;
export const RECORD_KINDS = Object.keys(SCHEMAS) as RecordKind[];

export type Draft<Kind extends RecordKind> = v.InferInput<
  (typeof SCHEMAS)[Kind]
>;
export type Checked<Kind extends RecordKind> = v.InferOutput<
  (typeof SCHEMAS)[Kind]
>;

/** Names a record, or one of its fields, as the operator knows it: a row, a flag or a place in a file. */
export type Locator = (
  kind: RecordKind,
  index: number,
  field?: string,
) => string;

export type CheckedRecords = { [Kind in RecordKind]: Checked<Kind>[] } & {
  /** A `Locator` that goes by the id, so that it still works when records are left out. */
  placeOf(kind: RecordKind, id: string, field?: string): string;
};

/** Returns the records in their stored spelling, or refuses with all that is wrong, `problems` included. */
export function checkRecords(
  drafts: Partial<Record<RecordKind, unknown[]>>,
  locate: Locator,
  problems = new Problems(),
): CheckedRecords {
  const indexes: Partial<Record<RecordKind, Map<string, number>>> = {};
  function checkAll<Kind extends RecordKind>(kind: Kind): Checked<Kind>[] {
    const list = drafts[kind] ?? [];
    const advance = progressOf(`Checking ${kind}`, list.length);
    const checked: Checked<Kind>[] = [];
    const firstWithId = new Map<string, number>();
    indexes[kind] = firstWithId;
    for (const [index, draft] of list.entries()) {
      advance(1);
      const result = v.safeParse(SCHEMAS[kind], draft, {
        abortPipeEarly: true,
      });
      if (!result.success) {
        for (const issue of result.issues)
          problems.add(
            locate(kind, index, v.getDotPath(issue) ?? undefined),
            issue.message,
          );
        continue;
      }
      const { id } = result.output;
      const first = firstWithId.get(id);
      if (first === undefined) firstWithId.set(id, index);
      else
        problems.add(
          locate(kind, index, 'id'),
          `${quoted(id)} is also the id of ${locate(kind, first)}.`,
        );
      checked.push(result.output);
    }
    return checked;
  }

  const records = {
    settings: checkAll('settings'),
    users: checkAll('users'),
    residents: checkAll('residents'),
    families: checkAll('families'),
    messages: checkAll('messages'),
  };
  problems.refuseIfAny();
  return {
    ...records,
    placeOf: (kind, id, field) =>
      locate(kind, indexes[kind]?.get(id) ?? 0, field),
  };
}
