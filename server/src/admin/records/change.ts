// The transaction in which an operator's command changes anything.
import { OPERATOR_LOCK, type Database } from '../../database/database';
import type { Queries, Work } from '../../database/engine';
import { warn } from '../terminal';

async function settingsWithAdministrator(tx: Queries): Promise<Set<string>> {
  const rows = await tx
    .selectFrom('memberships')
    .select('settingId')
    .distinct()
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .execute();
  return new Set(rows.map(row => row.settingId));
}

/** Adds to a change the warnings that it calls for. */
const withWarnings =
  <Result>(change: Work<Result>): Work<[Result, string[]]> =>
  async tx => {
    const before = await settingsWithAdministrator(tx);
    const result = await change(tx);
    const after = await settingsWithAdministrator(tx);
    const abandoned = [...before].filter(id => !after.has(id));
    return [
      result,
      abandoned.map(
        id =>
          `the setting ${id} has no administrator now, so nobody can approve its messages. Name one with "member set".`,
      ),
    ];
  };

function afterWarning<Result>([result, warnings]: [Result, string[]]): Result {
  warnings.forEach(warn);
  return result;
}

/** Runs a change whole or not at all, and one operator's at a time, so that what it has read still holds when it writes. */
export const commitChange = <Result>(
  database: Database,
  change: Work<Result>,
): Promise<Result> =>
  database
    .write(withWarnings(change), { exclusive: [OPERATOR_LOCK] })
    .then(afterWarning);

class DryRunRollback<Result> extends Error {
  constructor(readonly result: Result) {
    super();
  }
}

/** Runs a change with all its checks, and takes it back. */
export function dryRun<Result>(
  database: Database,
  change: Work<Result>,
): Promise<Result> {
  return database
    .write(
      async tx => {
        throw new DryRunRollback(await change(tx));
      },
      { exclusive: [OPERATOR_LOCK] },
    )
    .catch((outcome: unknown) => {
      if (outcome instanceof DryRunRollback) return outcome.result as Result;
      throw outcome;
    });
}

/** A dry run that also warns as the change itself would. */
export const previewChange = <Result>(
  database: Database,
  change: Work<Result>,
): Promise<Result> => dryRun(database, withWarnings(change)).then(afterWarning);
