import type { ForecastReply, Station } from '~/contract';
import type { SiteConditions } from '~/features/forecast';

/** What a list shows of today at a mark. */
export interface MarkSummary {
  conditions: SiteConditions | null;
  station: Station | undefined;
  forecast: ForecastReply | undefined;
  hasTidesFailed: boolean;
}
