import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSelectedMark } from '../../hooks/useSavedMarks';
import { useSortedMarks } from '../../hooks/useSortedMarks';
import { useVisibleMarkIds } from '../../hooks/useVisibleMarkIds';
import { ForecastNotice } from './ForecastNotice';
import { MarkRow, type MarkRowProps } from './MarkRow';

export interface MarkRowListProps extends Pick<MarkRowProps, 'onPress'> {
  /** False while the screen beside the list shows the forecast's notice itself. */
  showsNotice: boolean;
}

/** Every mark as a compact row, for the tablet's sidebar. */
export function MarkRowList({ showsNotice, onPress }: MarkRowListProps) {
  const marks = useSortedMarks();
  const selectedId = useSelectedMark()?.id;
  const { visibleIds, viewabilityProps } = useVisibleMarkIds();
  const [notice, setNotice] = useState<string | null>(null);
  if (marks.length === 0) return null;
  return (
    <>
      <FlatList
        data={marks}
        windowSize={5}
        className='mx-4 flex-1 border-t border-border'
        contentContainerClassName='pt-4'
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
      {showsNotice && <ForecastNotice notice={notice} className='pb-3' />}
    </>
  );
}
