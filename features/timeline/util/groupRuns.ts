import type { MarkHour } from '~/features/conditions';
import type { Interval } from '~/lib/time';

export interface Run<Value> extends Interval {
  value: Value;
}

/** Joins consecutive hours that have the same value. Hours whose value is `null` are left out. */
export function groupRuns<Value>(
  hours: readonly MarkHour[],
  getValue: (hour: MarkHour) => Value | null,
): Run<Value>[] {
  const runs: Run<Value>[] = [];
  for (const hour of hours) {
    const value = getValue(hour);
    if (value === null) continue;
    const lastRun = runs[runs.length - 1];
    if (lastRun?.value === value && lastRun.end === hour.start) lastRun.end = hour.end;
    else runs.push({ start: hour.start, end: hour.end, value });
  }
  return runs;
}
