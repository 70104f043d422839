import type { Found, RosterEntry } from '@care/contract';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useQueuedFamilyIds } from '../../hooks/useQueuedFamilyIds';
import type { ServerData } from '../../queries/server-data';
import { namesakesOf } from '../../services/residents/roster';
import {
  ServerCardList,
  type ServerCardListProps,
} from '../layout/ServerCardList';
import { ResidentRow } from './ResidentRow';

export type ListedResident = Found<RosterEntry> & { id: string };

interface ResidentListProps extends Pick<
  ServerCardListProps<ListedResident>,
  'ref' | 'header' | 'footer' | 'empty' | 'windowSize' | 'onScroll'
> {
  settingId: string;
  roster: ServerData<RosterEntry[]>;
  shown: Found<RosterEntry>[];
  /** Given when a recipient is being chosen: the families for which there is a draft. */
  draftFamilyIds?: readonly (string | null)[];
  /** The families that already have the message that is being copied. */
  sentFamilyIds?: readonly string[];
  guarded?: boolean;
  onPress(resident: RosterEntry): unknown;
}

export function ResidentList({
  settingId,
  roster,
  shown,
  draftFamilyIds,
  sentFamilyIds,
  guarded,
  onPress,
  ...rest
}: ResidentListProps) {
  const now = useNow();
  const queuedFamilyIds = useQueuedFamilyIds(settingId);
  const namesakes = namesakesOf(roster.data);
  const items = useMemo(
    () =>
      shown.map(({ resident, match }) => ({
        id: resident.id,
        resident,
        match,
      })),
    [shown],
  );

  return (
    <ServerCardList
      list={{ ...roster, items: roster.data && items }}
      initialNumToRender={7}
      renderItem={({ item: { resident, match } }) => {
        const { id, familyId } = resident;
        return (
          <ResidentRow
            resident={resident}
            {...match}
            picking={draftFamilyIds !== undefined}
            hasNamesake={namesakes.has(id)}
            hasDraft={!!familyId && !!draftFamilyIds?.includes(familyId)}
            hasQueued={!!familyId && queuedFamilyIds.has(familyId)}
            hasMessage={!!familyId && !!sentFamilyIds?.includes(familyId)}
            now={now}
            guarded={guarded}
            onPress={onPress}
          />
        );
      }}
      {...rest}
    />
  );
}
