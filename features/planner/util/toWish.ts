import type { TideWish, Wish } from '~/features/conditions';
import type { PlannerPrefs } from '../model/plannerPrefs';

function toTideWish(prefs: PlannerPrefs): TideWish | undefined {
  const { tideMode, tideState, hoursBefore, hoursAfter } = prefs;
  if (tideMode === 'any') return undefined;
  if (tideMode === 'state') return { kind: 'state', state: tideState };
  const turnType = tideMode === 'aroundHW' ? 'HW' : 'LW';
  return { kind: 'aroundTurn', turnType, hoursBefore, hoursAfter };
}

export function toWish(prefs: PlannerPrefs): Wish {
  return {
    tide: toTideWish(prefs),
    lights: prefs.light === 'any' ? undefined : [prefs.light],
    tideSize: prefs.tideSize === 'any' ? undefined : prefs.tideSize,
  };
}
