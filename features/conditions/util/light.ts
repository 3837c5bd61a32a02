import { RADIANS_PER_DEGREE } from '~/lib/geo';
import { DAY_MS, MINUTE_MS, type Interval } from '~/lib/time';
import { LIGHT_LABELS } from '../model/labels';
import { LIGHTS, type HourLight, type LightPeriod, type SkyDay } from '../model/light';

/** The sun's centre at rise and set: refraction plus its radius (USNO definition). */
const SUNRISE_ALTITUDE_DEG = -0.833;
export const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

/** Dawn and dusk reach this far into the dark, and this far into daylight. */
const DARK_MARGIN_MS = 30 * MINUTE_MS;
const DAYLIGHT_MARGIN_MS = 60 * MINUTE_MS;

/** Solar days differ from 24 hours by up to 30 s; the extra minute makes polar days overlap. */
const HALF_SOLAR_DAY_MS = DAY_MS / 2 + MINUTE_MS;

const HOUR_ANGLE_RADIANS_PER_MS = (2 * Math.PI) / DAY_MS;

function getDawn({ civilDawn, sunrise, solarNoon }: SkyDay): Interval | null {
  if (sunrise === null) return civilDawn === null ? null : { start: civilDawn, end: solarNoon };
  const start = civilDawn === null ? sunrise - DAYLIGHT_MARGIN_MS : civilDawn - DARK_MARGIN_MS;
  return { start, end: sunrise + DAYLIGHT_MARGIN_MS };
}

function getDusk({ civilDusk, sunset, solarNoon }: SkyDay): Interval | null {
  if (sunset === null) return civilDusk === null ? null : { start: solarNoon, end: civilDusk };
  const end = civilDusk === null ? sunset + DAYLIGHT_MARGIN_MS : civilDusk + DARK_MARGIN_MS;
  return { start: sunset - DAYLIGHT_MARGIN_MS, end };
}

/** On a day when the sun does not cross `altitudeDeg`, whether it stays above it or below. */
function staysAbove(sky: SkyDay, altitudeDeg: number): boolean {
  return (sky.maxSunAltitudeDeg + sky.minSunAltitudeDeg) / 2 > altitudeDeg;
}

function getTimeAbove(
  sky: SkyDay,
  altitudeDeg: number,
  rise: number | null,
  set: number | null,
): Interval | null {
  if (rise === null && set === null && !staysAbove(sky, altitudeDeg)) return null;
  return {
    start: rise ?? sky.solarNoon - HALF_SOLAR_DAY_MS,
    end: set ?? sky.solarNoon + HALF_SOLAR_DAY_MS,
  };
}

export function listLightPeriods(sky: SkyDay): LightPeriod[] {
  const periods: LightPeriod[] = [];
  function addPeriod(kind: LightPeriod['kind'], interval: Interval | null): void {
    if (interval) periods.push({ kind, start: interval.start, end: interval.end });
  }
  addPeriod('dawn', getDawn(sky));
  addPeriod('dusk', getDusk(sky));
  addPeriod('daylight', getTimeAbove(sky, SUNRISE_ALTITUDE_DEG, sky.sunrise, sky.sunset));
  addPeriod(
    'civilDay',
    getTimeAbove(sky, CIVIL_TWILIGHT_ALTITUDE_DEG, sky.civilDawn, sky.civilDusk),
  );
  return periods;
}

/** Dawn and dusk take any hour that overlaps them; daylight and dark go by the hour's middle. */
export function getHourLight(hour: Interval, periods: readonly LightPeriod[]): HourLight {
  const middle = (hour.start + hour.end) / 2;
  const light = { dawn: false, dusk: false, daylight: false, dark: true };
  periods.forEach(({ kind, start, end }) => {
    if (start >= hour.end || end <= hour.start) return;
    const holdsMiddle = start <= middle && middle < end;
    if (kind === 'dawn' || kind === 'dusk') light[kind] = true;
    else if (kind === 'daylight' && holdsMiddle) light.daylight = true;
    else if (kind === 'civilDay' && holdsMiddle) light.dark = false;
  });
  return light;
}

export function describeLight(light: HourLight): string {
  const mainLight = LIGHTS.find(candidate => light[candidate]);
  return mainLight ? LIGHT_LABELS[mainLight] : 'Twilight';
}

/** Names a day that has neither a sunrise nor a sunset. */
export function describePolarDay(sky: SkyDay): string {
  if (staysAbove(sky, SUNRISE_ALTITUDE_DEG)) return 'Midnight sun';
  return sky.civilDawn === null && !staysAbove(sky, CIVIL_TWILIGHT_ALTITUDE_DEG)
    ? 'Polar night'
    : 'Twilight only';
}

/**
 * Returns the sun's altitude in degrees as a function of time. From sin(altitude) = sin φ sin δ +
 * cos φ cos δ cos H, whose extremes are the day's two altitudes.
 */
export function createSunAltitudeCurve(sky: SkyDay): (time: number) => number {
  const maxSine = Math.sin(sky.maxSunAltitudeDeg * RADIANS_PER_DEGREE);
  const minSine = Math.sin(sky.minSunAltitudeDeg * RADIANS_PER_DEGREE);
  const meanSine = (maxSine + minSine) / 2;
  const amplitude = (maxSine - minSine) / 2;
  return time => {
    const hourAngle = (time - sky.solarNoon) * HOUR_ANGLE_RADIANS_PER_MS;
    return Math.asin(meanSine + amplitude * Math.cos(hourAngle)) / RADIANS_PER_DEGREE;
  };
}
