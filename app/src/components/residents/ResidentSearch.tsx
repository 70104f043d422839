import type { Resident, ResidentStatus } from '@care/contract';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { finderOf, namesakesOf, useRoster } from '../../hooks/useRoster';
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

/** The search field and list of both the residents screen and the composer's picker. */
export function ResidentSearch({
  settingId,
  status,
  draftFamilyIds,
  onPress,
  children,
}: ResidentSearchProps) {
  const { t } = useTranslation();
  const roster = useRoster(settingId);
  useWhileShown(roster.refetch);

  const [query, setQuery] = useState('');
  const found = useMemo(
    () => finderOf(roster.items)(query).filter(r => r.status === status),
    [roster.items, query, status],
  );
  const namesakes = namesakesOf(roster.items);

  const list = useRef<FlashListRef<Resident>>(null);
  useEffect(() => list.current?.scrollToTop(), [query, status]);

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
            hasDraft={
              !!item.familyId && !!draftFamilyIds?.includes(item.familyId)
            }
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
