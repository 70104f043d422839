import type { Membership } from '@care/contract';
import { isCorrection, type OutboxItem } from './item';

export interface OutboxCounts {
  /** Drafts of new messages. */
  drafts: number;
  /** The messages that will go by themselves. */
  queued: number;
  /** Corrections that their author has begun and not sent. */
  unfinished: number;
  /** With the records that cannot be read. */
  refused: number;
  /** The unfinished and the refused ones, which will not go by themselves. */
  needsAuthor: number;
}

export function countItems(
  items: readonly OutboxItem[],
  unreadable = 0,
): OutboxCounts {
  const counts = { draft_local: 0, correction: 0, queued: 0, rejected: 0 };
  for (const item of items)
    counts[isCorrection(item) ? 'correction' : item.status]++;
  return {
    drafts: counts.draft_local,
    queued: counts.queued,
    unfinished: counts.correction,
    refused: counts.rejected + unreadable,
    needsAuthor: counts.correction + counts.rejected + unreadable,
  };
}

export interface SettingCounts extends OutboxCounts {
  settingId: string;
  /** Null for the active setting. */
  otherSettingName: string | null;
  unseenRejections: number;
  /** Those of them that were live until an administrator removed them. */
  removed: number;
}

/**
 * The settings in which something is unsent or not delivered, the active one first.
 * Unreadable records name no setting, and count under that one.
 */
export function unsentBySetting(
  { items, unreadable }: { items: readonly OutboxItem[]; unreadable: number },
  memberships: readonly Membership[],
  activeId = '',
): SettingCounts[] {
  const names = new Map<string, string>([[activeId, '']]);
  for (const { settingId, settingName } of [...items, ...memberships])
    names.set(settingId, settingName);
  return [...names]
    .map(([settingId, name]) => {
      const isActive = settingId === activeId;
      const own = items.filter(item => item.settingId === settingId);
      const membership = memberships.find(m => m.settingId === settingId);
      return {
        ...countItems(own, isActive ? unreadable : 0),
        settingId,
        otherSettingName: isActive ? null : name,
        unseenRejections: membership?.unseenRejections ?? 0,
        removed: membership?.unseenRemovals ?? 0,
      };
    })
    .filter(line => line.queued + line.needsAuthor + line.unseenRejections > 0);
}
