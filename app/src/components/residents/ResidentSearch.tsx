import {
  RESIDENT_STATUSES,
  type Resident,
  type ResidentStatus,
  type RosterEntry,
} from '@care/contract';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useRoster } from '../../queries/residents';
import type { ServerData } from '../../queries/server-data';
import { unitsOf } from '../../services/residents/roster';
import { sizes } from '../../theme';
import { ActionButton } from '../basics/ActionButton';
import { AppText } from '../basics/AppText';
import { Chips } from '../basics/Chips';
import { RoundButton } from '../basics/RoundButton';
import { ArrangeOptions } from './ArrangeOptions';
import { ResidentList, type ListedResident } from './ResidentList';
import { SearchBox } from './SearchBox';
import { useResidentSearch, type Arrangement } from './useResidentSearch';

interface ResidentSearchProps extends PropsWithChildren {
  settingId: string;
  status: ResidentStatus;
  /** With it, chips choose the status. */
  onStatusChange?(status: ResidentStatus): void;
  /** Given when a recipient is being chosen: the families for which there is a draft. */
  draftFamilyIds?: readonly (string | null)[];
  /** The families that already have the message that is being copied. Their rows say so. */
  sentFamilyIds?: readonly string[];
  /** When it changes, the typed text is cleared. The unit and the order stay. */
  searchKey?: unknown;
  /** Makes each row a guarded control. */
  guarded?: boolean;
  onPress(resident: Resident): unknown;
}

/** The search field and list of both the residents screen and the composer's picker. Children stand above the list. */
export function ResidentSearch(props: ResidentSearchProps) {
  return <Matches {...props} roster={useRoster(props.settingId)} />;
}

/** Keeps the typed text in a component of its own, so that a key does not run the roster's query hooks again. */
function Matches({
  settingId,
  roster,
  status,
  onStatusChange,
  draftFamilyIds,
  sentFamilyIds,
  searchKey,
  guarded,
  onPress,
  children,
}: ResidentSearchProps & { roster: ServerData<RosterEntry[]> }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ text: '', searchKey });
  const query = typed.searchKey === searchKey ? typed.text : '';
  const [isTyping, setIsTyping] = useState(false);
  const [isArranging, setIsArranging] = useState(false);
  const [arrangement, setArrangement] = useState<Arrangement>({
    order: 'byRoom',
    unit: null,
  });
  const { shown, otherStatus, otherUnits } = useResidentSearch(roster.data, {
    query,
    status,
    draftFamilyIds,
    ...arrangement,
  });
  const other = status === 'active' ? 'deactivated' : 'active';

  function arrange(change: Partial<Arrangement>) {
    setArrangement({ ...arrangement, ...change });
    setIsArranging(false);
  }

  const list = useRef<FlatList<ListedResident>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [query, status, arrangement, isArranging],
  );

  const header = (
    <>
      {children}
      {onStatusChange && (
        <Chips
          options={RESIDENT_STATUSES.map(value => ({
            value,
            label: t(`residents.${value}`),
          }))}
          chosen={status}
          onChoose={onStatusChange}
        />
      )}
      <ArrangeOptions
        open={isArranging}
        units={unitsOf(roster.data)}
        arrangement={arrangement}
        onChange={arrange}
      />
    </>
  );
  const footer = (
    <>
      {otherUnits > 0 && (
        <ActionButton
          look="link"
          label={t('match.otherUnits', { count: otherUnits })}
          onPress={() => arrange({ unit: null })}
        />
      )}
      {otherStatus > 0 &&
        (onStatusChange ? (
          <ActionButton
            look="link"
            label={t('match.otherStatus', {
              count: otherStatus,
              status: t(`residents.${other}`),
            })}
            onPress={() => {
              arrange({ unit: null });
              onStatusChange(other);
            }}
          />
        ) : (
          <AppText face="detail" centered style={styles.mention}>
            {t('match.deactivated', { count: otherStatus })}
          </AppText>
        ))}
    </>
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchBox
          value={query}
          onFocus={() => setIsTyping(true)}
          onChange={text => {
            setTyped({ text, searchKey });
            setIsTyping(true);
          }}
        />
        <RoundButton
          icon="sort"
          label={t('residents.arrange')}
          aria-expanded={isArranging}
          onPress={() => setIsArranging(!isArranging)}
        />
      </View>
      <ResidentList
        ref={list}
        settingId={settingId}
        roster={roster}
        shown={shown}
        draftFamilyIds={draftFamilyIds}
        sentFamilyIds={sentFamilyIds}
        guarded={guarded}
        onPress={onPress}
        header={header}
        footer={footer}
        // A key can replace every mounted row, so until the list is scrolled it mounts only those in view.
        windowSize={isTyping ? 1 : 3}
        onScroll={({ nativeEvent }) => {
          if (nativeEvent.contentOffset.y > 0) setIsTyping(false);
        }}
        empty={
          otherStatus + otherUnits > 0
            ? null
            : {
                icon: 'account-group-outline',
                title: t('residents.none'),
                hint: query ? t('residents.noMatchHint') : undefined,
              }
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: sizes.edge,
    paddingBottom: 4,
  },
  mention: { padding: 12 },
});
