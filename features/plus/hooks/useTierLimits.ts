import { getSettings, useSetting } from '~/features/settings';
import { TIER_LIMITS, type TierLimits } from '../model/tier';

function selectLimits(isPlus: boolean): TierLimits {
  return isPlus ? TIER_LIMITS.plus : TIER_LIMITS.free;
}

export function getTierLimits(): TierLimits {
  return selectLimits(getSettings().plus);
}

export function useTierLimits(): TierLimits {
  return selectLimits(useSetting('plus'));
}
