import type { Station } from '~/contract';
import type { Formatter } from '~/lib/format';
import { TIDE_WARNING_DISTANCE_KM } from '../model/site';

/** "Penarth, 7.6 km". */
export function describeStation(station: Station, formatter: Formatter): string {
  return `${station.name}, ${formatter.formatDistance(station.distanceKm)}`;
}

export function isDistantStation(station: Station): boolean {
  return station.distanceKm > TIDE_WARNING_DISTANCE_KM;
}

/** As `describeStation`, with the warning that a distant station needs. */
export function describeTideStation(station: Station, formatter: Formatter): string {
  const description = describeStation(station, formatter);
  return isDistantStation(station) ? `${description}, tides may differ` : description;
}
