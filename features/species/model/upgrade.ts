import type { UpgradeReason } from '~/features/plus';

/** A screen's callback that opens Upgrade. `onUpgraded` resumes the action after a purchase. */
export type OpenUpgrade = (reason: UpgradeReason, onUpgraded?: () => void) => void;
