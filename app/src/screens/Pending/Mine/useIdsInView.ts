import { useState } from 'react';
import type { ViewabilityConfigCallbackPairs } from 'react-native';

/** A card is in view when nearly all of it shows or, if it is a long one, when it fills most of the list. */
const RULES = [
  { itemVisiblePercentThreshold: 90 },
  { viewAreaCoveragePercentThreshold: 60 },
];

/** The ids of the cards in view, undefined until a card has been laid out, and the list's prop that reports them. */
export function useIdsInView() {
  const [idsByRule, setIdsByRule] = useState<Record<number, string[]>>();
  const [viewabilityConfigCallbackPairs] =
    useState<ViewabilityConfigCallbackPairs>(() =>
      RULES.map((viewabilityConfig, rule) => ({
        viewabilityConfig,
        onViewableItemsChanged: ({ viewableItems }) =>
          setIdsByRule(old => ({
            ...old,
            [rule]: viewableItems.map(({ key }) => key),
          })),
      })),
    );
  const idsInView = idsByRule && Object.values(idsByRule).flat();
  return { idsInView, viewabilityConfigCallbackPairs };
}
