import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Area } from '~/features/coverage';
import { useNow } from '~/hooks/useNow';
import type { EpochDay } from '~/lib/time';
import { listPickerSections } from '../../api/listSections';
import { useStarredIds } from '../../hooks/useStarredIds';
import { getMonthInArea, getMonthOfDay } from '../../util/getMonth';
import { NoMatchState } from '../NoMatchState';
import { SpeciesList } from '../SpeciesList';
import { SpeciesSearchBox } from '../SpeciesSearchBox';

interface SpeciesPickerProps {
  area: Area;
  day: EpochDay | null;
  selectedId: string | null;
  onSelect: (speciesId: string) => void;
}

export function SpeciesPicker({ area, day, selectedId, onSelect }: SpeciesPickerProps) {
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query);
  const starredIds = useStarredIds();
  const now = useNow();
  const context = useMemo(() => {
    const month = day === null ? getMonthInArea(area, now) : getMonthOfDay(day);
    return { area, month, starredIds };
  }, [area, day, now, starredIds]);
  const sections = useMemo(() => listPickerSections(listedQuery, context), [listedQuery, context]);

  return (
    // A constant height keeps the search box still while the results change.
    <View className='h-[560px] shrink gap-2'>
      <SpeciesSearchBox value={query} onChangeText={setQuery} />
      <SpeciesList
        sections={sections}
        scrollResetKey={listedQuery}
        selectedId={selectedId}
        emptyState={<NoMatchState />}
        onSelect={onSelect}
      />
    </View>
  );
}
