import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Area } from '~/features/coverage';
import { listPickerSections } from '../../api/listSections';
import { useStarredIds } from '../../hooks/useStarredIds';
import type { Month } from '../../model/season';
import { NoMatchState } from '../NoMatchState';
import { SpeciesList } from '../SpeciesList';
import { SpeciesSearchBox } from '../SpeciesSearchBox';

interface SpeciesPickerProps {
  area: Area;
  month: Month;
  selectedId: string | null;
  onSelect: (speciesId: string) => void;
}

export function SpeciesPicker({ area, month, selectedId, onSelect }: SpeciesPickerProps) {
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query);
  const starredIds = useStarredIds();
  const sections = useMemo(
    () => listPickerSections(listedQuery, { area, month, starredIds }),
    [listedQuery, area, month, starredIds],
  );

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
