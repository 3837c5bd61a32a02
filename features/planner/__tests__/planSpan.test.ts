import { OFFLINE_DAY_COUNT } from '~/features/forecast';
import { listDays, parseIsoDate, toIsoDate } from '~/lib/time';
import { createTripDraftSchema } from '../model/trip';
import { listMonthWeeks } from '../util/calendar';
import { getForecastOptions, getPlanSpan, getTripLimits } from '../util/planSpan';

const TODAY = parseIsoDate('2027-01-08');

function createSpan(firstDate: string, lastDate: string) {
  return { firstDay: parseIsoDate(firstDate), lastDay: parseIsoDate(lastDate) };
}

describe('the span of a plan', () => {
  const sixMonths = createSpan('2027-01-08', '2027-07-07');

  test('is six months with no trip', () => {
    expect(getPlanSpan(null, TODAY)).toEqual(sixMonths);
  });

  test('starts today during a trip', () => {
    const trip = createSpan('2027-01-01', '2027-01-10');
    expect(getPlanSpan(trip, TODAY)).toEqual(createSpan('2027-01-08', '2027-01-10'));
  });

  test('returns to six months once a trip is over', () => {
    expect(getPlanSpan(createSpan('2027-01-01', '2027-01-07'), TODAY)).toEqual(sixMonths);
  });

  test('fits the offline days, with one to spare for an overnight window, on any date', () => {
    const dayCounts = listDays({ firstDay: TODAY, dayCount: 2 * 366 }).map(
      today => getPlanSpan(null, today).lastDay - today + 1,
    );
    expect(Math.max(...dayCounts)).toBe(OFFLINE_DAY_COUNT - 1);
  });
});

describe('the request for a trip', () => {
  test('reuses the offline days when they hold it', () => {
    expect(getForecastOptions(createSpan('2027-03-01', '2027-03-08'), TODAY).keepsOffline).toBe(
      true,
    );
  });

  test('otherwise covers its days and the next', () => {
    const trip = createSpan('2027-10-09', '2027-10-16');
    expect(getForecastOptions(trip, TODAY)).toEqual({ firstDay: trip.firstDay, dayCount: 9 });
  });
});

test.each([
  ['2027-01-08', '2028-01-08', []],
  ['2027-01-07', '2027-01-10', ['firstDay']],
  ['2028-01-01', '2028-01-09', ['lastDay']],
  ['2027-03-02', '2027-03-01', ['lastDay']],
])('a trip from %s to %s has errors at %j', (firstDate, lastDate, expectedFields) => {
  const { error } = createTripDraftSchema(getTripLimits(TODAY)).safeParse(
    createSpan(firstDate, lastDate),
  );
  expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expectedFields);
});

test.each([
  ['Monday', 1, 4, 5],
  ['Sunday', 0, 5, 6],
])(
  'January 2027 is laid out in weeks that start on %s',
  (_, firstWeekday, firstColumn, weekCount) => {
    const monthStart = parseIsoDate('2027-01-01');
    const weeks = listMonthWeeks(monthStart, firstWeekday);
    expect(weeks).toHaveLength(weekCount);
    expect(weeks[0]?.indexOf(monthStart)).toBe(firstColumn);
    expect(
      weeks
        .flat()
        .filter(day => day !== null)
        .map(toIsoDate)
        .at(-1),
    ).toBe('2027-01-31');
  },
);
