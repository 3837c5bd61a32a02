import type { Area } from '~/features/coverage';
import type { Month } from './season';

/** What "here" and "now" mean in the guide. */
export interface GuideLocation {
  /** `null` at an uncovered mark, and with neither a mark nor a browsed area. */
  area: Area | null;
  /** `null` while an area is browsed, and with no marks. */
  markName: string | null;
  currentMonth: Month;
}
