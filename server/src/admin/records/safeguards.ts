// What a command did to shut someone out is marked, and no import undoes it.
import type { Queries } from '../../database/engine';
import type { SafeguardRow } from '../../database/tables';
import { batchesOf } from './batches';

type Field = Exclude<SafeguardRow['field'], 'erased'>;
type Value = string | boolean;

interface Guarded {
  /** From the value that admits fewest. Without an order, any other value may let someone back in. */
  order?: Value[];
  /** The command that changes it on purpose. */
  command: string;
}

const GUARDED: Record<Field, Guarded> = {
  familyCode: { command: 'resident set --family-code' },
  status: {
    order: ['deactivated', 'active'],
    command: 'resident set --status',
  },
  photoConsent: {
    order: ['none', 'family_only', 'all'],
    command: 'resident set --photo-consent',
  },
  email: { command: 'user set --new-email' },
  active: { order: [false, true], command: 'member set --status' },
  role: {
    order: ['contributor', 'regular', 'admin'],
    command: 'member set --role',
  },
  contributorSeesCodes: {
    order: [false, true],
    command: 'setting set --contributor-sees-codes',
  },
};

const WHAT_STAYS: Record<Field, string> = {
  familyCode: 'keeps the family code',
  status: 'stays deactivated',
  photoConsent: 'keeps the narrower photo consent',
  email: 'keeps the e-mail address',
  active: 'stays deactivated',
  role: 'keeps the lower role',
  contributorSeesCodes: 'still hides codes from contributors',
};

/** Whether going from one value to the other could let someone in. */
function opens(field: Field, from: Value, to: Value): boolean {
  const { order } = GUARDED[field];
  return order ? order.indexOf(to) > order.indexOf(from) : to !== from;
}

/** Ids hold no space. */
export const membershipKey = (userId: string, settingId: string): string =>
  `${userId} ${settingId}`;

const unmark = (
  tx: Queries,
  field: SafeguardRow['field'],
  subjects: string[],
) =>
  tx
    .deleteFrom('safeguards')
    .where('field', '=', field)
    .where('subject', 'in', subjects)
    .execute();

/** For the commands: marks a value that the operator has set, unless it admits more people than the one before. */
export async function markDecision(
  tx: Queries,
  field: Field,
  subject: string,
  before: Value | null | undefined,
  after: Value | null | undefined,
): Promise<void> {
  if (before == null || after == null) return;
  const { order } = GUARDED[field];
  if (after === order?.at(-1)) return void (await unmark(tx, field, [subject]));
  const shutsOut = order ? !opens(field, before, after) : after !== before;
  if (!shutsOut) return;
  await tx
    .insertInto('safeguards')
    .values({ field, subject, assumed: 0 })
    .onConflict(known =>
      known.columns(['field', 'subject']).doUpdateSet({ assumed: 0 }),
    )
    .execute();
}

/** The marks, for the time of one import. */
export class Safeguards {
  private readonly confirmed: SafeguardRow[] = [];

  private constructor(
    private readonly marks: Map<string, SafeguardRow>,
    private readonly warnings: string[],
  ) {}

  /** Adds a sentence to `warnings` for each value that it keeps against the file. */
  static async load(tx: Queries, warnings: string[]): Promise<Safeguards> {
    const rows = await tx.selectFrom('safeguards').selectAll().execute();
    return new Safeguards(
      new Map(rows.map(row => [`${row.field} ${row.subject}`, row])),
      warnings,
    );
  }

  has(field: Field, subject: string): boolean {
    return this.marks.has(`${field} ${subject}`);
  }

  /** The value to store: the file's, unless the file gives none or would undo a decision made here. */
  choose<Kind extends Value | null>(
    field: Field,
    { id, name }: { id: string; name: string },
    stored: Kind,
    inFile: Kind | null | undefined,
  ): Kind {
    if (inFile == null) return stored;
    const mark = this.marks.get(`${field} ${id}`);
    if (!mark || stored === null) return inFile;
    if (!opens(field, stored, inFile)) {
      if (mark.assumed) this.confirmed.push(mark);
      return inFile;
    }
    this.warnings.push(
      `${name} ${WHAT_STAYS[field]}, as set here${mark.assumed ? ' or before the upgrade' : ''}. To follow the file, use "${GUARDED[field].command}".`,
    );
    return stored;
  }

  /** A value from before there were marks is the file's own once a file agrees with it. */
  async dropConfirmed(tx: Queries): Promise<void> {
    for (const field of new Set(this.confirmed.map(mark => mark.field))) {
      const subjects = this.confirmed
        .filter(mark => mark.field === field)
        .map(mark => mark.subject);
      for (const batch of batchesOf(subjects)) await unmark(tx, field, batch);
    }
  }
}
