import { MAX_FORECAST_DAYS } from '~/contract';
import type { MarkDay } from '~/features/conditions';
import type { EpochDay } from '~/lib/time';

export function overlapsForecast(days: readonly MarkDay[], today: EpochDay): boolean {
  return days.some(({ day }) => day < today + MAX_FORECAST_DAYS);
}
