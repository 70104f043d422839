import type { RawBuilder } from 'kysely';
import type { Engine } from '../engine';

export type KeyType = Engine['keyType'];

/** The statements that change one group of tables, in the order in which they run. */
export type MigrationPart = (key: KeyType) => RawBuilder<unknown>[];
