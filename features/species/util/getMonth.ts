import type { Area } from '~/features/coverage';
import { toCalendarDate } from '~/lib/format';
import type { EpochDay } from '~/lib/time';
import type { Month } from '../model/season';

export function getMonthOfDay(day: EpochDay): Month {
  return toCalendarDate(day).getMonth() + 1;
}

/** The month at `time` in the area's own zone, which needs no network; the phone's with no area. */
export function getMonthInArea(area: Area | null, time: number): Month {
  const options = { timeZone: area?.timeZone, month: 'numeric' } as const;
  return Number(new Intl.DateTimeFormat('en-US', options).format(time));
}
