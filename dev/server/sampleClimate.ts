import { RADIANS_PER_DEGREE, type Position } from '~/lib/geo';
import { DAY_MS } from '~/lib/time';

const DAYS_PER_YEAR = 365.2425;

/** Days of the year in the northern hemisphere. The sea lags the air by a month. */
const WARMEST_DAY = { air: 205, sea: 235 };

const SEA_FREEZING_POINT_C = -1.8;

function getSeasonalTempC(lat: number, time: number, warmestDay: number, swingC: number): number {
  const latitudeSine = Math.sin(lat * RADIANS_PER_DEGREE);
  const annualMeanC = 28 - 27 * latitudeSine ** 2;
  const season = Math.cos((2 * Math.PI * (time / DAY_MS - warmestDay)) / DAYS_PER_YEAR);
  // The sine's sign reverses the seasons south of the equator.
  return annualMeanC + swingC * latitudeSine * season;
}

export function getMeanAirTempC({ lat }: Position, time: number): number {
  return getSeasonalTempC(lat, time, WARMEST_DAY.air, 8);
}

export function getSeaTempC({ lat }: Position, time: number): number {
  return Math.max(SEA_FREEZING_POINT_C, getSeasonalTempC(lat, time, WARMEST_DAY.sea, 5.5) + 0.5);
}

/** 1 at 15:00 solar time and -1 at 03:00. */
export function getDiurnalCycle({ lon }: Position, time: number): number {
  return Math.cos(2 * Math.PI * (time / DAY_MS + lon / 360 - 15 / 24));
}
