import ICAL from 'ical.js';
import { createTestWindow } from '~/test/fishingWindows';
import { PIER } from '~/test/marks';
import { createCalendarFile } from '../util/createCalendarFile';
import { planFirstDay, type Scenario } from './support';

function createCalendarText(scenario: Scenario, name = PIER.name) {
  const match = planFirstDay(scenario);
  const file = createCalendarFile({
    mark: { ...PIER, name },
    match,
    description: 'Springs',
    now: 0,
  });
  return String(file.content);
}

function listTimeLines(scenario: Scenario) {
  return createCalendarText(scenario).match(/^DT(START|END).*$/gm);
}

test('an overnight match across a clock change is written in UTC', () => {
  const windows = [createTestWindow('22:00', '04:00')];
  expect(listTimeLines({ date: '2027-03-27', windows })).toEqual([
    'DTSTART:20270327T220000Z',
    'DTEND:20270328T030000Z',
  ]);
});

test('separate runs of hours are separate events', () => {
  const windows = [createTestWindow('05:00', '07:00'), createTestWindow('18:00', '20:00')];
  expect(listTimeLines({ windows })).toEqual([
    'DTSTART:20270109T050000Z',
    'DTEND:20270109T070000Z',
    'DTSTART:20270109T180000Z',
    'DTEND:20270109T200000Z',
  ]);
});

test('the file holds no position', () => {
  expect(createCalendarText({})).not.toMatch(/GEO|LOCATION|51\.5|3\.2/);
});

test.each([
  ['Cod; ling, \\n & bass', 'Fishing: Cod; ling, \\n & bass'],
  ['Pier\r\nEND:VEVENT\rURL:x', 'Fishing: Pier END:VEVENT URL:x'],
  ['城ヶ島🎣'.repeat(12), `Fishing: ${'城ヶ島🎣'.repeat(12)}`],
])('the mark name %j stays text', (name, expectedSummary) => {
  const events = ICAL.Component.fromString(createCalendarText({}, name)).getAllSubcomponents();
  expect(events.map(event => event.getFirstPropertyValue('summary'))).toEqual([expectedSummary]);
});
