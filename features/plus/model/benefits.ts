import type { TierLimits, UpgradeReason } from './tier';

function formatLimit(limit: number): string {
  return limit === Infinity ? 'Unlimited' : String(limit);
}

interface Benefit {
  reason: UpgradeReason;
  label: string;
  /** `null` for a tier that lacks the benefit. */
  describeLimit: (limits: TierLimits) => string | null;
}

export const BENEFITS: Benefit[] = [
  {
    reason: 'forecastDays',
    label: 'Forecast',
    describeLimit: limits => `${limits.forecastDays} days`,
  },
  {
    reason: 'hasPlanner',
    label: 'Planner',
    describeLimit: limits => (limits.hasPlanner ? '6 months' : null),
  },
  { reason: 'maxMarks', label: 'Marks', describeLimit: limits => formatLimit(limits.maxMarks) },
  {
    reason: 'maxStars',
    label: 'Starred fish',
    describeLimit: limits => formatLimit(limits.maxStars),
  },
  {
    reason: 'hasAllMonths',
    label: 'Seasons',
    describeLimit: limits => (limits.hasAllMonths ? 'All year' : 'This month'),
  },
];
