import type { HourForecast } from '~/contract';
import type { EpochDay, Interval } from '~/lib/time';
import type { ClockHour } from '~/lib/timeZone';
import type { Comfort, WindAgainstTide } from './comfort';
import type { HourLight, LightPeriod, SkyDay } from './light';
import type { HourFlow, HourTide, TideSize, TideTurn } from './tide';

/** A local clock hour at a mark. Each part is `null` where its data is missing. */
export interface MarkHour extends ClockHour {
  light: HourLight | null;
  tide: HourTide | null;
  flow: HourFlow | null;
  weather: HourForecast | null;
  comfort: Comfort | null;
  windAgainstTide: WindAgainstTide | null;
}

/** A calendar day at a mark, from its local midnight to the next. */
export interface MarkDay extends Interval {
  day: EpochDay;
  hours: MarkHour[];
  sky: SkyDay | null;
  /** Those that overlap the day; they can extend beyond it. */
  lightPeriods: LightPeriod[];
  turns: TideTurn[];
  /** The times of slack water at the flow station. */
  flowSlacks: number[];
  tideRangeM: number | null;
  tideSize: TideSize | null;
}
