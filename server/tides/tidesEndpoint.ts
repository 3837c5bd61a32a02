import { tidesReplySchema } from '~/contract/tides';
import { defineEndpoint, type Clock, type Endpoint } from '~/server/http/endpoint';
import { createPredictionCache } from '~/server/station/predictionCache';
import { toStationReply } from '~/server/station/stationCatalog';
import { listStationCredits } from '~/server/station/stationCredits';
import { createStationQuerySchema } from '~/server/station/stationQuery';
import { tideCatalog } from '~/server/station/tideStations';
import { resolveLocalSpan } from '~/server/zone/localSpan';
import { getChartDatum } from './chartDatum';
import { getMeanRangeM } from './meanRange';
import { predictTide, type TidePrediction } from './predictTide';

/** About 11 MB, or 650 predictions of the default span. */
const MAX_CACHED_DAYS = 12_000;

export function createTidesEndpoint(getNow: Clock): Endpoint {
  const cache = createPredictionCache<TidePrediction>(MAX_CACHED_DAYS);

  return defineEndpoint({
    path: '/tides',
    summary: 'High and low water and the tide curve at the nearest station',
    querySchema: createStationQuerySchema(tideCatalog),
    replySchema: tidesReplySchema,
    handleQuery(query) {
      const { zone, interval, validForMs } = resolveLocalSpan(query, getNow());
      const nearby = tideCatalog.listNearby(query);
      const station = query.station ? tideCatalog.findById(query.station) : nearby[0];
      if (!station) throw new RangeError('tideCatalog must not be empty');

      const { id, record } = station;
      const reply = {
        zone,
        credits: listStationCredits(record),
        station: {
          ...toStationReply(station, query),
          datum: getChartDatum(record).name,
          meanRangeM: getMeanRangeM(id),
        },
        nearby: nearby.map(neighbour => toStationReply(neighbour, query)),
        ...cache.getOrPredict(id, interval, () => predictTide(record, interval)),
      };
      return { reply, validForMs };
    },
  });
}
