import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Icon, Text } from '~/components/ui';
import { mergeClasses } from '~/lib/mergeClasses';
import { SEASON_LABELS } from '../../model/labels';
import { SEASON_STATES, type Month, type Season, type SeasonState } from '../../model/season';
import { getSeasonState, MONTHS } from '../../util/calendar';

const STATE_CLASSES: Record<SeasonState, { cell: string; text: string }> = {
  best: { cell: 'border-primary bg-primary', text: 'text-primary-foreground' },
  inSeason: { cell: 'border-primary bg-accent', text: 'text-primary' },
  outOfSeason: { cell: 'border-border', text: 'font-normal text-muted-foreground' },
};

const MONTH_INITIALS = 'JFMAMJJASOND';

/** Twelve cells share a phone's width, so their letters cannot grow as far as other text. */
const MAX_INITIAL_SCALE = 1.4;

interface MonthCellProps {
  month: Month;
  /** `null` is locked. */
  state: SeasonState | null;
  isCurrent: boolean;
}

function MonthCell({ month, state, isCurrent }: MonthCellProps) {
  return (
    <View className='flex-1 gap-0.5'>
      <View
        className={mergeClasses(
          'min-h-7 items-center justify-center rounded-md border',
          state ? STATE_CLASSES[state].cell : 'border-muted bg-muted',
        )}
      >
        {state ? (
          <Text
            maxFontSizeMultiplier={MAX_INITIAL_SCALE}
            className={mergeClasses('font-semibold text-xs', STATE_CLASSES[state].text)}
          >
            {MONTH_INITIALS[month - 1]}
          </Text>
        ) : (
          <Icon as={Lock} color='outline' size={11} />
        )}
      </View>
      {isCurrent && <View className='h-[3px] rounded-full bg-foreground' />}
    </View>
  );
}

interface MonthStripProps {
  season: Season;
  currentMonth: Month;
  hasAllMonths: boolean;
}

/** Decorative: the row around it says the same in words. */
export function MonthStrip({ season, currentMonth, hasAllMonths }: MonthStripProps) {
  return (
    <View aria-hidden className='flex-row gap-[3px]'>
      {MONTHS.map(month => (
        <MonthCell
          key={month}
          month={month}
          state={hasAllMonths || month === currentMonth ? getSeasonState(season, month) : null}
          isCurrent={month === currentMonth}
        />
      ))}
    </View>
  );
}

export function MonthStripLegend() {
  return (
    <View aria-hidden className='flex-row flex-wrap gap-x-3 gap-y-1'>
      {SEASON_STATES.map(state => (
        <View key={state} className='flex-row items-center gap-1.5'>
          <View className={mergeClasses('h-3 w-3 rounded border', STATE_CLASSES[state].cell)} />
          <Text variant='caption'>{SEASON_LABELS[state]}</Text>
        </View>
      ))}
    </View>
  );
}
