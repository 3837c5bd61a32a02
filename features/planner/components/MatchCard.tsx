import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';
import { ActionPressable, Card, IconButton, Text } from '~/components/ui';
import { describeMoonPhase, WorstComfortBadge } from '~/features/conditions';
import type { Mark } from '~/features/mark';
import { formatDay } from '~/lib/format';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { FILL_LABELS, type PlannerDay } from '../model/plannerDay';
import { FillRing } from './FillRing';
import { MoonGlyph } from './MoonGlyph';

export interface MatchCardProps {
  mark: Mark;
  match: PlannerDay;
  description: string;
  showMoon: boolean;
  onOpen: () => void;
}

export function MatchCard({ mark, match, description, showMoon, onOpen }: MatchCardProps) {
  const { addToCalendar, isSharing } = useAddToCalendar();
  const { day, fill, fraction, markDays, matchingHours } = match;
  const moonPhase = markDays[0]?.sky?.moonPhase;
  return (
    <Card role='listitem' className='flex-row items-center overflow-hidden p-0 pr-1'>
      <ActionPressable
        role='button'
        accessibilityHint='Opens the timeline'
        className='flex-1 flex-row items-center gap-3 py-3 pl-3'
        onPress={onOpen}
      >
        <FillRing fill={fill} fraction={fraction} label={formatDay(day, 'dayOfMonth')} />
        <View className='flex-1 gap-0.5'>
          <View className='flex-row flex-wrap items-center justify-between gap-1'>
            <Text
              variant='strong'
              className='shrink'
            >{`${formatDay(day, 'short')} · ${FILL_LABELS[fill]}`}</Text>
            <WorstComfortBadge hours={matchingHours} />
          </View>
          <Text variant='detail'>{description}</Text>
          {showMoon && moonPhase !== undefined && (
            <View className='flex-row items-center gap-1.5'>
              <MoonGlyph phase={moonPhase} latitude={mark.lat} />
              <Text variant='caption' className='shrink'>
                {describeMoonPhase(moonPhase)}
              </Text>
            </View>
          )}
        </View>
      </ActionPressable>
      <IconButton
        icon={CalendarPlus}
        label={`Add to calendar: ${formatDay(day, 'long')}`}
        color='primary'
        disabled={isSharing}
        onPress={() => addToCalendar({ mark, match, description })}
      />
    </Card>
  );
}
