import type { Wish } from '~/features/conditions';
import { usesTides, type Site, type SiteForecast } from '~/features/forecast';
import type { Plan } from './buildPlan';
import { dependsOnTide } from './planDay';

/** Any value but `complete` is the reason that some days of a plan have no data. */
export type DataStatus = 'complete' | 'loading' | 'requestFailed' | 'noTideStation';

export function getDataStatus(
  site: Site,
  {
    conditions,
    replies,
    failedEndpoints,
  }: Pick<SiteForecast, 'conditions' | 'replies' | 'failedEndpoints'>,
  plan: Plan,
  wish: Wish,
): DataStatus {
  if (conditions && plan.knownDayCount === plan.days.length) return 'complete';
  if (dependsOnTide(wish) && replies.tides && !usesTides(site, replies.tides))
    return 'noTideStation';
  return failedEndpoints.some(endpoint => endpoint !== 'forecast') ? 'requestFailed' : 'loading';
}
