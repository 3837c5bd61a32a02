export * from './components/ComparisonList';
export * from './components/PlannerLock';
export * from './components/PlannerSetup';
export * from './components/PlanOverview';
export { plannerPrefsTable } from './store/prefsStore';
export * from './store/windowsTable';
export type { TimelineSession } from './util/toTimelineSession';
