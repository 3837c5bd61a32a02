import { describeLight, describeRatings, describeTideSize } from '~/features/conditions';
import { formatDay, MISSING_VALUE } from '~/lib/format';
import { joinDetails } from '~/lib/text';
import { HOUR_MS } from '~/lib/time';
import type { Highlight } from '../model/scene';
import {
  describeFlow,
  describeSun,
  describeSwell,
  describeTide,
  describeWind,
  type HourContext,
  type HourStat,
} from './describeHourStats';
import { findHour } from './findHour';

/** Barometric tendency is measured over three hours. */
const TREND_SPAN_MS = 3 * HOUR_MS;
const MIN_TREND_HPA = 1;

export interface HourDescription {
  /** "Thu 16:00". */
  title: string;
  /** "Dusk · Springs". */
  subtitle: string;
  /** In order of importance. */
  stats: HourStat[];
  sunStat: HourStat;
  /** "Rain 40% · Sea 9°C · 1012 hPa falling"; `null` when no day has weather. */
  extras: string | null;
}

function describePressure({ conditions, hour, formatter }: HourContext): string {
  function findPressureHpa(time: number): number | null {
    return findHour(conditions.days, time)?.hour.weather?.pressureHpa ?? null;
  }

  function getChangeHpa(start: number): number | null {
    const [before, after] = [findPressureHpa(start), findPressureHpa(start + TREND_SPAN_MS)];
    return before === null || after === null ? null : after - before;
  }

  const pressureHpa = findPressureHpa(hour.start);
  if (pressureHpa === null) return `Pressure ${MISSING_VALUE}`;
  const pressure = formatter.pressure.format(pressureHpa);
  // The first hours of a forecast have no past, so they take the trend of the hours ahead.
  const changeHpa = getChangeHpa(hour.start - TREND_SPAN_MS) ?? getChangeHpa(hour.start);
  if (changeHpa === null) return pressure;
  if (Math.abs(changeHpa) < MIN_TREND_HPA) return `${pressure} steady`;
  return `${pressure} ${changeHpa > 0 ? 'rising' : 'falling'}`;
}

function describeExtras(context: HourContext): string {
  const { hour, formatter } = context;
  const rainChancePct = hour.weather?.rainProbPct ?? null;
  return joinDetails([
    `Rain ${rainChancePct === null ? MISSING_VALUE : `${Math.round(rainChancePct)}%`}`,
    `Sea ${formatter.temperature.format(hour.weather?.seaTempC)}`,
    describePressure(context),
  ]);
}

export function describeHour(context: HourContext): HourDescription {
  const { conditions, day, hour, formatter } = context;
  // Decided for all the days at once, so the read-out keeps its shape during a scroll.
  const hasWeather = conditions.days.some(({ hours }) => hours.some(({ weather }) => weather));
  const flowStats = conditions.hasFlow ? [describeFlow(context)] : [];
  const weatherStats = hasWeather ? [describeWind(context), describeSwell(context)] : [];
  return {
    title: `${formatDay(day.day, 'weekday')} ${formatter.formatClock(hour.minuteOfDay)}`,
    subtitle: joinDetails([hour.light && describeLight(hour.light), describeTideSize(day)]),
    stats: [describeTide(context), ...flowStats, ...weatherStats],
    sunStat: describeSun(context),
    extras: hasWeather ? describeExtras(context) : null,
  };
}

/** The whole hour as sentences, for a screen reader. */
export function describeHourAloud(
  { hour, formatter }: HourContext,
  { title, subtitle, stats, extras }: HourDescription,
  highlights: readonly Highlight[],
): string {
  const sentences = [
    title,
    hour.comfort && describeRatings(hour.comfort.rating, hour.windAgainstTide),
    subtitle,
    ...highlights.filter(({ includesHour }) => includesHour(hour)).map(({ label }) => label),
    ...stats.map(({ label, value, detail }) => `${label} ${value}, ${detail}`),
    hour.weather && `Air ${formatter.temperature.format(hour.weather.tempC)}`,
    hour.weather && `Rainfall ${formatter.rain.format(hour.weather.rainMm)}`,
    extras,
  ];
  return joinDetails(sentences, '. ').replaceAll(' ·', ',');
}
