import { createFormatter } from '~/lib/format';
import { describeTideStation } from '../describeStation';

const formatter = createFormatter({ units: 'metric', windUnit: 'kn', uses24HourClock: true });

test.each([
  [7.64, 'Penarth, 7.6 km'],
  [50, 'Penarth, 50 km'],
  [50.6, 'Penarth, 51 km, tides may differ'],
])('a station %d km away reads %p', (distanceKm, expectedText) => {
  expect(describeTideStation({ name: 'Penarth', distanceKm }, formatter)).toBe(expectedText);
});
