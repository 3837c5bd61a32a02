import type { Station, TidesReply } from '~/contract';
import type { Formatter } from '~/lib/format';
import type { Replies } from '../model/endpoint';
import { TIDE_WARNING_DISTANCE_KM, type Site } from '../model/site';
import { usesFlow, usesTides } from './stationRules';

/** "Penarth, 7.6 km". */
export function describeStation(station: Station, formatter: Formatter): string {
  return `${station.name}, ${formatter.describeDistance(station.distanceKm)}`;
}

export function isDistantStation(station: Station): boolean {
  return station.distanceKm > TIDE_WARNING_DISTANCE_KM;
}

/** As `describeStation`, with the warning that a distant station needs. */
export function describeTideStation(station: Station, formatter: Formatter): string {
  const description = describeStation(station, formatter);
  return isDistantStation(station) ? `${description}, tides may differ` : description;
}

/** "Tides: Penarth, 7.6 km". A station that is too far away to be used is only named. */
export function describeTideSource(site: Site, tides: TidesReply, formatter: Formatter): string {
  const label = usesTides(site, tides) ? 'Tides' : 'Nearest station';
  return `${label}: ${describeTideStation(tides.station, formatter)}`;
}

/** A line for the tide station, and a second for the flow station if one is in use. */
export function describeStations(
  site: Site,
  { tides, flow }: Partial<Replies>,
  formatter: Formatter,
): string[] {
  const lines: string[] = [];
  if (tides) lines.push(describeTideSource(site, tides, formatter));
  if (flow?.station && usesFlow(site, flow))
    lines.push(`Flow: ${describeStation(flow.station, formatter)}`);
  return lines;
}
