import { FlatList } from 'react-native';
import { Sheet } from '~/components/ui';
import type { AreaSeason } from '../../api/seasons';
import type { Month } from '../../model/season';
import { AreaSeasonRow } from './AreaSeasonRow';
import { MonthStripLegend } from './MonthStrip';

interface AllAreasSheetProps {
  areaSeasons: AreaSeason[];
  currentMonth: Month;
  onClose: () => void;
}

export function AllAreasSheet({ areaSeasons, currentMonth, onClose }: AllAreasSheetProps) {
  return (
    <Sheet title='Where to catch it' onClose={onClose} hasOwnScroll>
      <MonthStripLegend />
      <FlatList
        // No row takes focus, so the list itself must for a keyboard to scroll it.
        tabIndex={0}
        data={areaSeasons}
        keyExtractor={({ area }) => area.code}
        contentContainerClassName='gap-3'
        renderItem={({ item }) => <AreaSeasonRow {...item} currentMonth={currentMonth} />}
      />
    </Sheet>
  );
}
