import { getMinuteOfDay, type TimeZone } from '../timeZone';
import {
  FLOW_UNIT,
  UNITS_BY_SYSTEM,
  UNITS_BY_WIND_UNIT,
  WAVE_PERIOD_UNIT,
  type UnitSystem,
  type WindUnit,
} from '../units';
import { formatMinuteOfDay } from './date';
import { createQuantityFormat, createRainFormat } from './quantity';

export interface FormatterOptions {
  units: UnitSystem;
  windUnit: WindUnit;
  uses24HourClock: boolean;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Every format that depends on the angler's settings or the phone's. */
export function createFormatter({ units, windUnit, uses24HourClock }: FormatterOptions) {
  const system = UNITS_BY_SYSTEM[units];
  const distance = createQuantityFormat(system.distance);

  /** "18:49" or "6:49pm". */
  function formatClock(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / 60) % 24;
    const minutes = String(minuteOfDay % 60).padStart(2, '0');
    if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minutes}`;
    return `${hour % 12 || 12}:${minutes}${hour < 12 ? 'am' : 'pm'}`;
  }

  /** An instant on the zone's wall clock. */
  function formatTime(time: number, zone: TimeZone): string {
    return formatClock(getMinuteOfDay(zone, time));
  }

  /** "7.6 km", "18 km". */
  function describeDistance(distanceKm: number): string {
    return distance.format(distanceKm, distance.convert(distanceKm) < 10 ? 1 : 0);
  }

  return {
    height: createQuantityFormat(system.height),
    temperature: createQuantityFormat(system.temperature),
    rain: createRainFormat(system.rain),
    pressure: createQuantityFormat(system.pressure),
    length: createQuantityFormat(system.length),
    weight: createQuantityFormat(system.weight),
    wind: createQuantityFormat(UNITS_BY_WIND_UNIT[windUnit]),
    flow: createQuantityFormat(FLOW_UNIT),
    wavePeriod: createQuantityFormat(WAVE_PERIOD_UNIT),
    /** Indexed by hour of the day: "18" or "6p". */
    hourLabels: Array.from({ length: 24 }, (_, hour) =>
      formatMinuteOfDay(hour * 60, uses24HourClock ? 'HH' : 'haaaaa'),
    ),
    formatClock,
    formatTime,
    describeDistance,
  };
}
