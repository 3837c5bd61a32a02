import { METRIC_FORMATTER } from '~/test/conditions';
import { PIER } from '~/test/marks';
import { describeStations } from '../describeStation';

test.each([
  [7.64, 'Tides: Penarth, 7.6 km'],
  [50, 'Tides: Penarth, 50 km'],
  [50.6, 'Tides: Penarth, 51 km, tides may differ'],
  [201, 'Nearest station: Penarth, 201 km, tides may differ'],
])('a station %d km away reads %p', (distanceKm, expectedText) => {
  const tides = { station: { name: 'Penarth', distanceKm } };
  expect(describeStations(PIER, { tides }, METRIC_FORMATTER)).toEqual([expectedText]);
});
