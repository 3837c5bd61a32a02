import { LRUCache } from 'lru-cache';
import type { Position } from '~/lib/geo';
import { DAY_MS } from '~/lib/time';
import type { Weather, WeatherSource } from '~/server/forecast/weatherSource';
import type { Clock } from '~/server/http/endpoint';

interface WeatherEntry {
  weather: Weather;
  /** When to ask the provider again. The entry outlives this as the last good forecast. */
  refreshAt: number;
  /** The provider's `Last-Modified` header, for a conditional request. */
  lastModified?: string;
}

type FetchEntry = (cell: Position, previous?: WeatherEntry) => Promise<WeatherEntry | null>;

/** At most 16 kB each. */
const MAX_CELL_COUNT = 1500;

/** Past this age, a fresh forecast from the fallback is worth more than the last good one. */
const MAX_AGE_MS = 2 * DAY_MS;

/**
 * Caches a provider by cell. Concurrent requests for one cell share one call, and a failed refresh
 * gives the last good forecast with its original `fetchedAt`.
 */
export function createCachedWeatherSource(getNow: Clock, fetchEntry: FetchEntry): WeatherSource {
  const entries = new LRUCache<string, WeatherEntry>({ max: MAX_CELL_COUNT });
  const pendingRefreshes = new Map<string, Promise<Weather | null>>();

  async function refreshCell(key: string, cell: Position): Promise<Weather | null> {
    const previous = entries.get(key);
    const entry = (await fetchEntry(cell, previous)) ?? previous;
    if (!entry || getNow() - entry.weather.fetchedAt > MAX_AGE_MS) return null;
    entries.set(key, entry);
    return entry.weather;
  }

  return {
    async getWeather(cell) {
      const key = `${cell.lat},${cell.lon}`;
      const entry = entries.get(key);
      if (entry && getNow() < entry.refreshAt) return entry.weather;

      const refresh =
        pendingRefreshes.get(key) ??
        refreshCell(key, cell).finally(() => pendingRefreshes.delete(key));
      pendingRefreshes.set(key, refresh);
      return refresh;
    },
  };
}
