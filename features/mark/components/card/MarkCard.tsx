import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import { CheckIndicator, Icon, IconButton, PressableCard, Text } from '~/components/ui';
import { describeTideStation } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
import { mergeClasses } from '~/lib/mergeClasses';
import { useMarkSummary, type MarkSummaryOptions } from '../../hooks/useMarkSummary';
import type { Mark } from '../../model/mark';
import { MARK_KIND_DISPLAY } from '../../model/markKindChoices';
import { truncateText } from '../../util/markText';
import { CurrentComfort } from './CurrentComfort';
import { TodayTides } from './TodayTides';

/** More than a line holds, and little enough for a screen reader to say with the card. */
const NOTES_PREVIEW_LENGTH = 160;

export interface MarkCardProps extends MarkSummaryOptions {
  /** Makes the card a checkbox. */
  isChecked?: boolean;
  onPress: (mark: Mark) => void;
  onLongPress?: (mark: Mark) => void;
  onOpenMenu: (mark: Mark) => void;
}

export const MarkCard = memo(function MarkCard({
  isChecked,
  onPress,
  onLongPress,
  onOpenMenu,
  ...summaryOptions
}: MarkCardProps) {
  const { mark } = summaryOptions;
  const formatter = useFormatter();
  const summary = useMarkSummary(summaryOptions);
  const kind = MARK_KIND_DISPLAY[mark.kind];
  return (
    <View className='grow'>
      <PressableCard
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        className={mergeClasses('grow gap-2 py-3', isChecked && 'border-primary bg-accent')}
        onPress={() => onPress(mark)}
        onLongPress={onLongPress && (() => onLongPress(mark))}
      >
        <View className='gap-0.5'>
          <View className='flex-row flex-wrap items-start gap-x-2 pr-8'>
            <Text className='max-w-full grow font-bold text-lg'>{mark.name}</Text>
            <CurrentComfort summary={summary} />
          </View>
          <View className='flex-row items-center gap-1.5'>
            <Icon as={kind.icon} color='muted-foreground' size={15} />
            <Text variant='detail' className='flex-1'>
              {kind.label}
              {summary.station && ` · ${describeTideStation(summary.station, formatter)}`}
            </Text>
          </View>
        </View>
        <TodayTides summary={summary} />
        {mark.notes !== undefined && (
          <Text variant='detail' numberOfLines={1}>
            {truncateText(mark.notes, NOTES_PREVIEW_LENGTH)}
          </Text>
        )}
      </PressableCard>
      {isChecked === undefined ? (
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${mark.name}`}
          color='muted-foreground'
          className='absolute right-0.5 top-1'
          onPress={() => onOpenMenu(mark)}
        />
      ) : (
        <View className='pointer-events-none absolute right-3 top-3.5'>
          <CheckIndicator isChecked={isChecked} />
        </View>
      )}
    </View>
  );
});
