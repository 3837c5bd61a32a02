import type { FlowReply, TidesReply } from '~/contract';
import {
  MAX_DEFAULT_SLACK_DISTANCE_KM,
  MAX_DEFAULT_TIDE_DISTANCE_KM,
  NO_FLOW_STATION,
  type Site,
} from '../model/site';

export function usesTides(site: Site, { station }: TidesReply): boolean {
  return site.tideStationId !== undefined || station.distanceKm <= MAX_DEFAULT_TIDE_DISTANCE_KM;
}

export function usesFlow(site: Site, { station }: FlowReply): boolean {
  return station !== null && site.flowStationId !== NO_FLOW_STATION;
}

export function usesFlowSlacks(site: Site, flow: FlowReply): boolean {
  if (!flow.station || !usesFlow(site, flow)) return false;
  return (
    site.flowStationId !== undefined || flow.station.distanceKm <= MAX_DEFAULT_SLACK_DISTANCE_KM
  );
}
