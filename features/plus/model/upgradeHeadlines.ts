import { TIER_LIMITS, type UpgradeReason } from './tier';

const { free, plus } = TIER_LIMITS;

interface Headline {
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
