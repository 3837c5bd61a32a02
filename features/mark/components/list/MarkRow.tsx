import { memo } from 'react';
import { View } from 'react-native';
import { ActionPressable, Text } from '~/components/ui';
import { describeTurn } from '~/features/conditions';
import { useFormatter } from '~/features/settings';
import { useNow } from '~/hooks/useNow';
import { mergeClasses } from '~/lib/mergeClasses';
import { useMarkSummary, type MarkSummaryOptions } from '../../hooks/useMarkSummary';
import type { Mark } from '../../model/mark';
import { MARK_KIND_DISPLAY } from '../../model/markKindChoices';
import { CurrentComfort } from '../card/CurrentComfort';
import { MarkClockNote } from '../card/MarkClockNote';

export interface MarkRowProps extends MarkSummaryOptions {
  isSelected: boolean;
  onPress: (mark: Mark) => void;
}

/** A mark's name, its next high and low water, and its comfort now. */
export const MarkRow = memo(function MarkRow({
  isSelected,
  onPress,
  ...summaryOptions
}: MarkRowProps) {
  const { mark } = summaryOptions;
  const formatter = useFormatter();
  const now = useNow();
  const summary = useMarkSummary(summaryOptions);
  const { conditions } = summary;
  const nextTurns = conditions?.turns
    .filter(turn => turn.time >= now)
    .filter((turn, index, turns) => turn.type !== turns[index - 1]?.type)
    .slice(0, 2)
    .map(turn => describeTurn(turn, conditions.zone, formatter))
    .join(' · ');
  return (
    <ActionPressable
      role='button'
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      feedback='background'
      className={mergeClasses(
        'mb-1 rounded-xl border px-3 py-2.5',
        isSelected ? 'border-primary' : 'border-transparent',
      )}
      onPress={() => onPress(mark)}
    >
      <View className='min-h-7 flex-row flex-wrap items-center gap-x-2'>
        <Text variant='strong' numberOfLines={2} className='grow basis-1/2'>
          {mark.name}
        </Text>
        <CurrentComfort summary={summary} />
      </View>
      <Text variant='detail'>{nextTurns || MARK_KIND_DISPLAY[mark.kind].label}</Text>
      {conditions && <MarkClockNote conditions={conditions} />}
    </ActionPressable>
  );
});
