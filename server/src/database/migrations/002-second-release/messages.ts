import { sql } from 'kysely';
import type { MigrationPart } from '../part';

const lastEvent = (column: string, actions: 'edits' | 'verdicts') =>
  sql`(select ${sql.ref(column)} from "messageEvents"
    where "messageId" = messages.id and action ${actions === 'edits' ? sql`=` : sql`<>`} 'edit'
    order by step desc limit 1)`;

export const messages: MigrationPart = key => [
  sql`alter table messages add column "removeReason" text`,
  sql`alter table messages add column "earlierReason" text`,
  sql`alter table messages add column replaces ${key}`,
  sql`alter table messages add column "replacedBy" ${key}`,
  sql`alter table messages add column "editedByName" text`,
  sql`alter table messages add column "handledByName" text`,
  sql`alter table messages add column "handledAt" ${key}`,
  sql`alter table messages add column "statusVersion" integer not null default 1`,
  sql`alter table messages add column "idOnly" integer not null default 0`,
  sql`drop index "unseenRejections"`,
  // Removals from before the upgrade are not shown to their authors as new.
  sql`update messages set
    "editedByName" = ${lastEvent('actorName', 'edits')},
    "handledByName" = ${lastEvent('actorName', 'verdicts')},
    "handledAt" = case when status <> 'pending_review'
      then coalesce(${lastEvent('at', 'verdicts')}, "publishedAt", "submittedAt") end,
    "rejectionSeen" = case when status = 'removed' then 1 else "rejectionSeen" end`,
  sql`create index "handledMessages" on messages ("settingId", "handledAt", id)
    where "handledAt" is not null`,
  sql`create index "unseenBadNews" on messages ("authorId", "settingId", "handledAt", id)
    where status in ('rejected', 'removed') and "rejectionSeen" = 0`,
  sql`create index administrators on memberships ("settingId")
    where role = 'admin' and active = 1`,
];
