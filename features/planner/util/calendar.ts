import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { fromCalendarDate, toCalendarDate } from '~/lib/format';
import { DAYS_PER_WEEK, listDays, type EpochDay } from '~/lib/time';
import { ALL_WEEKDAYS } from '../model/fishingWindow';
import type { DaySpan } from '../model/trip';

export function getWeekday(day: EpochDay): number {
  return toCalendarDate(day).getDay();
}

/** The seven weekdays, in the order of a week that starts on `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return ALL_WEEKDAYS.map(offset => (firstWeekday + offset) % DAYS_PER_WEEK);
}

export function addMonthsToDay(day: EpochDay, monthCount: number): EpochDay {
  return fromCalendarDate(addMonths(toCalendarDate(day), monthCount));
}

export function containsDay({ firstDay, lastDay }: DaySpan, day: EpochDay): boolean {
  return day >= firstDay && day <= lastDay;
}

/** A month as rows of seven cells. A cell outside the month is `null`. */
export function listMonthWeeks(monthStart: EpochDay, firstWeekday: number): (EpochDay | null)[][] {
  const dayCount = getDaysInMonth(toCalendarDate(monthStart));
  const month = { firstDay: monthStart, lastDay: monthStart + dayCount - 1 };
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(getWeekday(monthStart));
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const firstDay = monthStart - leadingCellCount + weekIndex * DAYS_PER_WEEK;
    const week = listDays({ firstDay, dayCount: DAYS_PER_WEEK });
    return week.map(day => (containsDay(month, day) ? day : null));
  });
}
