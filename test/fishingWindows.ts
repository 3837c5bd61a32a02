import { ALL_WEEKDAYS, type FishingWindow } from '~/features/planner/model/fishingWindow';
import { MINUTE_MS } from '~/lib/time';

export const [SUNDAY, WEDNESDAY, FRIDAY, SATURDAY] = [0, 3, 5, 6];

function parseClock(clock: string): number {
  return Date.parse(`1970-01-01T${clock}Z`) / MINUTE_MS;
}

/** `start` and `end` are `HH:mm`. */
export function createTestWindow(
  start: string,
  end: string,
  weekdays = ALL_WEEKDAYS,
): FishingWindow {
  return {
    id: `${weekdays.join()} ${start} ${end}`,
    weekdays,
    start: parseClock(start),
    end: parseClock(end),
  };
}
