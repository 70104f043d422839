import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { Notice } from '../../components/basics/Notice';
import { Panel } from '../../components/basics/Panel';
import { CardList } from '../../components/layout/CardList';
import { Placeholder } from '../../components/layout/Placeholder';
import { useNow } from '../../hooks/useNow';
import { useChosenMembership } from '../../hooks/useSignedIn';
import { useOutboxStore } from '../../stores/outbox';
import { OutboxCard } from './OutboxCard';
import { useOutboxActions } from './useOutboxActions';

/** The user's outbox, across all their settings. What needs their hand comes first. */
export function AwaitingConnection() {
  const { t } = useTranslation();
  const { items, unreadableIds, sendingId, connection } = useOutboxStore();
  const activeId = useChosenMembership()?.settingId;
  const now = useNow();
  const actions = useOutboxActions();
  const shown = useMemo(
    () =>
      ['rejected', 'queued'].flatMap(status =>
        items.filter(item => item.status === status),
      ),
    [items],
  );

  return (
    <CardList
      data={shown}
      ListHeaderComponent={
        <>
          {unreadableIds.map(id => (
            <Panel key={id} role="article" style={styles.unreadable}>
              <Notice tone="bad" text={t('outbox.unreadable')} />
              <ActionButton
                look="softDanger"
                label={t('common.delete')}
                onPress={() => actions.remove(id)}
              />
            </Panel>
          ))}
        </>
      }
      ListEmptyComponent={
        unreadableIds.length === 0 ? (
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
          sending={item.id === sendingId}
          onWifi={connection === 'wifi'}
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
