import { ComfortBadge } from '~/features/conditions';
import type { SiteConditions } from '~/features/forecast';
import { useNow } from '~/hooks/useNow';
import { containsTime } from '~/lib/time';

export function CurrentComfort({ conditions }: { conditions: SiteConditions }) {
  const now = useNow();
  const hour = conditions.days[0]?.hours.find(candidate => containsTime(candidate, now));
  if (!hour?.comfort) return null;
  return <ComfortBadge rating={hour.comfort.rating} windAgainstTide={hour.windAgainstTide} />;
}
