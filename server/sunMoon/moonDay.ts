import * as SunCalc from 'suncalc';
import type { SunMoonDay } from '~/contract/sunMoon';
import type { Position } from '~/lib/geo';
import { roundTo } from '~/lib/math';
import { containsTime, MINUTE_MS, type EpochDay } from '~/lib/time';
import { getDayInterval, getLocalNoon, getOffsetMs, type TimeZone } from '~/lib/timeZone';

export type MoonDay = Pick<SunMoonDay, 'moonrise' | 'moonset' | 'isMoonUpAtStart' | 'moonPhase'>;

/** suncalc's apparent altitude of the moon's centre at rise and set, at its mean distance. */
const HORIZON_ALTITUDE_DEG = -0.35;

export function getMoonDay({ lat, lon }: Position, timeZone: TimeZone, day: EpochDay): MoonDay {
  const interval = getDayInterval(timeZone, day);
  const noon = new Date(getLocalNoon(timeZone, day));

  // suncalc scans 24 hours at one offset, so a day with a clock change takes two scans.
  const offsetsMs = new Set(
    [interval.start, interval.end].map(time => getOffsetMs(timeZone, time)),
  );
  const scans = [...offsetsMs].map(offsetMs =>
    SunCalc.getMoonTimes(noon, lat, lon, offsetMs / MINUTE_MS),
  );
  const findEvent = (name: 'rise' | 'set') =>
    scans.map(scan => scan[name]).find(date => date && containsTime(interval, date.getTime()));
  const rise = findEvent('rise');
  const set = findEvent('set');

  // Derived from the events where there are any, so that it cannot contradict them.
  const isMoonUpAtStart =
    rise || set
      ? (set?.getTime() ?? Infinity) < (rise?.getTime() ?? Infinity)
      : SunCalc.getMoonPosition(noon, lat, lon).altitude > HORIZON_ALTITUDE_DEG;

  return {
    moonrise: rise?.toISOString() ?? null,
    moonset: set?.toISOString() ?? null,
    isMoonUpAtStart,
    moonPhase: roundTo(SunCalc.getMoonIllumination(noon).phase, 3),
  };
}
