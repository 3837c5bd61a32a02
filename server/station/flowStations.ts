import { stations, type Station as StationRecord } from '@neaps/tide-database';
import { normalizeDegrees } from '~/lib/geo';
import { roundTo } from '~/lib/math';
import { createStationCatalog } from './stationCatalog';

function isUsableFlowStation({ id, kind, current }: StationRecord): boolean {
  // An id with `@` is a deeper bin of a station that is also listed at its shallowest.
  const isShallowestBin = !id.includes('@');
  const hasDirection = (current?.flood_direction ?? current?.ebb_direction) !== undefined;
  return kind === 'current' && id.startsWith('noaa/') && isShallowestBin && hasDirection;
}

export const flowCatalog = createStationCatalog(stations.filter(isUsableFlowStation));

function resolveDirection(ownDeg: number | undefined, oppositeDeg: number | undefined): number {
  if (ownDeg !== undefined) return roundTo(ownDeg, 1);
  if (oppositeDeg !== undefined) return roundTo(normalizeDegrees(oppositeDeg + 180), 1);
  throw new RangeError('a flow station needs flood_direction or ebb_direction');
}

export function getFlowDirections({ current }: StationRecord): {
  floodDirDeg: number;
  ebbDirDeg: number;
} {
  return {
    floodDirDeg: resolveDirection(current?.flood_direction, current?.ebb_direction),
    ebbDirDeg: resolveDirection(current?.ebb_direction, current?.flood_direction),
  };
}
