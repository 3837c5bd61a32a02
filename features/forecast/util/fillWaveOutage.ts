import type { ForecastReply } from '~/contract';
import { removeDuplicateCredits } from './removeDuplicateCredits';

function fillMissingWaves(reply: ForecastReply, olderReply: ForecastReply): ForecastReply {
  const olderHoursByTime = new Map(olderReply.hours.map(hour => [hour.time, hour]));
  const hours = reply.hours.map(hour => {
    const { swellM, swellPeriodS, swellDirDeg, seaTempC } = olderHoursByTime.get(hour.time) ?? hour;
    if (hour.swellM !== null || swellM === null) return hour;
    return { ...hour, swellM, swellPeriodS, swellDirDeg, seaTempC };
  });
  if (hours.every((hour, index) => hour === reply.hours[index])) return reply;

  const credits = removeDuplicateCredits([...reply.credits, ...olderReply.credits]);
  return { ...reply, hours, credits, fetchedAt: olderReply.fetchedAt };
}

/**
 * Gives each hour that lost its waves to an outage the newest cached ones, so that a rough sea is
 * not rated on wind alone. The result has the age of the oldest waves used.
 */
export async function fillWaveOutage(
  reply: ForecastReply,
  readCachedReplies: () => Promise<ForecastReply[]>,
): Promise<ForecastReply> {
  if (!reply.hasWaveOutage) return reply;
  return (await readCachedReplies())
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))
    .reduce(fillMissingWaves, reply);
}
