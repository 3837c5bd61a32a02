import { DAY_MS, toIsoInstant, type Interval } from '~/lib/time';

/** The year and a week either side, so that both of its seams are inside. */
export function getSweepInterval(year: number): Interval {
  return { start: Date.UTC(year - 1, 11, 25), end: Date.UTC(year + 1, 0, 8) };
}

/** The day before and the day after each seam between months, both New Years included. */
export function listSeamDays(year: number): Interval[] {
  return Array.from({ length: 13 }, (_, month) => Date.UTC(year, month)).flatMap(seam => [
    { start: seam - DAY_MS, end: seam },
    { start: seam, end: seam + DAY_MS },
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
