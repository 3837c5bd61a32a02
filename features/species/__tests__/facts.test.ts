import { getArea } from '~/features/coverage/api/areas';
import { createFormatter } from '~/lib/format';
import { getPrimeFact, getSeasonFact, getSizeFact } from '../util/facts';

test.each([
  ['metric', '12–65 cm', '0.03–3.5 kg'],
  ['imperial', '5–26 in', '0.07–7.7 lb'],
])('a size in %s units is %s and %s', (units, value, detail) => {
  const formatter = createFormatter({ units, windUnit: 'kn', uses24HourClock: true });
  const species = { usualCm: [12, 65], usualKg: [0.03, 3.5] };
  expect(getSizeFact(species, formatter)).toMatchObject({ value, detail });
});

test.each([
  [false, 'in January'],
  [true, 'best May–Jun'],
])('with hasAllMonths %p, the detail of the season is %p', (hasAllMonths, detail) => {
  const location = { area: getArea('gb-bristol'), markName: 'Pier', currentMonth: 1 };
  expect(getSeasonFact({ months: 'ooooXX......' }, location, hasAllMonths)).toEqual({
    label: 'At Pier now',
    value: 'In season',
    detail,
  });
});

test('an unknown prime time says so', () => {
  expect(getPrimeFact(null).detail).toBe('No prime time recorded here');
});
