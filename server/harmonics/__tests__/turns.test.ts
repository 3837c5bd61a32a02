import { createTidePredictor } from '@neaps/tide-predictor';
import fc from 'fast-check';
import { containsTime, HOUR_MS } from '~/lib/time';
import { createHarmonicSeries } from '../harmonicSeries';
import { findTurns, removeMinorTurns } from '../turns';

/** Alternating turns from `[hour, value]` pairs, starting with a minimum. */
function buildTurns(pairs) {
  return pairs.map(([hour, value], index) => ({
    time: hour * HOUR_MS,
    value,
    isMaximum: index % 2 === 1,
  }));
}

test("findTurns agrees with the predictor's own root finding in shallow water", () => {
  const constituents = [
    { name: 'M2', amplitude: 2, phase: 30 },
    { name: 'K1', amplitude: 0.4, phase: 100 },
    { name: 'M4', amplitude: 0.2, phase: 200 },
    { name: 'M8', amplitude: 0.02, phase: 10 },
  ];
  const [start, end] = [new Date('2027-01-08'), new Date('2027-01-15')];
  const interval = { start: start.getTime(), end: end.getTime() };
  const series = createHarmonicSeries({ id: 'ticon/test', harmonic_constituents: constituents }, 0);

  const turns = findTurns(series, interval).filter(turn => containsTime(interval, turn.time));

  const expected = createTidePredictor(constituents).getExtremesPrediction({ start, end });
  expect(turns.map(turn => turn.isMaximum)).toEqual(expected.map(extreme => extreme.high));
  turns.forEach((turn, index) => {
    expect(Math.abs(turn.time - expected[index].time)).toBeLessThan(5000);
    expect(turn.value).toBeCloseTo(expected[index].level, 3);
  });
});

describe('removeMinorTurns', () => {
  test('keeps the higher of a double high water', () => {
    const turns = buildTurns([
      [0, 0.8],
      [5, 4.3],
      [6, 4.2],
      [7.5, 4.4],
      [12, 0.9],
    ]);
    expect(removeMinorTurns(turns).map(turn => turn.value)).toEqual([0.8, 4.4, 0.9]);
  });

  test('keeps a small reversal that lasts two hours', () => {
    const turns = buildTurns([
      [0, 0],
      [6, 2],
      [8, 1.98],
      [10, 2.1],
    ]);
    expect(removeMinorTurns(turns)).toEqual(turns);
  });

  test('leaves alternating turns, two hours apart, with each maximum above its neighbours', () => {
    const steps = fc.array(
      fc.tuple(fc.integer({ min: -3, max: 3 }), fc.integer({ min: 0, max: 9 })),
    );
    const property = fc.property(steps, pairs => {
      const turns = buildTurns(pairs.map(([shift, value], index) => [4 * index + shift, value]));
      const kept = removeMinorTurns(turns);
      kept.slice(1).forEach((turn, index) => {
        expect(turn.isMaximum).toBe(!kept[index].isMaximum);
        expect(turn.time - kept[index].time).toBeGreaterThanOrEqual(2 * HOUR_MS);
        expect(Math.sign(turn.value - kept[index].value)).toBe(turn.isMaximum ? 1 : -1);
      });
    });
    fc.assert(property, { seed: 1 });
  });
});
