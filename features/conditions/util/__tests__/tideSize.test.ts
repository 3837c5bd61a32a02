import { classifyTideSize } from '../tideSize';

test.each([
  [2.31, 2, 'springs'],
  [2.3, 2, 'mid'],
  [1.7, 2, 'mid'],
  [1.69, 2, 'neaps'],
  [0.3 - 0.2, 0.1, 'mid'],
  [0.09, 0.05, null],
])('a range of %d m against a mean of %d m is %p', (rangeM, meanRangeM, expectedSize) => {
  expect(classifyTideSize(rangeM, meanRangeM)).toBe(expectedSize);
});
