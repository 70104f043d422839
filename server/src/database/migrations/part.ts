import type { Engine, Queries } from '../engine';

export type KeyType = Engine['keyType'];

/** An SQL statement, or code for what SQL cannot do. */
interface Step {
  execute(tx: Queries): Promise<unknown>;
}

/** The steps that change one group of tables, in the order in which they run. */
export type MigrationPart = (key: KeyType) => Step[];
