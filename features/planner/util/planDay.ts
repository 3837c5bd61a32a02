import { meetsWish, type Wish } from '~/features/conditions';
import type { Fill, PlannerDay, WindowDay } from '../model/plannerDay';

/** The inclusive lower limit of `most`. */
const MOST_FRACTION = 0.6;

function classifyFill(fraction: number): Fill {
  if (fraction === 1) return 'whole';
  if (fraction >= MOST_FRACTION) return 'most';
  return fraction > 0 ? 'part' : 'none';
}

export function dependsOnTide({ tide, tideSize }: Wish): boolean {
  return tide !== undefined || tideSize !== undefined;
}

function hasDataForWish({ hasData }: WindowDay, wish: Wish): boolean {
  // Beyond both replies the zone's offset is unknown, and so are the window's instants.
  if (!hasData.tide && !hasData.light) return false;
  if (wish.lights && !hasData.light) return false;
  if (dependsOnTide(wish) && !hasData.tide) return false;
  const dependsOnSlack = wish.tide?.kind === 'state' && wish.tide.state === 'slack';
  return !dependsOnSlack || hasData.slack;
}

/** Hours that ended by `now` count towards the window, and never match. */
export function planDay(windowDay: WindowDay, wish: Wish, now: number): PlannerDay {
  if (!hasDataForWish(windowDay, wish)) {
    return { ...windowDay, matchingHours: [], fraction: 0, fill: 'unknown' };
  }
  const matchingHours = windowDay.hours.filter(hour => hour.end > now && meetsWish(hour, wish));
  const fraction = matchingHours.length / windowDay.hours.length;
  return { ...windowDay, matchingHours, fraction, fill: classifyFill(fraction) };
}

export function isMatch({ matchingHours }: PlannerDay): boolean {
  return matchingHours.length > 0;
}
