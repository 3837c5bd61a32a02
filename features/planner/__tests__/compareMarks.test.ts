import { buildSiteConditions } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import { HOUR_MS } from '~/lib/time';
import { METRIC_FORMATTER } from '~/test/conditions';
import { createTestWindow } from '~/test/fishingWindows';
import { createTestMark, PIER } from '~/test/marks';
import { createTestReplies, type TestReplyOptions } from '~/test/replies';
import { MAX_COMPARED_MARKS } from '../model/comparison';
import { buildComparison, sortComparisons } from '../util/compareMarks';
import { selectComparedMarks, sortMarksFrom } from '../util/selectComparedMarks';
import { describeShoreWinds, describeWindDetail, findPeakWeather } from '../util/summarizeWeather';
import { FIRST_DAY, getWave, toClockHours } from './support';

function createMarkNorthOfPier(index: number) {
  return createTestMark(`Mark ${index}`, PIER.lat + index / 100, PIER.lon);
}

/** Compares the flood from 06:00 to 10:00. With `null` options, no reply has arrived. */
function compareMark(mark: Mark, options: Partial<TestReplyOptions> | null, now = 0) {
  const range = { firstDay: FIRST_DAY, dayCount: 2 };
  const replies = options ? createTestReplies({ ...range, ...options }) : {};
  const conditions = buildSiteConditions(mark, replies, range, 'standard');
  return buildComparison(
    mark,
    { conditions, replies, isLoading: false },
    {
      origin: PIER,
      day: FIRST_DAY,
      fishingWindow: createTestWindow('06:00', '10:00'),
      wish: { tide: { kind: 'state', state: 'flood' } },
      now,
    },
  );
}

describe('of 500 marks', () => {
  const marks = Array.from({ length: 499 }, (_, index) => createMarkNorthOfPier(499 - index));
  const sortedMarks = sortMarksFrom(PIER, [...marks, PIER]);

  function listComparedNames(chosenIds: string[]) {
    return selectComparedMarks(sortedMarks, chosenIds).map(mark => mark.name);
  }

  test('the selected mark and the nineteen nearest are compared by default', () => {
    const nearestNames = Array.from({ length: 19 }, (_, index) => `Mark ${index + 1}`);
    expect(listComparedNames([])).toEqual(['Pier', ...nearestNames]);
  });

  test('chosen marks replace the nearest', () => {
    expect(listComparedNames(['id-Mark 400', 'id-Mark 77'])).toEqual(['Mark 77', 'Mark 400']);
  });

  test('the nearest return when every chosen mark has been removed', () => {
    expect(listComparedNames(['id-removed'])).toHaveLength(MAX_COMPARED_MARKS);
  });
});

describe('sorting', () => {
  const comparisons = [
    compareMark(PIER, null),
    compareMark(createMarkNorthOfPier(1), {
      getHeightM: time => getWave(time, '06:00', 12),
      getWeather: () => ({ windMs: 0, swellM: null }),
    }),
    compareMark(createMarkNorthOfPier(2), {
      getHeightM: time => getWave(time, '10:00', 12),
      getWeather: () => ({ windMs: 9, swellM: 2 }),
    }),
  ];

  test.each([
    ['distance', ['Pier', 'Mark 1', 'Mark 2']],
    ['fill', ['Mark 2', 'Mark 1', 'Pier']],
    ['wind', ['Mark 1', 'Mark 2', 'Pier']],
    ['swell', ['Mark 2', 'Pier', 'Mark 1']],
  ] as const)('by %s puts missing values last', (order, expectedNames) => {
    expect(sortComparisons(comparisons, order).map(({ mark }) => mark.name)).toEqual(expectedNames);
  });
});

test('hours that have ended are left out of the conditions', () => {
  const { hours } = compareMark(PIER, {}, Date.parse('2027-01-09T08:10Z'));
  expect(toClockHours(hours)).toEqual([8, 9]);
});

describe('a wind that rises and veers from south to west at 08:00', () => {
  const { hours } = compareMark(PIER, {
    getWeather: time =>
      (time / HOUR_MS) % 24 < 8
        ? { windMs: 3, gustMs: 12, windDirDeg: 180 }
        : { windMs: 8, gustMs: 9, windDirDeg: 270 },
  });

  test('is summarised by its strongest hour and its strongest gust', () => {
    expect(findPeakWeather(hours, 'windMs')?.windMs).toBe(8);
    expect(describeWindDetail(hours, METRIC_FORMATTER)).toBe('W, gusts 23');
  });

  test.each([
    ['shore', 'S', 'onshore, then cross-shore'],
    ['shore', 'E', 'cross-shore, then offshore'],
    ['shore', undefined, null],
    ['boat', 'S', null],
  ] as const)('at a %s mark facing %s reads %j', (kind, facing, expectedText) => {
    expect(describeShoreWinds(hours, { kind, facing })).toBe(expectedText);
  });
});
