export * from './api/createEvictingStorage';
export { createReplyCache, type ReplyCache } from './api/replyCache';
export * from './components/CreditList';
export * from './hooks/useReplyCache';
export * from './hooks/useSiteComparison';
export * from './hooks/useSiteForecast';
export * from './hooks/useUtcToday';
export {
  FORECAST_MAX_AGE_MS,
  OFFLINE_DAY_COUNT,
  type Endpoint,
  type Replies,
} from './model/endpoint';
export * from './model/site';
export * from './model/siteConditions';
export * from './util/buildSiteConditions';
export * from './util/describeStation';
export * from './util/listCredits';
export { usesFlowSlacks, usesTides } from './util/stationRules';
export * from './components/OutageBanner';
export * from './components/TideTurnRow';
