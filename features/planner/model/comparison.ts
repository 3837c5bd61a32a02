import type { MarkHour } from '~/features/conditions';
import type { Replies } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import type { TimeZone } from '~/lib/timeZone';
import type { PlannerDay } from './plannerDay';

export const MAX_COMPARED_MARKS = 20;

export type ComparisonOrder = 'distance' | 'fill' | 'wind' | 'swell';

/** One mark's conditions during the compared window. */
export interface MarkComparison {
  mark: Mark;
  /** From the selected mark. */
  distanceKm: number;
  replies: Partial<Replies>;
  isLoading: boolean;
  /** `null`, like `plannerDay`, until a reply for the mark has arrived. */
  zone: TimeZone | null;
  plannerDay: PlannerDay | null;
  /** The window's hours that have not ended, or all of them once the window has. */
  hours: MarkHour[];
}
