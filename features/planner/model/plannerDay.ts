import type { MarkDay, MarkHour } from '~/features/conditions';
import type { EpochDay, Interval } from '~/lib/time';

/** `unknown` means that data which the wish depends on is missing. */
export type Fill = 'whole' | 'most' | 'part' | 'none' | 'unknown';

export const FILL_LABELS: Record<Fill, string> = {
  whole: 'Whole',
  most: 'Most',
  part: 'Part',
  none: 'None',
  unknown: 'No data',
};

/** The hours of the windows that start on one day. It does not depend on the wish. */
export interface WindowDay {
  day: EpochDay;
  /** In order of time, each once. Never empty. */
  hours: MarkHour[];
  /** The windows' own times, merged and in order. They can start or end within an hour. */
  intervals: Interval[];
  /** The day itself, and the next if a window runs past midnight. */
  markDays: MarkDay[];
  /** Whether each kind of data covers all of `hours`. */
  hasData: { tide: boolean; light: boolean; slack: boolean };
}

export interface PlannerDay extends WindowDay {
  matchingHours: MarkHour[];
  /** `matchingHours` as a share of `hours`, from 0 to 1. */
  fraction: number;
  fill: Fill;
}
