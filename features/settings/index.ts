export * from './components/FormatterProvider';
export { useFormatter } from './hooks/useFormatter';
export * from './model/settings';
export * from './store/settingsStore';
