import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSelectedMark } from '../../hooks/useSavedMarks';
import { useSortedMarks } from '../../hooks/useSortedMarks';
import { useVisibleMarkIds } from '../../hooks/useVisibleMarkIds';
import { ForecastNotice } from './ForecastNotice';
import { MarkRow, type MarkRowProps } from './MarkRow';

export interface MarkRowListProps extends Pick<MarkRowProps, 'onPress'> {
  /** Scrolls with the rows, above a rule. */
  header: ReactElement;
}

/** Every mark as a compact row, for the tablet's sidebar. */
export function MarkRowList({ header, onPress }: MarkRowListProps) {
  const marks = useSortedMarks();
  const selectedId = useSelectedMark()?.id;
  const { visibleIds, viewabilityProps } = useVisibleMarkIds();
  const [notice, setNotice] = useState<string | null>(null);
  const hasMarks = marks.length > 0;
  return (
    <>
      <FlatList
        data={marks}
        windowSize={5}
        contentContainerClassName='p-4'
        ListHeaderComponent={
          <View>
            {header}
            {hasMarks && <View className='my-3 h-px bg-border' />}
          </View>
        }
        renderItem={({ item: mark }) => (
          <MarkRow
            mark={mark}
            isVisible={visibleIds.has(mark.id)}
            isSelected={mark.id === selectedId}
            onNotice={setNotice}
            onPress={onPress}
          />
        )}
        {...viewabilityProps}
      />
      {hasMarks && <ForecastNotice notice={notice} className='m-4 mt-2' />}
    </>
  );
}
