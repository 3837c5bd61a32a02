import { fitOptions } from '../fitOptions';

test('three days are cut to the two of the free tier', () => {
  expect(fitOptions({ firstDayIndex: 0, dayCount: 3 }, 2)).toEqual({
    firstDayIndex: 0,
    dayCount: 2,
  });
});

test('a picture that would run past the last day starts earlier', () => {
  expect(fitOptions({ firstDayIndex: 15, dayCount: 3 }, 16)).toEqual({
    firstDayIndex: 13,
    dayCount: 3,
  });
});
