import { formatCount } from '~/lib/text';
import {
  SKIP_REASONS,
  type ImportReport,
  type SkipCounts,
  type SkipReason,
} from '../../model/importPlan';

const SKIP_PHRASES: Record<SkipReason, [singular: string, plural: string]> = {
  invalid: ['waypoint has no valid position', 'waypoints have no valid position'],
  alreadySaved: ['waypoint is already in your marks', 'waypoints are already in your marks'],
  repeated: ['waypoint repeats another in the file', 'waypoints repeat others in the file'],
  notChosen: ['waypoint wasn’t chosen', 'waypoints weren’t chosen'],
};

/** "5 marks added, 1 skipped". */
export function describeImport({ addedCount, skipCounts }: ImportReport): string {
  const skippedCount = SKIP_REASONS.reduce((sum, reason) => sum + skipCounts[reason], 0);
  const added = `${formatCount(addedCount, 'mark')} added`;
  if (skippedCount === 0) return added;
  return `${added}, ${formatCount(skippedCount, 'skipped', 'skipped')}`;
}

/** A sentence for each reason that applies. */
export function describeSkips(skipCounts: SkipCounts): string[] {
  return SKIP_REASONS.filter(reason => skipCounts[reason] > 0).map(
    reason => `${formatCount(skipCounts[reason], ...SKIP_PHRASES[reason])}.`,
  );
}
