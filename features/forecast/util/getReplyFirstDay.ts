import { SPAN_PADDING_DAYS } from '~/contract';
import { HOUR_MS, parseIsoDate, type EpochDay } from '~/lib/time';
import { getLocalDay, type TimeZone } from '~/lib/timeZone';
import type { Endpoint, Replies } from '../model/endpoint';

/** The first of the days that the backend answered for; `null` for a flow reply with no station. */
export function getReplyFirstDay(reply: Replies[Endpoint], zone: TimeZone): EpochDay | null {
  if ('hours' in reply) {
    const [hour] = reply.hours;
    // In a half-hour zone the first hour starts before midnight, so its end gives the day.
    return hour ? getLocalDay(zone, Date.parse(hour.time) + HOUR_MS) : null;
  }
  if ('days' in reply) {
    const [day] = reply.days;
    return day ? parseIsoDate(day.date) + SPAN_PADDING_DAYS : null;
  }
  const start = 'curve' in reply ? reply.curve.start : reply.samples[0]?.time;
  return start ? getLocalDay(zone, Date.parse(start)) + SPAN_PADDING_DAYS : null;
}
