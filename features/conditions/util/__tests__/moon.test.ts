import { describeMoonPhase } from '../moon';

test.each([
  [0.01, 'New moon'],
  [0.12, 'Waxing crescent'],
  [0.25, 'First quarter'],
  [0.45, 'Waxing gibbous'],
  [0.5, 'Full moon'],
  [0.9, 'Waning crescent'],
  [0.99, 'New moon'],
])('phase %d is %p', (phase, expectedName) => {
  expect(describeMoonPhase(phase)).toBe(expectedName);
});
