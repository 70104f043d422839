// Times are ISO 8601 text in UTC with milliseconds, which sorts alike on both databases.

import type { CredentialTables } from './credentials';
import type { MessageTables } from './messages';
import type { PeopleTables } from './people';
import type { StorageTables } from './storage';

export type * from './credentials';
export type * from './flag';
export type * from './messages';
export type * from './people';
export type * from './storage';

export interface Tables
  extends PeopleTables, MessageTables, StorageTables, CredentialTables {}
