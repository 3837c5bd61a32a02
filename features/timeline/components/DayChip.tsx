import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import { ActionPressable, Icon, Text } from '~/components/ui';
import type { MarkDay } from '~/features/conditions';
import { formatDay } from '~/lib/format';
import { mergeClasses } from '~/lib/mergeClasses';
import type { EpochDay } from '~/lib/time';
import { ComfortStrip, describeDayComfort } from './ComfortStrip';

export interface DayChipProps {
  day: EpochDay;
  /** Absent for a day that the tier locks. */
  markDay?: MarkDay;
  isToday: boolean;
  isSelected: boolean;
  onPress: (day: EpochDay) => void;
}

export const DayChip = memo(function DayChip({
  day,
  markDay,
  isToday,
  isSelected,
  onPress,
}: DayChipProps) {
  const weekday = isToday ? 'Today' : formatDay(day, 'weekday');
  const dayOfMonth = formatDay(day, 'dayOfMonth');
  const textColor = isSelected && 'text-primary-foreground';
  return (
    <ActionPressable
      role={markDay ? 'radio' : 'button'}
      aria-checked={markDay && isSelected}
      aria-label={markDay ? undefined : `${weekday} ${dayOfMonth}, locked`}
      accessibilityHint={markDay && describeDayComfort(markDay)}
      className={mergeClasses(
        'min-w-[3.25rem] items-center rounded-xl border p-1',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
      )}
      onPress={() => onPress(day)}
    >
      <Text variant='caption' className={mergeClasses(textColor)}>
        {weekday}
      </Text>
      <Text
        variant='figure'
        className={mergeClasses(!markDay && 'text-muted-foreground', textColor)}
      >
        {dayOfMonth}
      </Text>
      <View className='items-center'>
        {markDay ? (
          <ComfortStrip day={markDay} isOnPrimary={isSelected} />
        ) : (
          <Icon as={Lock} size={12} color='muted-foreground' />
        )}
      </View>
    </ActionPressable>
  );
});
