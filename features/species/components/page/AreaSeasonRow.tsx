import { View } from 'react-native';
import { Text } from '~/components/ui';
import { getCountryQualifier } from '~/features/coverage';
import { useTierLimits } from '~/features/plus';
import type { AreaSeason } from '../../api/seasons';
import type { Month } from '../../model/season';
import { describeSeason } from '../../util/formatMonths';
import { MonthStrip } from './MonthStrip';

interface AreaSeasonRowProps extends AreaSeason {
  currentMonth: Month;
}

export function AreaSeasonRow({ area, season, currentMonth }: AreaSeasonRowProps) {
  const { hasAllMonths } = useTierLimits();
  const country = getCountryQualifier(area);
  const fullName = country ? `${area.name}, ${country}` : area.name;
  return (
    <View
      accessible
      role='img'
      aria-label={`${fullName}. ${describeSeason(season, currentMonth, hasAllMonths)}`}
      className='gap-1'
    >
      <View className='flex-row flex-wrap items-baseline gap-x-2'>
        <Text variant='label' className='shrink'>
          {area.name}
        </Text>
        {country && <Text variant='caption'>{country}</Text>}
      </View>
      <MonthStrip season={season} currentMonth={currentMonth} hasAllMonths={hasAllMonths} />
    </View>
  );
}
