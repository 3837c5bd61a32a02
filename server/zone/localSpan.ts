import type { Zone } from '~/contract/common';
import { SPAN_PADDING_DAYS, type SpanQuery } from '~/contract/query';
import {
  DAY_MS,
  MINUTE_MS,
  parseIsoDate,
  toEpochDay,
  type DayRange,
  type Interval,
} from '~/lib/time';
import { createTimeZone, getDayStart, type TimeZone } from '~/lib/timeZone';
import { padInterval } from '~/server/util/time';
import { findZone } from './findZone';
import { getOffsetMinutes, listZoneOffsets } from './zoneOffsets';

/** A query's dates, resolved in the time zone of its position. */
export interface LocalSpan {
  zone: Zone;
  timeZone: TimeZone;
  /** The requested dates and the padding either side. */
  days: DayRange;
  /** From the local midnight that starts `days` to the one that ends it. */
  interval: Interval;
  /** How long the same query keeps meaning the same dates. */
  validForMs: number;
}

/** Pads the span by default, for the app's rules that look across midnight. */
export function resolveLocalSpan(
  query: SpanQuery,
  now: number,
  { paddingDays = SPAN_PADDING_DAYS } = {},
): LocalSpan {
  const { zoneName, countryCode } = findZone(query);
  const requestedDay =
    query.from === undefined
      ? toEpochDay(now + getOffsetMinutes(zoneName, now) * MINUTE_MS)
      : parseIsoDate(query.from);
  const firstDay = requestedDay - paddingDays;
  const endDay = requestedDay + query.days + paddingDays;

  // Every local midnight is within a day of the UTC midnight of the same date.
  const offsetInterval = padInterval({ start: firstDay * DAY_MS, end: endDay * DAY_MS }, DAY_MS);
  const offsets = listZoneOffsets(zoneName, offsetInterval);
  const zone = { name: zoneName, country: countryCode, offsets };
  const timeZone = createTimeZone(zone);

  return {
    zone,
    timeZone,
    days: { firstDay, dayCount: endDay - firstDay },
    interval: { start: getDayStart(timeZone, firstDay), end: getDayStart(timeZone, endDay) },
    validForMs: query.from === undefined ? getDayStart(timeZone, requestedDay + 1) - now : Infinity,
  };
}
