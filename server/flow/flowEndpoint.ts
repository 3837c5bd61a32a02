import { flowReplySchema } from '~/contract/flow';
import { MAX_FORECAST_DAYS, SPAN_PADDING_DAYS } from '~/contract/query';
import { listDays } from '~/lib/time';
import { listClockHours } from '~/lib/timeZone';
import { defineEndpoint, type Clock, type Endpoint } from '~/server/http/endpoint';
import { flowCatalog } from '~/server/station/flowStations';
import { createPredictionCache } from '~/server/station/predictionCache';
import { toStationReply } from '~/server/station/stationCatalog';
import { listStationCredits } from '~/server/station/stationCredits';
import { createStationQuerySchema } from '~/server/station/stationQuery';
import { resolveLocalSpan, type LocalSpan } from '~/server/zone/localSpan';
import { predictFlow, type FlowPrediction } from './predictFlow';

/** Beyond this, a station says little about the stream at the mark. */
const MAX_STATION_DISTANCE_KM = 30;

const MAX_SAMPLED_DAYS = MAX_FORECAST_DAYS + 2 * SPAN_PADDING_DAYS;

/** About 9 MB, since a day with hourly samples takes five times the memory of a day of tides. */
const MAX_CACHED_DAYS = 2000;

function listSampleTimes({ days, timeZone }: LocalSpan): number[] {
  return listDays(days)
    .slice(0, MAX_SAMPLED_DAYS)
    .flatMap(day => listClockHours(timeZone, day))
    .map(hour => hour.start);
}

export function createFlowEndpoint(getNow: Clock): Endpoint {
  const cache = createPredictionCache<FlowPrediction>(MAX_CACHED_DAYS);

  return defineEndpoint({
    path: '/flow',
    summary: 'Tidal current at the nearest NOAA station within 30 km',
    querySchema: createStationQuerySchema(flowCatalog),
    replySchema: flowReplySchema,
    handleQuery(query) {
      const span = resolveLocalSpan(query, getNow());
      const { zone, interval, validForMs } = span;
      const nearby = flowCatalog.listNearby(query, MAX_STATION_DISTANCE_KM);
      const station = query.station ? flowCatalog.findById(query.station) : nearby[0];
      if (!station) {
        const reply = { zone, credits: [], station: null, nearby: [], samples: [], events: [] };
        return { reply, validForMs };
      }

      const { id, record } = station;
      const reply = {
        zone,
        credits: listStationCredits(record),
        station: toStationReply(station, query),
        nearby: nearby.map(neighbour => toStationReply(neighbour, query)),
        ...cache.getOrPredict(id, interval, () =>
          predictFlow(record, interval, listSampleTimes(span)),
        ),
      };
      return { reply, validForMs };
    },
  });
}
