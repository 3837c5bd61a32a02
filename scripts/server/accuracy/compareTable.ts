import { flowReplySchema } from '~/contract/flow';
import { tidesReplySchema } from '~/contract/tides';
import { HOUR_MS, MINUTE_MS, toEpochDay, toIsoDate } from '~/lib/time';
import { createFlowEndpoint } from '~/server/flow/flowEndpoint';
import { getStationRecord } from '~/server/station/stationCatalog';
import { getChartDatum } from '~/server/tides/chartDatum';
import { createTidesEndpoint } from '~/server/tides/tidesEndpoint';
import type { PublishedTable } from './publishedTables';

/** `value` is centimetres for a tide and knots for a current. */
interface ComparableEvent {
  time: number;
  type: string;
  value: number;
}

export interface Comparison {
  table: PublishedTable;
  distanceKm: number | undefined;
  /** Predicted minus published, for each matched event. */
  timeErrorsMin: number[];
  /** The same for heights and peak speeds. */
  valueErrors: number[];
  missingCount: number;
  extraCount: number;
}

/** Under half the gap between two high waters, so that a match is unambiguous. */
const MATCH_WINDOW_MS = 4 * HOUR_MS;

function toComparable(event: PublishedTable['events'][number], datumM = 0): ComparableEvent {
  const value = 'heightM' in event ? 100 * (event.heightM - datumM) : event.speedKn;
  return { time: Date.parse(event.time), type: event.type, value };
}

/** Queries by position, as the app does, so that the choice of station is measured too. */
async function predictEvents(table: PublishedTable, start: number, end: number) {
  const firstDay = toEpochDay(start);
  const parameters = {
    lat: [String(table.lat)],
    lon: [String(table.lon)],
    from: [toIsoDate(firstDay)],
    days: [String(toEpochDay(end) - firstDay + 1)],
  };
  const createEndpoint = table.kind === 'tide' ? createTidesEndpoint : createFlowEndpoint;
  const replySchema = table.kind === 'tide' ? tidesReplySchema : flowReplySchema;
  const { reply } = await createEndpoint(Date.now).handleRequest(parameters);
  const { station, events } = replySchema.parse(reply);
  const datumM =
    station && table.datum === 'MSL'
      ? getChartDatum(getStationRecord(station.id)).meanSeaLevelM
      : 0;
  return { station, predicted: events.map(event => toComparable(event, datumM)) };
}

/** Pairs events of the same type one to one, closest first. */
function matchEvents(published: ComparableEvent[], predicted: ComparableEvent[]) {
  const matchedEvents = new Set<ComparableEvent>();
  const pairs = published
    .flatMap(expected =>
      predicted
        .map(actual => ({ expected, actual, gapMs: Math.abs(actual.time - expected.time) }))
        .filter(({ actual, gapMs }) => actual.type === expected.type && gapMs <= MATCH_WINDOW_MS),
    )
    .sort((first, second) => first.gapMs - second.gapMs)
    .filter(({ expected, actual }) => {
      if (matchedEvents.has(expected) || matchedEvents.has(actual)) return false;
      matchedEvents.add(expected).add(actual);
      return true;
    });
  return { pairs, unmatchedPredictions: predicted.filter(event => !matchedEvents.has(event)) };
}

export async function compareTable(table: PublishedTable): Promise<Comparison> {
  const published = table.events.map(event => toComparable(event));
  const start = Math.min(...published.map(event => event.time));
  const end = Math.max(...published.map(event => event.time));
  const { station, predicted } = await predictEvents(table, start, end);
  const { pairs, unmatchedPredictions } = matchEvents(published, predicted);
  return {
    table,
    distanceKm: station?.distanceKm,
    timeErrorsMin: pairs.map(({ expected, actual }) => (actual.time - expected.time) / MINUTE_MS),
    valueErrors: pairs
      .filter(({ expected }) => expected.type !== 'slack')
      .map(({ expected, actual }) => actual.value - expected.value),
    missingCount: published.length - pairs.length,
    extraCount: unmatchedPredictions.filter(({ time }) => time >= start && time <= end).length,
  };
}
