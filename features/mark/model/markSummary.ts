import type { Station } from '~/contract';
import type { SiteConditions } from '~/features/forecast';

/** What a list shows of today at a mark. */
export interface MarkSummary {
  conditions: SiteConditions | null;
  station: Station | undefined;
  /** The forecast's caveat: `null` if it has none, and `undefined` until there is a forecast. */
  notice: string | null | undefined;
  hasTidesFailed: boolean;
}
