import { MAX_FORECAST_DAYS } from '~/contract';

export interface TierLimits {
  maxMarks: number;
  maxStars: number;
  /** Counted from today at the mark. */
  forecastDays: number;
  hasPlanner: boolean;
  /** Without it, the fish guide shows only the current month. */
  hasAllMonths: boolean;
}

export const TIER_LIMITS: Record<'free' | 'plus', TierLimits> = {
  free: { maxMarks: 3, maxStars: 3, forecastDays: 2, hasPlanner: false, hasAllMonths: false },
  plus: {
    maxMarks: Infinity,
    maxStars: Infinity,
    forecastDays: MAX_FORECAST_DAYS,
    hasPlanner: true,
    hasAllMonths: true,
  },
};

/** The limit that the angler ran into, which Upgrade opens on. */
export type UpgradeReason = keyof TierLimits;

/** Thrown by a write that the current tier does not allow. */
export class TierLimitError extends Error {
  override name = 'TierLimitError';
  readonly reason: UpgradeReason;

  constructor(reason: UpgradeReason) {
    super(`The current tier's "${reason}" limit does not allow this write`);
    this.reason = reason;
  }
}
