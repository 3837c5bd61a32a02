import type { MarkDay, SkyDay, TideTurn } from '~/features/conditions';
import type { TideCurve } from '~/lib/tideCurve';
import type { TimeZone } from '~/lib/timeZone';

/** The backend's replies for one site, joined into days of rated hours. */
export interface SiteConditions {
  zone: TimeZone;
  days: MarkDay[];
  hasFlow: boolean;
  /** This member and those after it also cover a day either side of `days`. */
  curve: TideCurve | null;
  turns: TideTurn[];
  flowSlacks: number[];
  skyDays: SkyDay[];
}
