import { z } from 'zod';
import { MINUTES_PER_DAY } from '~/lib/time';

/** Four for each day of the week. */
export const MAX_WINDOW_COUNT = 28;

/** 0 is Sunday, as in `Date.prototype.getDay`. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const SATURDAY_AND_SUNDAY = [6, 0];

const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1, 'Pick at least one day.');
const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

export const windowDraftSchema = z.object({
  weekdays: weekdaysSchema,
  /** Minutes since midnight on the mark's wall clock, like `end`. */
  start: minuteOfDaySchema,
  /** At or before `start`, it falls on the next day. */
  end: minuteOfDaySchema,
});

export const storedWindowSchema = windowDraftSchema.extend({ id: z.string().min(1) });

export type WindowDraft = z.infer<typeof windowDraftSchema>;
export type FishingWindow = z.infer<typeof storedWindowSchema>;

export const WHOLE_DAY_WINDOW: WindowDraft = { weekdays: ALL_WEEKDAYS, start: 0, end: 0 };

export const NEW_WINDOW_DRAFT: WindowDraft = { weekdays: [], start: 6 * 60, end: 10 * 60 };

export const WINDOW_PRESETS: { label: string; draft: WindowDraft }[] = [
  { label: 'Weekends', draft: { weekdays: SATURDAY_AND_SUNDAY, start: 6 * 60, end: 22 * 60 } },
  {
    label: 'Weekday evenings',
    draft: { weekdays: MONDAY_TO_FRIDAY, start: 18 * 60, end: 22 * 60 },
  },
  { label: 'Dawn before work', draft: { weekdays: MONDAY_TO_FRIDAY, start: 5 * 60, end: 8 * 60 } },
];
