import type { FlowReply } from '~/contract';
import { listFlowSlacks, listTurnSlacks, type TideTurn } from '~/features/conditions';
import type { Interval } from '~/lib/time';
import { NO_FLOW_STATION, type Site } from '../model/site';
import { usesFlowSlacks } from './stationRules';

export interface SlackSeries {
  /** In order of time. */
  slacks: Interval[];
  /** Slack is unknown outside this: a flow reply can be missing, or shorter than the tides. */
  coverage: Interval;
}

const ALL_TIME: Interval = { start: -Infinity, end: Infinity };
const UNKNOWN_SERIES: SlackSeries = { slacks: [], coverage: { start: 0, end: 0 } };

/** Slack from `flowSlacks` if the site's flow station decides it, and otherwise from `turns`. */
export function buildSlackSeries(
  site: Site,
  flow: FlowReply | undefined,
  { turns, flowSlacks }: { turns: TideTurn[]; flowSlacks: number[] },
): SlackSeries {
  if (!flow && site.flowStationId !== NO_FLOW_STATION) return UNKNOWN_SERIES;
  if (!flow || !usesFlowSlacks(site, flow)) {
    return { slacks: listTurnSlacks(turns), coverage: ALL_TIME };
  }
  const firstEvent = flow.events[0];
  const lastEvent = flow.events.at(-1);
  if (!firstEvent || !lastEvent) return UNKNOWN_SERIES;
  return {
    slacks: listFlowSlacks(flowSlacks),
    coverage: { start: Date.parse(firstEvent.time), end: Date.parse(lastEvent.time) },
  };
}
