export { refreshSubscription } from './api/subscription';
export * from './components/CheckoutPanel';
export * from './components/SubscriptionCard';
export * from './components/SubscriptionSync';
export * from './components/TierComparison';
export * from './components/TrialNotice';
export * from './components/UpgradeHeadline';
export * from './hooks/useTierLimits';
export * from './model/tier';
