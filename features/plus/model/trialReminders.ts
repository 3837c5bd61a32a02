import { HOUR_MS } from '~/lib/time';

/** Apple needs a day's notice to cancel a trial, so the first warning comes two days ahead. */
export const TRIAL_WARNING_MS = 48 * HOUR_MS;

export const TRIAL_REMINDERS = [
  {
    id: 'trial-ends-in-48-hours',
    leadTimeMs: TRIAL_WARNING_MS,
    title: 'Your Plus trial ends in 2 days',
    body: 'It then becomes a paid subscription. If Plus isn’t for you, cancel today. Your marks stay either way.',
  },
  {
    id: 'trial-ends-in-24-hours',
    leadTimeMs: 24 * HOUR_MS,
    title: 'Your Plus trial ends in 24 hours',
    body: 'Unless you’ve cancelled, it then becomes a paid subscription. You can manage it in Settings.',
  },
];
