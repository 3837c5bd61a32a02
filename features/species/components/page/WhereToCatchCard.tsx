import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Heading } from '~/components/ui';
import { listAreas, sortAreasByDistance } from '~/features/coverage';
import { useTierLimits } from '~/features/plus';
import { listAreaSeasons } from '../../api/seasons';
import type { GuideLocation } from '../../model/guideLocation';
import type { Species } from '../../model/species';
import type { OpenUpgrade } from '../../model/upgrade';
import { AllAreasSheet } from './AllAreasSheet';
import { AreaSeasonRow } from './AreaSeasonRow';
import { MonthStripLegend } from './MonthStrip';

interface WhereToCatchCardProps {
  species: Species;
  location: GuideLocation;
  onUpgrade: OpenUpgrade;
}

const MAX_AREAS_ON_CARD = 3;

export function WhereToCatchCard({ species, location, onUpgrade }: WhereToCatchCardProps) {
  const { area, currentMonth } = location;
  const { hasAllMonths } = useTierLimits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const areaSeasons = useMemo(
    () => listAreaSeasons(species, area ? sortAreasByDistance(listAreas(), area) : listAreas()),
    [species, area],
  );
  const hasMoreAreas = areaSeasons.length > MAX_AREAS_ON_CARD;

  return (
    <Card className='gap-2.5'>
      <Heading>Where to catch it</Heading>
      {areaSeasons.slice(0, MAX_AREAS_ON_CARD).map(areaSeason => (
        <AreaSeasonRow key={areaSeason.area.code} {...areaSeason} currentMonth={currentMonth} />
      ))}
      <MonthStripLegend />
      {(hasMoreAreas || !hasAllMonths) && (
        <View className='flex-row flex-wrap gap-2'>
          {hasMoreAreas && (
            <Button
              variant='outline'
              size='compact'
              label={`All ${areaSeasons.length} areas`}
              className='shrink grow'
              onPress={() => setIsSheetOpen(true)}
            />
          )}
          {!hasAllMonths && (
            <Button
              variant='tonal'
              size='compact'
              icon={Lock}
              label='See all months'
              className='shrink grow'
              onPress={() => onUpgrade('hasAllMonths')}
            />
          )}
        </View>
      )}
      {isSheetOpen && (
        <AllAreasSheet
          areaSeasons={areaSeasons}
          currentMonth={currentMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
