// Finds a sheet's row of headings, and the column that each heading means.
import { SetupError } from '../../config/setup-error';
import { quoted } from '../problems';
import { glossary, LONGEST_PHRASE } from './words';

export const HEADER_WITHIN_ROWS = 100;

export interface Column {
  label: string;
  /** Its other headings. */
  headings: string[];
  /** For a column that a sheet may have several of: what joins their cells. */
  joiner?: string;
  /** Only a person has such a value, so a row that has one is not a vacant room. */
  isPersonal?: true;
  /** Even "-" says something here, and is not read as an empty cell. */
  isLiteral?: true;
  isDate?: true;
  isRequired?: true;
  /** For a column that must never be skipped: an unknown column stops the import if its heading, in plain words, has this sign. */
  headingSign?: RegExp;
  /** The same for a sign in any of its cells. */
  cellSign?: RegExp;
}

const withoutBrackets = (heading: string): string =>
  heading.slice(0, LONGEST_PHRASE).replace(/\([^()]*\)|\[[^[\]]*\]/g, '');

export class Headings<Name extends string> {
  private readonly meaningOf: (heading: string) => Name | undefined;

  constructor(
    readonly columns: Record<Name, Column>,
    /** Whether a row with these columns can be the row of headings. */
    private readonly suffice: (found: Set<Name>) => boolean,
  ) {
    const entries = Object.entries<Column>(columns).map(
      ([name, { label, headings }]) => [name, [label, ...headings]],
    );
    this.meaningOf = glossary(
      Object.fromEntries(entries) as Record<Name, string[]>,
    );
  }

  /** "Next of kin (phone)" counts as "Next of kin" only where no heading says just that. After a date's heading, brackets hold its format. */
  private columnsOf(row: string[]): (Name | undefined)[] {
    const exact = row.map(this.meaningOf);
    const taken = new Set(exact);
    return row.map((heading, at) => {
      if (exact[at]) return exact[at];
      const loose = this.meaningOf(withoutBrackets(heading));
      return loose && (!taken.has(loose) || this.columns[loose].isDate)
        ? loose
        : undefined;
    });
  }

  /** How many columns a row names; 0 if it cannot be the row of headings. */
  private countIn(row: string[]): number {
    const found = new Set(this.columnsOf(row).flatMap(name => name ?? []));
    return this.suffice(found) ? found.size : 0;
  }

  /** The first row with several known headings, or else with one: a title may hold a lone "Name". */
  find(rows: string[][]): { index: number; count: number } {
    const counts = rows
      .slice(0, HEADER_WITHIN_ROWS)
      .map(row => this.countIn(row));
    const several = counts.findIndex(count => count > 1);
    const index = several >= 0 ? several : counts.indexOf(1);
    return { index, count: counts[index] ?? 0 };
  }

  /** Whether a row begins another table. For speed, only a row with a heading at one of `positions` is read whole. */
  areIn(row: string[], positions: number[]): boolean {
    return (
      positions.some(at => this.meaningOf(row[at] ?? '')) &&
      this.countIn(row) > 1
    );
  }

  positionsIn(row: string[], place: string): Map<Name, number[]> {
    const positions = new Map<Name, number[]>();
    for (const [at, name] of this.columnsOf(row).entries()) {
      if (!name) continue;
      const { joiner, label } = this.columns[name];
      if (positions.has(name) && !joiner)
        throw new SetupError(
          `${place}: ${quoted(row[at] ?? '')} repeats an earlier column, the ${label}. Keep one of the two.`,
        );
      positions.set(name, [...(positions.get(name) ?? []), at]);
    }
    return positions;
  }
}
