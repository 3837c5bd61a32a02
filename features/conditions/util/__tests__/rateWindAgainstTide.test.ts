import { KNOTS_PER_METRE_PER_SECOND } from '~/lib/units';
import { rateWindAgainstTide } from '../rateWindAgainstTide';

/** By default a westerly gust of 18 kn against a 3 kn stream that flows west. */
function rateHour({ gustKn = 18, speedKn = 3, towardDeg = 270, ...weather }) {
  return rateWindAgainstTide(
    { windMs: 1, gustMs: gustKn / KNOTS_PER_METRE_PER_SECOND, windDirDeg: 270, ...weather },
    { speedKn, towardDeg },
  );
}

test.each([
  [{}, 'steep'],
  [{ speedKn: -3 }, 'steep'],
  [{ speedKn: 0.3 }, null],
  [{ towardDeg: 90 }, null],
  [{ towardDeg: 210 }, null],
  [{ towardDeg: 211 }, 'steep'],
  [{ towardDeg: 330 }, null],
  [{ towardDeg: 329 }, 'steep'],
  [{ gustKn: 9.9 }, null],
  [{ gustKn: 10 }, 'lumpy'],
  [{ gustKn: 50, speedKn: 0.49 }, null],
  [{ gustKn: 50, speedKn: 0.5 }, 'lumpy'],
  [{ gustKn: 10, speedKn: 1.99 }, null],
  [{ gustKn: 10, speedKn: 2 }, 'lumpy'],
  [{ gustKn: 18, speedKn: 2.49 }, 'lumpy'],
  [{ gustKn: 18, speedKn: 2.5 }, 'steep'],
  [{ windDirDeg: null }, null],
])('%o gives %p', (hour, expectedRating) => {
  expect(rateHour(hour)).toBe(expectedRating);
});

test('a missing gust is replaced by the wind', () => {
  expect(rateHour({ gustMs: null, windMs: 10 })).toBe('steep');
});

test('a north wind of 0 degrees is a direction, not a missing value', () => {
  expect(rateHour({ windDirDeg: 0, towardDeg: 0 })).toBe('steep');
});
