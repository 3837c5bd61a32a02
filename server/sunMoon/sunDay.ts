import * as SunCalc from 'suncalc';
import type { SunMoonDay } from '~/contract/sunMoon';
import { RADIANS_PER_DEGREE, type Position } from '~/lib/geo';
import { clamp, roundTo } from '~/lib/math';
import { DAY_MS } from '~/lib/time';
import type { MoonDay } from './moonDay';

export type SunDay = Omit<SunMoonDay, 'date' | keyof MoonDay>;

/** Each iteration divides the error by at least five, from an initial 0.5°. */
const REFRACTION_ITERATION_COUNT = 4;

/** Meeus, Astronomical Algorithms, formula 16.4. Like suncalc, it is constant below the horizon. */
function getRefractionDeg(geometricAltitudeDeg: number): number {
  const altitudeDeg = Math.max(0, geometricAltitudeDeg);
  return 1.02 / Math.tan((altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * RADIANS_PER_DEGREE) / 60;
}

/** suncalc gives only the apparent altitude, so its refraction is removed by iteration. */
function getGeometricAltitudeDeg({ lat, lon }: Position, time: number): number {
  const apparentDeg = SunCalc.getPosition(new Date(time), lat, lon).altitude;
  let geometricDeg = apparentDeg;
  for (let iteration = 0; iteration < REFRACTION_ITERATION_COUNT; iteration += 1) {
    geometricDeg = apparentDeg - getRefractionDeg(geometricDeg);
  }
  return roundTo(clamp(geometricDeg, -90, 90), 3);
}

/** The sun's events in the solar day that contains `localNoon`. */
export function getSunDay(position: Position, localNoon: number): SunDay {
  const times = SunCalc.getTimes(new Date(localNoon), position.lat, position.lon);
  const solarNoon = times.solarNoon.getTime();
  return {
    sunrise: times.sunrise?.toISOString() ?? null,
    sunset: times.sunset?.toISOString() ?? null,
    civilDawn: times.dawn?.toISOString() ?? null,
    civilDusk: times.dusk?.toISOString() ?? null,
    solarNoon: times.solarNoon.toISOString(),
    maxSunAltitudeDeg: getGeometricAltitudeDeg(position, solarNoon),
    minSunAltitudeDeg: getGeometricAltitudeDeg(position, solarNoon + DAY_MS / 2),
  };
}
