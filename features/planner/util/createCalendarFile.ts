import ICAL from 'ical.js';
import type { Mark } from '~/features/mark';
import { toIsoDate } from '~/lib/time';
import type { OutgoingFile } from '~/services/files';
import type { PlannerDay } from '../model/plannerDay';
import { listMatchIntervals } from './listMatchIntervals';

/** RFC 5545 forbids these in text, and ical.js escapes only the line feed. */
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

export interface CalendarFileOptions {
  /** Without its position, which must not leave the phone in this file. */
  mark: Pick<Mark, 'id' | 'name'>;
  match: PlannerDay;
  description: string;
  now: number;
}

function toUtcTime(time: number) {
  return ICAL.Time.fromJSDate(new Date(time), true);
}

/** An iCalendar file with one event for each unbroken run of matching hours. */
export function createCalendarFile(options: CalendarFileOptions): OutgoingFile {
  const { mark, match, description, now } = options;
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Youngflood//Planner//EN');

  for (const { start, end } of listMatchIntervals(match)) {
    const event = new ICAL.Component('vevent');
    // A stable UID lets a calendar recognise a match that is added twice.
    event.addPropertyWithValue('uid', `youngflood-${mark.id}-${start}`);
    event.addPropertyWithValue('dtstamp', toUtcTime(now));
    event.addPropertyWithValue('dtstart', toUtcTime(start));
    event.addPropertyWithValue('dtend', toUtcTime(end));
    event.addPropertyWithValue('summary', `Fishing: ${mark.name.replace(CONTROL_CHARACTERS, ' ')}`);
    event.addPropertyWithValue('description', description);
    calendar.addSubcomponent(event);
  }

  return {
    name: `fishing-${toIsoDate(match.day)}.ics`,
    mimeType: 'text/calendar',
    uti: 'com.apple.ical.ics',
    content: ICAL.stringify(calendar.jCal),
  };
}
