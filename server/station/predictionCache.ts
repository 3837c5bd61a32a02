import { LRUCache } from 'lru-cache';
import { DAY_MS, type Interval } from '~/lib/time';

export interface PredictionCache<Prediction> {
  getOrPredict(stationId: string, interval: Interval, predict: () => Prediction): Prediction;
}

/** Keyed by station and not by position, so that all marks near a station share an entry. */
export function createPredictionCache<Prediction extends object>(
  maxDayCount: number,
): PredictionCache<Prediction> {
  const cache = new LRUCache<string, Prediction, () => Prediction>({
    maxSize: maxDayCount,
    memoMethod: (_key, _stale, { context: predict }) => predict(),
  });
  return {
    getOrPredict(stationId, { start, end }, predict) {
      return cache.memo(`${stationId} ${start} ${end}`, {
        context: predict,
        sizeCalculation: () => Math.ceil((end - start) / DAY_MS),
      });
    },
  };
}
