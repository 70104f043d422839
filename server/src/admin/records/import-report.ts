// How every import runs and what it prints.
import type { Database } from '../../database/database';
import type { Work } from '../../database/engine';
import { Problems, quoted } from '../problems';
import { counted, print, warn } from '../terminal';
import { commitChange, previewChange } from './change';

export interface ImportFlags {
  dryRun?: true;
  widen?: true;
}

type Shown = string | string[] | boolean | null | undefined;

export const shown = (value: Shown): string => [value ?? []].flat().join('; ');

/** Nothing if the two values are the same. */
export const difference = (label: string, from: Shown, to: Shown): string[] =>
  shown(from) === shown(to)
    ? []
    : [`${label} ${quoted(shown(from))} → ${quoted(shown(to))}`];

export class ImportReport {
  readonly lines: string[] = [];
  readonly warnings: string[] = [];
  /** Any of these stops the import. */
  readonly problems = new Problems();
  /** How many of the file's values were left out because they would widen access. */
  wideningsLeftOut = 0;

  constructor(readonly flags: ImportFlags) {}

  list(verb: 'Add' | 'Change' | 'Keep' | 'Skip' | 'Note', what: string): void {
    this.lines.push(`${verb.padEnd(8)}${what}`);
  }

  /** Lists a record's differences, and returns whether it has any. */
  listChange(name: string, differences: string[]): boolean {
    if (differences.length > 0)
      this.list('Change', `${name}: ${differences.join(', ')}`);
    return differences.length > 0;
  }
}

/** The summary of a sheet's import. `absent` counts stored people who are not in the file. */
export const tally = (
  {
    rows,
    added,
    changed,
    absent,
  }: Record<'rows' | 'added' | 'changed' | 'absent', number>,
  noun: string,
): string =>
  `${counted(rows, 'row')}: ${added} new, ${changed} changed, ${rows - added - changed} unchanged. ${counted(absent, noun)} not in the file.`;

/** Runs an import whole or not at all, then prints its report and the summary that `work` returns. */
export async function runImport(
  database: Database,
  report: ImportReport,
  work: Work<string[]>,
): Promise<void> {
  const { dryRun } = report.flags;
  const summary = await (dryRun ? previewChange : commitChange)(database, work);
  print([...report.lines, ...summary].join('\n'));
  if (dryRun) print('This was a dry run. Nothing was changed.');
  report.warnings.forEach(warn);
  if (report.wideningsLeftOut > 0)
    warn(
      `left out ${counted(report.wideningsLeftOut, 'change')} that would widen access, listed under "Keep". If the file is up to date, add --widen.`,
    );
}
