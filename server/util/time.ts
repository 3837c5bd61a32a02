import { MINUTE_MS, type Interval } from '~/lib/time';

export const SECOND_MS = 1000;

/** Tide and current tables are published to the minute. */
export function roundToMinute(time: number): number {
  return Math.round(time / MINUTE_MS) * MINUTE_MS;
}

export function padInterval({ start, end }: Interval, paddingMs: number): Interval {
  return { start: start - paddingMs, end: end + paddingMs };
}

/** Every `stepMs` from `start`, up to but excluding `end`. */
export function listTimes({ start, end }: Interval, stepMs: number): number[] {
  const times: number[] = [];
  for (let time = start; time < end; time += stepMs) times.push(time);
  return times;
}

export function getUtcYear(time: number): number {
  return new Date(time).getUTCFullYear();
}
