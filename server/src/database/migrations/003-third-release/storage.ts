import { sql } from 'kysely';
import type { MigrationPart } from '../part';

export const storage: MigrationPart = () => [
  sql`alter table installation add column "copyId" text`,
];
