import { LRUCache } from 'lru-cache';
import { DAY_MS, type Interval } from '~/lib/time';

export interface PredictionCache<Prediction> {
  getOrPredict(stationId: string, interval: Interval, predict: () => Prediction): Prediction;
}

/** Keyed by station and not by position, so that all marks near a station share an entry. */
export function createPredictionCache<Prediction extends object>(
  maxDayCount: number,
): PredictionCache<Prediction> {
  const cache = new LRUCache<string, Prediction>({ maxSize: maxDayCount });
  return {
    getOrPredict(stationId, { start, end }, predict) {
      const key = `${stationId} ${start} ${end}`;
      const cached = cache.get(key);
      if (cached) return cached;
      const prediction = predict();
      cache.set(key, prediction, { size: Math.ceil((end - start) / DAY_MS) });
      return prediction;
    },
  };
}
