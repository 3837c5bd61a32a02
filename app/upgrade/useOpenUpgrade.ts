import { useCallback } from 'react';
import type { UpgradeReason } from '~/features/plus';
import { useRootNavigation } from '../navigation/useRootNavigation';

/** Kept outside the route's params, which React Navigation needs to be serialisable. */
let pendingAction: (() => void) | undefined;

/** Carries on with what the angler was doing when Upgrade opened. */
export function runPendingAction(): void {
  const action = pendingAction;
  pendingAction = undefined;
  action?.();
}

function setPendingAction(action: (() => void) | undefined): void {
  pendingAction = action;
}

/** Opens Upgrade on `reason`. `onUpgraded` runs after a purchase or restore, once it has closed. */
export function useOpenUpgrade(): (reason?: UpgradeReason, onUpgraded?: () => void) => void {
  const navigation = useRootNavigation();
  return useCallback(
    (reason, onUpgraded) => {
      setPendingAction(onUpgraded);
      navigation.navigate('Upgrade', { reason });
    },
    [navigation],
  );
}
