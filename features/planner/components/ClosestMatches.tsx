import { View } from 'react-native';
import { Button, Heading, Text } from '~/components/ui';
import { useFormatter } from '~/features/settings';
import type { EpochDay } from '~/lib/time';
import type { TimeZone } from '~/lib/timeZone';
import type { MarkPlan } from '../hooks/useMarkPlan';
import { describeMatch } from '../util/describeMatch';
import { toWish } from '../util/toWish';
import { ForecastCaveats } from './ForecastCaveats';
import { MatchCard } from './MatchCard';

function describeEmptyList({ days, knownDayCount }: MarkPlan): string {
  if (days.length === 0) {
    return 'None of your windows falls on these dates. Add a window, or change the trip dates.';
  }
  return knownDayCount < days.length
    ? 'No matches on the days that have data.'
    : 'No matches. Try another preference, or a wider window.';
}

export interface ClosestMatchesProps {
  plan: MarkPlan;
  zone: TimeZone;
  onOpenDay: (day: EpochDay) => void;
  onCompareMarks: () => void;
}

export function ClosestMatches({ plan, zone, onOpenDay, onCompareMarks }: ClosestMatchesProps) {
  const { prefs, closestMatches: matches } = plan;
  const context = { wish: toWish(prefs), zone, formatter: useFormatter() };
  const forecastReply = plan.forecast.replies.forecast;
  const showsWeather = matches.some(match => match.matchingHours.some(hour => hour.comfort));

  return (
    <View className='gap-2'>
      <View className='flex-row flex-wrap items-center justify-between'>
        <Heading className='shrink'>Closest matches</Heading>
        <Button
          variant='plain'
          size='compact'
          label='Compare marks'
          className='px-1'
          onPress={onCompareMarks}
        />
      </View>
      {showsWeather && forecastReply && <ForecastCaveats forecasts={[forecastReply]} />}
      {matches.length === 0 ? (
        <Text variant='detail'>{describeEmptyList(plan)}</Text>
      ) : (
        <View role='list' aria-label='Closest matches' className='gap-2'>
          {matches.map(match => (
            <MatchCard
              key={match.day}
              mark={plan.mark}
              match={match}
              description={describeMatch(match, context)}
              showMoon={prefs.showMoon}
              onOpen={() => onOpenDay(match.day)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
