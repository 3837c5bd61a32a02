export * from './common';
export * from './flow';
export * from './forecast';
export * from './geocode';
export * from './query';
export * from './sunMoon';
export * from './tides';
