import { useEffect, useEffectEvent, useRef, type Ref } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type CellRendererProps,
  type FlatListProps,
  type LayoutChangeEvent,
} from 'react-native';
import {
  noticeMovedControls,
  STEADY_SCROLLER,
} from '../../hooks/tap-guard/tap-guard';
import { sizes } from '../../theme';

export interface CardListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

export const CARD_GAP = 10;

const Gap = () => <View style={styles.gap} />;
const idOf = (item: { id: string }) => item.id;

/** A virtualised list of cards. */
export function CardList<Item extends { id: string }>({
  contentContainerStyle,
  ...rest
}: CardListProps<Item>) {
  return (
    <FlatList
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      CellRendererComponent={Cell}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...STEADY_SCROLLER}
      {...rest}
    />
  );
}

/**
 * Reports its layout again when a card before it comes or goes. A browser reports only changes of size,
 * and the list would then guess where its cards are, and could take away the ones on screen.
 */
function Cell<Item>({
  index,
  item: _item,
  cellKey: _cellKey,
  onFocusCapture,
  onLayout,
  ...viewProps
}: CellRendererProps<Item>) {
  const view = useRef<View>(null);
  const measuredIndex = useRef(index);
  const report = useEffectEvent(() =>
    view.current?.measure((x, y, width, height) =>
      onLayout?.({
        nativeEvent: { layout: { x, y, width, height } },
      } as LayoutChangeEvent),
    ),
  );
  useEffect(() => {
    if (measuredIndex.current !== index) report();
    measuredIndex.current = index;
  }, [index]);
  // A card that grows inside a list with room to spare does not change the size of the list's content.
  function noteLayout(event: LayoutChangeEvent) {
    onLayout?.(event);
    noticeMovedControls();
  }
  // `View` takes `onFocusCapture`, though its type does not say so.
  return (
    <View
      ref={view}
      {...viewProps}
      onLayout={noteLayout}
      {...{ onFocusCapture }}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: sizes.edge, paddingTop: 4 },
  gap: { height: CARD_GAP },
});
