import { getTierLimits, TierLimitError } from '~/features/plus';

export function assertPlannerAccess(): void {
  if (!getTierLimits().hasPlanner) throw new TierLimitError('hasPlanner');
}
