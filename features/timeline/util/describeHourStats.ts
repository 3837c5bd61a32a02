import {
  classifyShoreWind,
  describePolarDay,
  describeTurn,
  type HourTide,
  type MarkDay,
  type MarkHour,
  type ShoreWind,
} from '~/features/conditions';
import type { SiteConditions } from '~/features/forecast';
import { MISSING_VALUE, type Formatter } from '~/lib/format';
import { fromCompassPoint, toCompassPoint, type CompassPoint } from '~/lib/geo';
import { DAY_MS } from '~/lib/time';
import { getDaysInterval } from './findHour';

export interface HourContext {
  conditions: SiteConditions;
  day: MarkDay;
  hour: MarkHour;
  formatter: Formatter;
  /** Which way a shore mark faces. */
  facing?: CompassPoint;
}

export interface HourStat {
  label: string;
  value: string;
  detail: string;
}

const SHORE_WIND_LABELS: Record<ShoreWind, string> = {
  onshore: 'Onshore',
  'cross-shore': 'Cross-shore',
  offshore: 'Offshore',
};

/** Whether `time` is still to come, and within the days that the timeline shows. */
function isUpcoming({ conditions, hour }: HourContext, time: number): boolean {
  return time >= hour.start && time < getDaysInterval(conditions.days).end;
}

/** Between the peaks of a double tide, the water both falls and rises a little. */
function getTideLabel({ direction, nearbyTurns }: HourTide, hour: MarkHour): string {
  const previousType = nearbyTurns.findLast(turn => turn.time < hour.start)?.type;
  const nextType = nearbyTurns.find(turn => turn.time >= hour.start)?.type;
  if (nextType && nextType === previousType) return nextType === 'HW' ? 'Tide high' : 'Tide low';
  return direction === 'flood' ? 'Tide rising' : 'Tide falling';
}

export function describeTide(context: HourContext): HourStat {
  const {
    conditions,
    formatter,
    hour: { tide },
  } = context;
  if (!tide) return { label: 'Tide', value: MISSING_VALUE, detail: 'no tides' };
  const nextTurn = tide.nearbyTurns.find(turn => isUpcoming(context, turn.time));
  return {
    label: getTideLabel(tide, context.hour),
    value: formatter.height.format(tide.heightM),
    detail: nextTurn ? describeTurn(nextTurn, conditions.zone, formatter) : tide.direction,
  };
}

export function describeFlow(context: HourContext): HourStat {
  const {
    conditions,
    formatter,
    hour: { flow },
  } = context;
  const nextSlack = conditions.flowSlacks.find(time => isUpcoming(context, time));
  return {
    label: flow
      ? `${flow.speedKn < 0 ? 'Ebb' : 'Flood'} to ${toCompassPoint(flow.towardDeg)}`
      : 'Flow',
    value: formatter.flow.format(flow && Math.abs(flow.speedKn)),
    detail: `slack ${nextSlack === undefined ? MISSING_VALUE : formatter.formatTime(nextSlack, conditions.zone)}`,
  };
}

export function describeWind({ formatter, facing, hour: { weather } }: HourContext): HourStat {
  const fromDeg = weather?.windDirDeg ?? null;
  const gusts = `gusts ${formatter.wind.formatNumber(weather?.gustMs)}`;
  const shoreWind =
    facing && fromDeg !== null && classifyShoreWind(fromDeg, fromCompassPoint(facing));
  return {
    label: shoreWind ? SHORE_WIND_LABELS[shoreWind] : 'Wind',
    value: formatter.wind.format(weather?.windMs),
    detail: fromDeg === null ? gusts : `${toCompassPoint(fromDeg)}, ${gusts}`,
  };
}

export function describeSwell({ formatter, hour: { weather, comfort } }: HourContext): HourStat {
  const { swellM = null, swellPeriodS = null, swellDirDeg = null } = weather ?? {};
  if (swellM === null)
    return {
      label: 'Swell',
      value: MISSING_VALUE,
      detail: comfort ? 'rated on wind' : 'no forecast',
    };
  const period = formatter.wavePeriod.format(swellPeriodS);
  return {
    label: 'Swell',
    value: formatter.height.format(swellM),
    detail: swellDirDeg === null ? period : `${period} from ${toCompassPoint(swellDirDeg)}`,
  };
}

/** The next sunrise or sunset, or the day's last one once the timeline has none to come. */
export function describeSun(context: HourContext): HourStat {
  const { conditions, day, formatter, hour } = context;
  const events = conditions.skyDays
    .flatMap(sky => [
      { verbs: { future: 'rises', past: 'rose' }, time: sky.sunrise },
      { verbs: { future: 'sets', past: 'set' }, time: sky.sunset },
    ])
    .flatMap(({ verbs, time }) =>
      time !== null && Math.abs(time - hour.start) < DAY_MS ? [{ verbs, time }] : [],
    );
  const event =
    events.find(({ time }) => isUpcoming(context, time)) ??
    events.findLast(({ time }) => time < hour.start);
  if (!event)
    return {
      label: 'Sun',
      value: MISSING_VALUE,
      detail: day.sky ? describePolarDay(day.sky) : 'no times',
    };
  return {
    label: 'Sun',
    value: formatter.formatTime(event.time, conditions.zone),
    detail: event.time < hour.start ? event.verbs.past : event.verbs.future,
  };
}
