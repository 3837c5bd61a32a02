export * from './hooks/useTierLimits';
export * from './model/tier';
