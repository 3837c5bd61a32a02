import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useVisibleMarkIds } from '../../hooks/useVisibleMarkIds';
import type { Mark } from '../../model/mark';
import { MarkCard, type MarkCardProps } from '../card/MarkCard';
import { ForecastNotice } from './ForecastNotice';

export interface MarkCardListProps extends Pick<
  MarkCardProps,
  'onPress' | 'onLongPress' | 'onOpenMenu'
> {
  marks: readonly Mark[];
  /** False while another screen covers the list. */
  isVisible: boolean;
  /** `null` unless marks are being selected. */
  checkedIds: ReadonlySet<string> | null;
}

const MIN_COLUMN_WIDTH = 350;

export function MarkCardList({ marks, isVisible, checkedIds, ...callbacks }: MarkCardListProps) {
  const [size, handleLayout] = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const { visibleIds, viewabilityProps } = useVisibleMarkIds();
  const [notice, setNotice] = useState<string | null>(null);
  const columnCount = Math.max(1, Math.floor((size?.width ?? 0) / (MIN_COLUMN_WIDTH * fontScale)));

  // A new first mark means an addition, a search or another order, each of which starts at the top.
  const listRef = useRef<FlatList<Mark>>(null);
  const firstId = marks[0]?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstId]);

  return (
    <View className='flex-1' onLayout={handleLayout}>
      {size && (
        <FlatList
          // FlatList cannot change `numColumns` while it is mounted.
          key={columnCount}
          ref={listRef}
          numColumns={columnCount}
          data={marks}
          initialNumToRender={4}
          windowSize={7}
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
          contentContainerClassName='px-2.5'
          renderItem={({ item: mark }) => (
            <View className='p-1.5' style={{ width: `${100 / columnCount}%` }}>
              <MarkCard
                mark={mark}
                isVisible={isVisible && visibleIds.has(mark.id)}
                isChecked={checkedIds?.has(mark.id)}
                onNotice={setNotice}
                {...callbacks}
              />
            </View>
          )}
          {...viewabilityProps}
        />
      )}
      <ForecastNotice notice={notice} />
    </View>
  );
}
