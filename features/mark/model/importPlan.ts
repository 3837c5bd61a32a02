import type { Waypoint } from './waypoint';

export const SKIP_REASONS = ['invalid', 'alreadySaved', 'repeated', 'notChosen'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];
export type SkipCounts = Record<SkipReason, number>;

export interface ImportPlan {
  /** Those that would be added, in the file's order. */
  waypoints: Waypoint[];
  truncatedCount: number;
  skipCounts: SkipCounts;
}

export interface ImportReport {
  addedCount: number;
  skipCounts: SkipCounts;
}
