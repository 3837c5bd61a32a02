import { TIER_LIMITS, type TierLimits, type UpgradeReason } from './tier';

const { free, plus } = TIER_LIMITS;

export interface Headline {
  title: string;
  message: string;
}

export const GENERAL_HEADLINE: Headline = {
  title: 'Plan further ahead',
  message: 'Find the days when tide, light and wind come together, at every mark you fish.',
};

export const REASON_HEADLINES: Record<UpgradeReason, Headline> = {
  maxMarks: {
    title: `You’ve used your ${free.maxMarks} free marks`,
    message: 'Plus keeps as many as you like, at home and abroad.',
  },
  maxStars: {
    title: `You’ve used your ${free.maxStars} free stars`,
    message: 'Plus lets you star every fish you’re after.',
  },
  forecastDays: {
    title: `See up to ${plus.forecastDays} days ahead`,
    message: 'Free covers today and tomorrow. Plus shows the weekend, and the one after.',
  },
  hasPlanner: {
    title: 'The planner is part of Plus',
    message: 'Say when you can fish, and see which days suit you over the next six months.',
  },
  hasAllMonths: {
    title: 'See the whole year’s fishing',
    message: 'Free shows this month. Plus shows where and when each fish is at its best.',
  },
};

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
