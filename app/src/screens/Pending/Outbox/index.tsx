import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { Notice } from '../../../components/basics/Notice';
import { Panel } from '../../../components/basics/Panel';
import { CardList } from '../../../components/layout/CardList';
import { Placeholder } from '../../../components/layout/Placeholder';
import { StorageWarning } from '../../../components/messages/StorageWarning';
import { useNow } from '../../../hooks/useNow';
import { useChosenMembership } from '../../../stores/signed-in';
import {
  isCorrection,
  isDraft,
  type OutboxItem,
} from '../../../services/outbox/item';
import { useOutboxStore } from '../../../stores/outbox';
import { OutboxCard } from './OutboxCard';
import { useOutboxActions } from './useOutboxActions';

/** What was meant to go and will not go by itself comes first. */
const GROUPS: ((item: OutboxItem) => boolean)[] = [
  item => item.status === 'rejected',
  isCorrection,
  item => item.status === 'queued',
  item => isDraft(item) && !isCorrection(item),
];

/** The user's unsent messages and drafts, across all their settings. */
export function AwaitingConnection() {
  const { t } = useTranslation();
  const items = useOutboxStore(state => state.items);
  const unreadable = useOutboxStore(state => state.unreadable);
  const activeId = useChosenMembership()?.settingId;
  const now = useNow();
  const actions = useOutboxActions();
  const shown = useMemo(
    () => GROUPS.flatMap(belongs => items.filter(belongs)),
    [items],
  );

  return (
    <CardList
      data={shown}
      ListHeaderComponent={
        <>
          {items.length > 0 && <StorageWarning />}
          {unreadable.map(({ id, isNewer }) => (
            <Panel key={id} role="article" style={styles.unreadable}>
              <Notice
                tone="bad"
                text={t(isNewer ? 'outbox.newer' : 'outbox.unreadable')}
              />
              <ActionButton
                guarded
                look="softDanger"
                label={t('common.delete')}
                onPress={() => actions.remove(id)}
              />
            </Panel>
          ))}
        </>
      }
      ListEmptyComponent={
        unreadable.length === 0 ? (
          <Placeholder
            icon="cloud-upload-outline"
            title={t('pending.nothing')}
            hint={t('pending.outboxHint')}
          />
        ) : null
      }
      renderItem={({ item }) => (
        <OutboxCard
          item={item}
          now={now}
          elsewhere={item.settingId !== activeId}
          actions={actions}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  unreadable: { marginBottom: 10 },
});
