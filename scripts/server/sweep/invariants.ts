import { DAY_MS, toIsoInstant, type Interval } from '~/lib/time';

/** The year and a week either side, so that both year boundaries are inside. */
export function getSweepInterval(year: number): Interval {
  return { start: Date.UTC(year - 1, 11, 25), end: Date.UTC(year + 1, 0, 8) };
}

/** The day before and the day after each month boundary, both New Years included. */
export function listMonthBoundaryDays(year: number): Interval[] {
  return Array.from({ length: 13 }, (_, month) => Date.UTC(year, month)).flatMap(boundary => [
    { start: boundary - DAY_MS, end: boundary },
    { start: boundary, end: boundary + DAY_MS },
  ]);
}

export function sliceByTime<Row extends { time: string }>(
  rows: readonly Row[],
  interval: Interval,
): Row[] {
  const start = toIsoInstant(interval.start);
  const end = toIsoInstant(interval.end);
  return rows.filter(({ time }) => time >= start && time < end);
}

export function listAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap<[Item, Item]>((item, index) => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });
}

/** The names of the invariants that do not hold. */
export function listViolations(invariants: Record<string, boolean>): string[] {
  return Object.keys(invariants).filter(name => !invariants[name]);
}
