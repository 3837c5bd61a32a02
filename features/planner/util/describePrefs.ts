import { LIGHT_LABELS, TIDE_SIZE_LABELS, TIDE_STATE_LABELS } from '~/features/conditions';
import { formatDay } from '~/lib/format';
import type { Criterion, PlannerPrefs } from '../model/plannerPrefs';
import type { DaySpan } from '../model/trip';
import { toWish } from './toWish';

function describeTidePreference(prefs: PlannerPrefs): string {
  const { tide } = toWish(prefs);
  if (!tide) return 'Any tide';
  if (tide.kind === 'state') return TIDE_STATE_LABELS[tide.state];
  const { turnType, hoursBefore, hoursAfter } = tide;
  if (hoursBefore === 0 && hoursAfter === 0) return `At ${turnType}`;
  if (hoursBefore === hoursAfter) return `${turnType} ±${hoursBefore} h`;
  if (hoursAfter === 0) return `${hoursBefore} h before ${turnType}`;
  if (hoursBefore === 0) return `${hoursAfter} h after ${turnType}`;
  return `${turnType} −${hoursBefore} to +${hoursAfter} h`;
}

/** The criterion's current value, as in "Dusk", "HW ±2 h" or "Any size". */
export function describeCriterion(criterion: Criterion, prefs: PlannerPrefs): string {
  switch (criterion) {
    case 'tideMode':
      return describeTidePreference(prefs);
    case 'light':
      return prefs.light === 'any' ? 'Any light' : LIGHT_LABELS[prefs.light];
    case 'tideSize':
      return prefs.tideSize === 'any' ? 'Any size' : TIDE_SIZE_LABELS[prefs.tideSize];
  }
}

/** "Sat 9 Oct – Sat 16 Oct". */
export function describeTrip({ firstDay, lastDay }: DaySpan): string {
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  return days.map(day => formatDay(day, 'short')).join(' – ');
}
