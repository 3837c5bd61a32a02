import { roundTo } from '~/lib/math';
import { getDailyRangeM } from '~/lib/tideCurve';
import { listDays, MINUTE_MS } from '~/lib/time';
import { getLocalNoon } from '~/lib/timeZone';
import type { CatalogStation } from '~/server/station/stationCatalog';
import { resolveLocalSpan } from '~/server/zone/localSpan';
import { predictTide } from './predictTide';

/** The mean of the daily range over the 365 days from 1 January of `year`. */
export function computeMeanRangeM({ lat, lon, record }: CatalogStation, year: number): number {
  const from = `${year}-01-01`;
  const span = resolveLocalSpan({ lat, lon, from, days: 365 }, Date.parse(from));
  const { heightsM, stepMinutes } = predictTide(record, span.interval).curve;
  const curve = { start: span.interval.start, stepMs: stepMinutes * MINUTE_MS, heightsM };
  // The two padding days have no range, because the curve does not cover their 25 hours.
  const rangesM = listDays(span.days)
    .map(day => getDailyRangeM(curve, getLocalNoon(span.timeZone, day)))
    .filter(rangeM => rangeM !== null);
  return roundTo(rangesM.reduce((sum, rangeM) => sum + rangeM, 0) / rangesM.length, 3);
}
