import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, Sheet, showSaveError } from '~/components/ui';
import { findArea, NotCoveredState } from '~/features/coverage';
import { useNow } from '~/hooks/useNow';
import type { Position } from '~/lib/geo';
import type { EpochDay } from '~/lib/time';
import { listPickerSections } from '../../api/listSections';
import { useStarredIds } from '../../hooks/useStarredIds';
import { setTargetSpecies } from '../../store/targetSpeciesStore';
import { getMonthInArea, getMonthOfDay } from '../../util/getMonth';
import { NoMatchState } from '../NoMatchState';
import { SpeciesList } from '../SpeciesList';
import { SpeciesSearchBox } from '../SpeciesSearchBox';

interface SpeciesPickerSheetProps {
  position: Position;
  day: EpochDay | null;
  selectedId: string | null;
  onOpenCoverage: () => void;
  onClose: () => void;
}

export function SpeciesPickerSheet({
  position,
  day,
  selectedId,
  onOpenCoverage,
  onClose,
}: SpeciesPickerSheetProps) {
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query);
  const starredIds = useStarredIds();
  const now = useNow();
  const context = useMemo(() => {
    const area = findArea(position);
    const month = day === null ? getMonthInArea(area, now) : getMonthOfDay(day);
    return { area, month, starredIds };
  }, [position, day, now, starredIds]);
  const sections = useMemo(() => listPickerSections(listedQuery, context), [listedQuery, context]);

  const pickSpecies = useCallback(
    (speciesId: string | null) => {
      setTargetSpecies(speciesId).catch(showSaveError);
      onClose();
    },
    [onClose],
  );

  function openCoverage() {
    onClose();
    onOpenCoverage();
  }

  const clearButton = selectedId !== null && (
    <Button variant='outline' label='Clear species' onPress={() => pickSpecies(null)} />
  );

  return (
    <Sheet
      title='Pick a species'
      onClose={onClose}
      footer={clearButton}
      hasOwnScroll={context.area !== null}
    >
      {context.area ? (
        // A constant height keeps the search box still while the results change.
        <View className='h-[560px] shrink gap-2'>
          <SpeciesSearchBox value={query} onChangeText={setQuery} />
          <SpeciesList
            sections={sections}
            scrollResetKey={listedQuery}
            selectedId={selectedId}
            emptyState={<NoMatchState />}
            onSelect={pickSpecies}
          />
        </View>
      ) : (
        <NotCoveredState onOpenCoverage={openCoverage} />
      )}
    </Sheet>
  );
}
