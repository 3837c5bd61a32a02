import { View } from 'react-native';
import { ActionPressable, Text } from '~/components/ui';
import { describeMoonPhase } from '~/features/conditions';
import { formatDay } from '~/lib/format';
import { mergeClasses } from '~/lib/mergeClasses';
import { joinDetails } from '~/lib/text';
import type { EpochDay } from '~/lib/time';
import { FILL_LABELS, type PlannerDay } from '../model/plannerDay';
import { FILL_RING_SIZE, FillRing, RING_LABEL_MAX_SCALE } from './FillRing';
import { MoonGlyph } from './MoonGlyph';

export interface DayCellProps {
  day: EpochDay;
  /** Absent on a day with no window. */
  plannerDay?: PlannerDay;
  moon?: { phase: number; latitude: number };
  isHighlighted: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function DayCell({
  day,
  plannerDay,
  moon,
  isHighlighted,
  isDisabled,
  onPress,
}: DayCellProps) {
  const dayOfMonth = formatDay(day, 'dayOfMonth');
  const nameParts = [
    formatDay(day, 'long'),
    plannerDay && FILL_LABELS[plannerDay.fill],
    moon && describeMoonPhase(moon.phase),
  ];
  return (
    <ActionPressable
      role='button'
      aria-label={joinDetails(nameParts, ', ')}
      disabled={isDisabled}
      feedback='background'
      className={mergeClasses(
        'items-center gap-[2px] rounded-xl border border-transparent py-[2px]',
        isHighlighted && 'border-primary',
        isDisabled && 'opacity-40',
      )}
      onPress={onPress}
    >
      <View className='justify-center' style={{ height: FILL_RING_SIZE }}>
        {plannerDay ? (
          <FillRing fill={plannerDay.fill} fraction={plannerDay.fraction} label={dayOfMonth} />
        ) : (
          <Text
            maxFontSizeMultiplier={RING_LABEL_MAX_SCALE}
            className='text-[15px] text-muted-foreground'
          >
            {dayOfMonth}
          </Text>
        )}
      </View>
      {moon && <MoonGlyph {...moon} />}
    </ActionPressable>
  );
}
