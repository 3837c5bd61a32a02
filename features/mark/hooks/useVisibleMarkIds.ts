import { useState } from 'react';
import type { ViewToken } from 'react-native';

/** A row that only flies past during a fling is never reported. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 150 };

/** The ids of the rows on screen, and the props that make a `FlatList` of marks report them. */
export function useVisibleMarkIds() {
  const [visibleIds, setVisibleIds] = useState<ReadonlySet<string>>(new Set());
  // FlatList requires both props to keep their identity.
  const [viewabilityProps] = useState(() => ({
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIds(new Set(viewableItems.map(token => token.key))),
  }));
  return { visibleIds, viewabilityProps };
}
