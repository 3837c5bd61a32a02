export * from './components/LocationButton';
export * from './components/PinMap';
export * from './components/PlaceSearch';
export * from './hooks/useLocationRequest';
export { COORDINATE_MESSAGES } from './model/coordinateProblem';
export * from './util/formatPosition';
export * from './util/mapRegion';
export * from './util/parseCoordinates';
