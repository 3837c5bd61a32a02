import { WorstComfortBadge } from '~/features/conditions';
import { describeForecastAge, isForecastStale } from '~/features/forecast';
import { useNow } from '~/hooks/useNow';
import { containsTime } from '~/lib/time';
import type { MarkSummary } from '../../model/markSummary';

export function CurrentComfort({ summary: { conditions, forecast } }: { summary: MarkSummary }) {
  const now = useNow();
  const hour = conditions?.days[0]?.hours.find(candidate => containsTime(candidate, now));
  if (!hour || !forecast) return null;

  const age = isForecastStale(forecast, now) ? describeForecastAge(forecast, now) : null;
  return <WorstComfortBadge hours={[hour]} caveat={age} />;
}
