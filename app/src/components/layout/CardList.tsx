import type { Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { sizes } from '../../theme';

export interface CardListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

const Gap = () => <View style={styles.gap} />;
const idOf = (item: { id: string }) => item.id;

/** A virtualised list of cards. */
export function CardList<Item extends { id: string }>(
  props: CardListProps<Item>,
) {
  return (
    <FlatList
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={5}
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
