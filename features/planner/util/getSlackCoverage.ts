import type { FlowReply } from '~/contract';
import { NO_FLOW_STATION, usesFlowSlacks, type Site } from '~/features/forecast';
import type { Interval } from '~/lib/time';

const ALL_TIME: Interval = { start: -Infinity, end: Infinity };
const EMPTY_INTERVAL: Interval = { start: 0, end: 0 };

/**
 * When an hour's `isSlack` is reliable. Slack can come from a flow station, and that reply can be
 * missing, or cover fewer days than the tides do.
 */
export function getSlackCoverage(site: Site, flow: FlowReply | undefined): Interval {
  if (!flow) return site.flowStationId === NO_FLOW_STATION ? ALL_TIME : EMPTY_INTERVAL;
  if (!usesFlowSlacks(site, flow)) return ALL_TIME;
  const firstEvent = flow.events[0];
  const lastEvent = flow.events.at(-1);
  if (!firstEvent || !lastEvent) return EMPTY_INTERVAL;
  return { start: Date.parse(firstEvent.time), end: Date.parse(lastEvent.time) };
}
