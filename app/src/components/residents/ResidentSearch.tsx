import type { Resident, ResidentStatus } from '@care/contract';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { finderOf, namesakesOf, useRoster } from '../../hooks/useRoster';
import type { ServerList } from '../../hooks/useServerList';
import { useWhileShown } from '../../hooks/useWhileShown';
import { sizes } from '../../theme';
import { ServerCardList } from '../layout/ServerCardList';
import { ResidentRow } from './ResidentRow';
import { SearchBox } from './SearchBox';

interface ResidentSearchProps extends PropsWithChildren {
  settingId: string;
  status: ResidentStatus;
  /** Given when a recipient is being chosen: the families for which there is a draft. */
  draftFamilyIds?: readonly (string | null)[];
  onPress(resident: Resident): void;
}

const placeOf = (_: Resident, index: number) => String(index);

/** The search field and list of both the residents screen and the composer's picker. */
export function ResidentSearch(props: ResidentSearchProps) {
  const roster = useRoster(props.settingId);
  useWhileShown(roster.refetch);
  return <Matches {...props} roster={roster} />;
}

/** It holds the query, so that a key redraws nothing that depends on the roster alone. */
function Matches({
  roster,
  status,
  draftFamilyIds,
  onPress,
  children,
}: ResidentSearchProps & { roster: ServerList<Resident> }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasDraft = ({ familyId }: Resident) =>
    !!familyId && !!draftFamilyIds?.includes(familyId);
  // A draft stays within reach when its resident is deactivated.
  const found = finderOf(roster.items)(query).filter(
    resident => resident.status === status || hasDraft(resident),
  );
  const namesakes = namesakesOf(roster.items);

  const list = useRef<FlatList<Resident>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [query, status],
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchBox value={query} onChange={setQuery} />
        {children}
      </View>
      <ServerCardList
        ref={list}
        list={roster}
        shown={found}
        initialNumToRender={8}
        // Each key redraws every mounted row, so a search keeps few mounted and reuses them.
        windowSize={query ? 1.4 : 5}
        keyExtractor={placeOf}
        empty={{
          icon: 'account-group-outline',
          title: t('residents.none'),
          hint: query ? t('residents.noMatchHint') : undefined,
        }}
        renderItem={({ item }) => (
          <ResidentRow
            resident={item}
            picking={draftFamilyIds !== undefined}
            hasNamesake={namesakes.has(item.id)}
            hasDraft={hasDraft(item)}
            onPress={onPress}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: sizes.edge, paddingBottom: 4, gap: 8 },
});
