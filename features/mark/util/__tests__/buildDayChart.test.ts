import { HOUR_MS } from '~/lib/time';
import { buildDayChart } from '../buildDayChart';

const SIZE = { width: 240, height: 56 };
const DAY = {
  start: 0,
  end: 24 * HOUR_MS,
  lightPeriods: [{ kind: 'daylight', start: 3 * HOUR_MS, end: 25 * HOUR_MS }],
};

function buildChart(heightsM) {
  return buildDayChart(DAY, { start: 0, stepMs: 12 * HOUR_MS, heightsM }, 6 * HOUR_MS, SIZE);
}

it('stretches the day’s range over the height', () => {
  expect(buildChart([1, 9, 1]).linePath).toBe('M0.0 48.0L120.0 8.0L240.0 48.0');
});

it('keeps a range of 5 cm nearly flat', () => {
  expect(buildChart([0, 0.05, 0]).linePath).toBe('M0.0 29.0L120.0 27.0L240.0 29.0');
});

it('puts now on the curve', () => {
  expect(buildChart([1, 9, 1]).nowPoint).toEqual({ x: 60, y: 28 });
});

it('ends daylight at midnight when the sun sets after it', () => {
  expect(buildChart([1, 9, 1]).daylightBands).toEqual([{ x: 30, width: 210 }]);
});
