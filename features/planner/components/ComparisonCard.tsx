import { View } from 'react-native';
import { PressableCard, Skeleton, Text, TextColumn } from '~/components/ui';
import { WorstComfortBadge } from '~/features/conditions';
import { useFormatter } from '~/features/settings';
import { formatCount, joinDetails } from '~/lib/text';
import type { MarkComparison } from '../model/comparison';
import { FILL_LABELS } from '../model/plannerDay';
import { toTimelineSession, type TimelineSession } from '../util/toTimelineSession';
import { ComparisonStats } from './ComparisonStats';
import { FillRing } from './FillRing';
import { SiteNote } from './SiteNote';

const RING_SIZE = 28;
/** With less room than this for the name, the comfort badge moves under it. */
const MIN_NAME_WIDTH = 96;

function describeFill({ plannerDay, isLoading }: MarkComparison): string {
  if (!plannerDay || plannerDay.fill === 'unknown')
    return isLoading ? 'Loading…' : FILL_LABELS.unknown;
  const { fill, matchingHours, hours } = plannerDay;
  return `${FILL_LABELS[fill]}, ${matchingHours.length} of ${formatCount(hours.length, 'hour')}`;
}

export interface ComparisonCardProps {
  comparison: MarkComparison;
  onOpenSession: (markId: string, session: TimelineSession) => void;
}

export function ComparisonCard({ comparison, onOpenSession }: ComparisonCardProps) {
  const { mark, distanceKm, hours, isLoading, plannerDay, replies, zone } = comparison;
  const { describeDistance } = useFormatter();
  const hasData = zone !== null && plannerDay !== null;

  function openSession() {
    if (hasData) onOpenSession(mark.id, toTimelineSession(plannerDay.day, zone, plannerDay));
  }

  return (
    <PressableCard
      disabled={!hasData}
      accessibilityHint='Opens the timeline'
      className='gap-2 py-3'
      onPress={openSession}
    >
      <View className='flex-row flex-wrap items-center gap-x-3 gap-y-1'>
        <FillRing
          fill={plannerDay?.fill ?? 'unknown'}
          fraction={plannerDay?.fraction ?? 0}
          size={RING_SIZE}
        />
        <TextColumn minWidth={MIN_NAME_WIDTH}>
          <Text variant='strong'>{mark.name}</Text>
          <Text variant='detail'>
            {joinDetails([
              describeFill(comparison),
              distanceKm > 0 && describeDistance(distanceKm),
            ])}
          </Text>
        </TextColumn>
        <WorstComfortBadge hours={hours} />
      </View>
      {isLoading && <Skeleton className='h-24' />}
      {!isLoading && hasData && (
        <>
          <ComparisonStats comparison={comparison} zone={zone} />
          <SiteNote site={mark} tides={replies.tides} zone={zone} days={[plannerDay]} />
        </>
      )}
    </PressableCard>
  );
}
