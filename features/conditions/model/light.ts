import type { EpochDay, Interval } from '~/lib/time';

export const LIGHTS = ['dawn', 'dusk', 'dark', 'daylight'] as const;
export type Light = (typeof LIGHTS)[number];

/** An hour can be two of these, such as dawn and daylight. */
export type HourLight = Record<Light, boolean>;

/** The contract's `SunMoonDay`, with times in epoch milliseconds. */
export interface SkyDay {
  day: EpochDay;
  sunrise: number | null;
  sunset: number | null;
  civilDawn: number | null;
  civilDusk: number | null;
  solarNoon: number;
  maxSunAltitudeDeg: number;
  minSunAltitudeDeg: number;
  moonrise: number | null;
  moonset: number | null;
  isMoonUpAtStart: boolean;
  moonPhase: number;
}

export interface LightPeriod extends Interval {
  /** `civilDay` is daylight with the civil twilight either side; outside it is dark. */
  kind: 'dawn' | 'dusk' | 'daylight' | 'civilDay';
}
