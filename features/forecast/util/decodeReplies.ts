import type { FlowReply, HourForecast, SunMoonDay, TidesReply, Zone } from '~/contract';
import type { HourFlow, SkyDay, TideTurn } from '~/features/conditions';
import { sliceSorted } from '~/lib/sortedArray';
import type { TideCurve } from '~/lib/tideCurve';
import { HOUR_MS, MINUTE_MS, parseIsoDate, toIsoDate, type DayRange } from '~/lib/time';
import { createTimeZone, type TimeZone } from '~/lib/timeZone';
import type { Replies } from '../model/endpoint';

/** A day for the rules that look across midnight, and one more for the UTC offset. */
const PADDING_DAYS = 2;

/** Selects by comparing ISO strings, so that one day of a six-month reply costs one day's parsing. */
function selectInRange<Item>(items: Item[], range: DayRange, getIsoText: (item: Item) => string) {
  const start = toIsoDate(range.firstDay - PADDING_DAYS);
  const end = toIsoDate(range.firstDay + range.dayCount + PADDING_DAYS);
  return sliceSorted(
    items,
    item => getIsoText(item) >= start,
    item => getIsoText(item) >= end,
  );
}

function getTimeText(item: { time: string }): string {
  return item.time;
}

function parseOptionalInstant(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

/** The index of the UTC hour that holds `time`, counted from the epoch. */
export function getEpochHour(time: number): number {
  return Math.floor(time / HOUR_MS);
}

function listZones({ sunMoon, tides, flow, forecast }: Partial<Replies>): Zone[] {
  return [sunMoon, tides, flow, forecast].flatMap(reply => reply?.zone ?? []);
}

/** The site's ISO 3166-1 code, once any reply has arrived. */
export function decodeCountry(replies: Partial<Replies>): string | undefined {
  return listZones(replies)[0]?.country;
}

/** Merges the offsets of all the replies, which can cover different days. */
export function decodeTimeZone(replies: Partial<Replies>): TimeZone | null {
  const zones = listZones(replies);
  if (!zones[0]) return null;
  return createTimeZone({ name: zones[0].name, offsets: zones.flatMap(zone => zone.offsets) });
}

export function decodeCurve({ start, stepMinutes, heightsM }: TidesReply['curve']): TideCurve {
  return { start: Date.parse(start), stepMs: stepMinutes * MINUTE_MS, heightsM };
}

export function decodeTideEvents(
  { events, secondaryPeaks = [] }: TidesReply,
  range: DayRange,
): TideTurn[] {
  return [events, secondaryPeaks]
    .flatMap(list => selectInRange(list, range, getTimeText))
    .map(({ time, type, heightM }) => ({ time: Date.parse(time), type, heightM }))
    .sort((first, second) => first.time - second.time);
}

export function decodeFlowSlacks(events: FlowReply['events'], range: DayRange): number[] {
  return selectInRange(events, range, getTimeText)
    .filter(event => event.type === 'slack')
    .map(event => Date.parse(event.time));
}

/** Keyed by `getEpochHour`. */
export function decodeFlowSamples(
  samples: FlowReply['samples'],
  range: DayRange,
): Map<number, HourFlow> {
  const flowByHour = new Map<number, HourFlow>();
  for (const { time, speedKn, floodDirDeg, ebbDirDeg } of selectInRange(
    samples,
    range,
    getTimeText,
  )) {
    const towardDeg = speedKn < 0 ? ebbDirDeg : floodDirDeg;
    flowByHour.set(getEpochHour(Date.parse(time)), { speedKn, towardDeg });
  }
  return flowByHour;
}

/** Keyed by `getEpochHour`. */
export function decodeWeather(hours: HourForecast[], range: DayRange): Map<number, HourForecast> {
  const weatherByHour = new Map<number, HourForecast>();
  for (const hour of selectInRange(hours, range, getTimeText)) {
    weatherByHour.set(getEpochHour(Date.parse(hour.time)), hour);
  }
  return weatherByHour;
}

export function decodeSkyDays(days: SunMoonDay[], range: DayRange): SkyDay[] {
  return selectInRange(days, range, day => day.date).map(day => ({
    day: parseIsoDate(day.date),
    sunrise: parseOptionalInstant(day.sunrise),
    sunset: parseOptionalInstant(day.sunset),
    civilDawn: parseOptionalInstant(day.civilDawn),
    civilDusk: parseOptionalInstant(day.civilDusk),
    solarNoon: Date.parse(day.solarNoon),
    maxSunAltitudeDeg: day.maxSunAltitudeDeg,
    minSunAltitudeDeg: day.minSunAltitudeDeg,
    moonrise: parseOptionalInstant(day.moonrise),
    moonset: parseOptionalInstant(day.moonset),
    isMoonUpAtStart: day.isMoonUpAtStart,
    moonPhase: day.moonPhase,
  }));
}
