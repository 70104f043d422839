import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';

export interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

const Gap = () => <View style={styles.gap} />;
const idOf = (item: { id: string }) => item.id;
/** By default the list would keep a new first item above the top of the screen. */
const STAY_AT_OFFSET = { disabled: true };

/** A virtualised list of cards. It reuses their components, so a card keeps no state of its own. */
export function CardList<Item extends { id: string }>(
  props: CardListProps<Item>,
) {
  return (
    <FlashList
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: sizes.edge, paddingTop: 4 },
  gap: { height: 10 },
});
