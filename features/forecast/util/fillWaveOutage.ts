import type { ForecastReply } from '~/contract';
import { removeDuplicateCredits } from './removeDuplicateCredits';

/**
 * A reply that lost its waves to an outage keeps those of the cached reply, so that a rough sea is
 * not rated on wind alone. It then has the cached reply's age.
 */
export function fillWaveOutage(reply: ForecastReply, cachedReply: ForecastReply): ForecastReply {
  if (!reply.hasWaveOutage) return reply;

  const hoursWithWaves = cachedReply.hours.filter(hour => hour.swellM !== null);
  const cachedHoursByTime = new Map(hoursWithWaves.map(hour => [hour.time, hour]));
  if (!reply.hours.some(hour => cachedHoursByTime.has(hour.time))) return reply;

  const hours = reply.hours.map(hour => {
    const { swellM, swellPeriodS, swellDirDeg, seaTempC } =
      cachedHoursByTime.get(hour.time) ?? hour;
    return { ...hour, swellM, swellPeriodS, swellDirDeg, seaTempC };
  });
  const credits = removeDuplicateCredits([...reply.credits, ...cachedReply.credits]);
  return { ...reply, hours, credits, fetchedAt: cachedReply.fetchedAt };
}
