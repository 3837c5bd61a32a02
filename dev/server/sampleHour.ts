import { normalizeDegrees, type Position } from '~/lib/geo';
import { clamp, roundTo } from '~/lib/math';
import { HOUR_MS } from '~/lib/time';
import { KNOTS_PER_METRE_PER_SECOND } from '~/lib/units';
import type { WeatherField } from '~/server/forecast/weatherSource';
import { getNoise, getRandomFraction } from './noise';
import { getDiurnalCycle, getMeanAirTempC, getSeaTempC } from './sampleClimate';

export type SampleHour = Record<WeatherField, number | null>;

/** Under two days, so that the free tier's span holds both a calm and a front. */
const FRONT_PERIOD_HOURS = 43;
const FRONTS_PER_GALE = 6;

const CHANNELS = { front: 0, wind: 1, gust: 2, direction: 3, cloud: 4, rain: 5, swell: 6, air: 7 };

/** Hours on a clock that runs ahead to the west, so that fronts travel east. */
function getWeatherHour({ lat, lon }: Position, time: number): number {
  return time / HOUR_MS - 1.5 * lon + 0.7 * lat;
}

/** 0 in the calm between fronts, about 0.6 as a front passes, and 1 at the height of a gale. */
export function getStorminess(position: Position, time: number): number {
  const cycle = getWeatherHour(position, time) / FRONT_PERIOD_HOURS;
  const frontIndex = Math.floor(cycle);
  const isGale = frontIndex % FRONTS_PER_GALE === 0;
  const strength = isGale ? 1 : 0.56 + 0.14 * getRandomFraction(CHANNELS.front, frontIndex);
  return strength * Math.sin(Math.PI * (cycle - frontIndex)) ** 4;
}

/** Cloud runs ahead of a front, the wind veers through it, and the sea builds behind it. */
export function getSampleHour(
  position: Position,
  time: number,
  getStorminessAt: (time: number) => number,
): SampleHour {
  const getVariation = (channel: keyof typeof CHANNELS, periodHours: number) =>
    getNoise(CHANNELS[channel], getWeatherHour(position, time) / periodHours);
  const storminess = getStorminessAt(time);
  const upcoming = getStorminessAt(time + 3 * HOUR_MS);
  const recent = getStorminessAt(time - 3 * HOUR_MS);
  const diurnalCycle = getDiurnalCycle(position, time);

  const windKn = 5 + 32 * storminess + 1.8 * getVariation('wind', 4) + diurnalCycle;
  const gustKn = windKn * (1.3 + 0.1 * getVariation('gust', 2));
  const windDirDeg = 250 + 130 * (recent - upcoming) + 70 * getVariation('direction', 30);
  const cloudPct = clamp(15 + 150 * upcoming + 30 * getVariation('cloud', 5), 0, 100);
  const rainPotential = (storminess + upcoming) / 2 + 0.12 * getVariation('rain', 2);
  const diurnalSwingC = 3 - 0.02 * cloudPct;
  const tempAnomalyC = diurnalSwingC * diurnalCycle + 2 * getVariation('air', 40);

  return {
    cloudPct: Math.round(cloudPct),
    rainMm: roundTo(Math.max(0, 6 * (rainPotential - 0.42)), 1),
    rainProbPct: Math.round(clamp(190 * (rainPotential - 0.12), 0, 100)),
    tempC: roundTo(getMeanAirTempC(position, time) + tempAnomalyC, 1),
    windMs: windKn / KNOTS_PER_METRE_PER_SECOND,
    gustMs: gustKn / KNOTS_PER_METRE_PER_SECOND,
    windDirDeg: Math.round(normalizeDegrees(windDirDeg)),
    swellM: 0.45 + 0.15 * getVariation('swell', 20) + 0.8 * recent + 2.8 * recent ** 2,
    swellPeriodS: roundTo(7 + 1.5 * getVariation('swell', 33) + 3 * recent, 1),
    swellDirDeg: Math.round(normalizeDegrees(255 + 35 * getVariation('direction', 70))),
    seaTempC: roundTo(getSeaTempC(position, time), 1),
    pressureHpa: roundTo(
      1021 - 9 * (recent + storminess + upcoming) + 5 * getVariation('air', 60),
      1,
    ),
  };
}
