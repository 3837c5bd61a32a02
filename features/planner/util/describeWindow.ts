import { formatDay, type Formatter } from '~/lib/format';
import { parseIsoDate } from '~/lib/time';
import {
  ALL_WEEKDAYS,
  MONDAY_TO_FRIDAY,
  SATURDAY_AND_SUNDAY,
  type WindowDraft,
} from '../model/fishingWindow';
import { listWeekdays } from './calendar';

const NAMED_WEEKDAY_SETS = [
  { name: 'Every day', weekdays: ALL_WEEKDAYS },
  { name: 'Weekdays', weekdays: MONDAY_TO_FRIDAY },
  { name: 'Weekends', weekdays: SATURDAY_AND_SUNDAY },
];

const REFERENCE_SUNDAY = parseIsoDate('1970-01-04');

/** "Sat". */
export function formatWeekday(weekday: number): string {
  return formatDay(REFERENCE_SUNDAY + weekday, 'weekday');
}

/** "Weekends", or "Mon, Wed". */
function describeWeekdays(weekdays: readonly number[], firstWeekday: number): string {
  const week = listWeekdays(firstWeekday);
  const namedSet = NAMED_WEEKDAY_SETS.find(candidate =>
    week.every(weekday => candidate.weekdays.includes(weekday) === weekdays.includes(weekday)),
  );
  if (namedSet) return namedSet.name;
  return week
    .filter(weekday => weekdays.includes(weekday))
    .map(formatWeekday)
    .join(', ');
}

/** "05:00–09:00", or "All day". */
export function describeClockRange(
  { start, end }: Pick<WindowDraft, 'start' | 'end'>,
  formatter: Formatter,
): string {
  if (start === 0 && end === 0) return 'All day';
  return `${formatter.formatClock(start)}–${formatter.formatClock(end)}`;
}

/** "Sat 05:00–09:00", or "Weekends all day". */
export function describeWindow(
  draft: WindowDraft,
  formatter: Formatter,
  firstWeekday: number,
): string {
  const times = describeClockRange(draft, formatter).toLowerCase();
  return `${describeWeekdays(draft.weekdays, firstWeekday)} ${times}`;
}
