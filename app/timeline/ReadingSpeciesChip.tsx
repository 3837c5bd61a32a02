import { useStore } from 'zustand';
import type { MarkDay } from '~/features/conditions';
import type { Mark } from '~/features/mark';
import { PrimeTimeChip } from '~/features/species';
import { findNearestHour, type ReadingStore } from '~/features/timeline';
import { getMonthStart } from '~/lib/format';
import { useRootNavigation } from '../navigation/useRootNavigation';

export interface ReadingSpeciesChipProps {
  mark: Mark;
  days: readonly MarkDay[];
  store: ReadingStore;
}

/** The species chip for the month under the reading line, since a season can end mid-timeline. */
export function ReadingSpeciesChip({ mark, days, store }: ReadingSpeciesChipProps) {
  const navigation = useRootNavigation();
  // Seasons go by month, so a scroll re-renders the chip only when it crosses into another.
  const day = useStore(store, state => getMonthStart(findNearestHour(days, state.time).day.day));

  function openCoverage() {
    navigation.navigate('Sections', {
      screen: 'Species',
      params: { screen: 'Coverage', initial: false },
    });
  }

  return <PrimeTimeChip position={mark} day={day} onOpenCoverage={openCoverage} />;
}
