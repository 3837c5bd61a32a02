import { useCallback, useMemo } from 'react';
import { Button, Sheet, showSaveError } from '~/components/ui';
import { findArea, NotCoveredState } from '~/features/coverage';
import type { Position } from '~/lib/geo';
import type { Month } from '../../model/season';
import { setTargetSpecies } from '../../store/targetSpeciesStore';
import { SpeciesPicker } from './SpeciesPicker';

interface SpeciesPickerSheetProps {
  position: Position;
  month: Month;
  selectedId: string | null;
  onOpenCoverage: () => void;
  onClose: () => void;
}

export function SpeciesPickerSheet({
  position,
  month,
  selectedId,
  onOpenCoverage,
  onClose,
}: SpeciesPickerSheetProps) {
  const area = useMemo(() => findArea(position), [position]);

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
      hasOwnScroll={area !== null}
    >
      {area ? (
        <SpeciesPicker area={area} month={month} selectedId={selectedId} onSelect={pickSpecies} />
      ) : (
        <NotCoveredState onOpenCoverage={openCoverage} />
      )}
    </Sheet>
  );
}
