// How every import runs and what it prints.
import type { Database } from '../../database/database';
import type { Queries } from '../../database/engine';
import { quoted } from '../problems';
import { print, warn } from '../terminal';
import { commitChange, previewChange } from './change';
import { Safeguards } from './safeguards';

export interface DryRunFlag {
  dryRun?: true;
}

export class ImportReport {
  readonly lines: string[] = [];
  readonly warnings: string[] = [];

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

type Shown = string | string[] | boolean | null | undefined;

export const shown = (value: Shown): string => [value ?? []].flat().join('; ');

/** Nothing if the two values are the same. */
export const difference = (label: string, from: Shown, to: Shown): string[] =>
  shown(from) === shown(to)
    ? []
    : [`${label} ${quoted(shown(from))} → ${quoted(shown(to))}`];

/** Runs an import whole or not at all, then prints its report and the summary that `work` returns. */
export async function runImport(
  database: Database,
  { dryRun }: DryRunFlag,
  report: ImportReport,
  work: (tx: Queries, safeguards: Safeguards) => Promise<string>,
): Promise<void> {
  const summary = await (dryRun ? previewChange : commitChange)(
    database,
    async tx => {
      const safeguards = await Safeguards.load(tx, report.warnings);
      const result = await work(tx, safeguards);
      await safeguards.dropConfirmed(tx);
      return result;
    },
  );
  print([...report.lines, summary].join('\n'));
  if (dryRun) print('This was a dry run. Nothing was changed.');
  report.warnings.forEach(warn);
}
