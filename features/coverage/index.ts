export * from './api/areas';
export * from './api/findArea';
export * from './components/CoverageList';
export * from './components/NotCoveredState';
export type { Area } from './model/area';
export * from './util/getCountryQualifier';
export * from './util/sortAreasByDistance';
