import { createFormatter } from '~/lib/format';
import { describeSubscription } from '../describeSubscription';

const formatter = createFormatter({ units: 'metric', windUnit: 'kn', uses24HourClock: false });
const LOCAL_END_TIME = new Date(2027, 0, 15, 23, 30).getTime();
const PAID = { isPlus: true, willRenew: true, trialEnd: null, periodEnd: null };

it.each([
  [{ isPlus: false }, 'Today and tomorrow, 3 marks and 3 starred fish.'],
  [{ trialEnd: LOCAL_END_TIME }, 'Free until Friday 15 January at 11:30pm, then it turns paid.'],
  [
    { trialEnd: LOCAL_END_TIME, willRenew: false },
    'Cancelled. Plus ends on Friday 15 January at 11:30pm, and nothing is deleted.',
  ],
  [{ periodEnd: LOCAL_END_TIME }, 'Renews on Friday 15 January 2027.'],
  [{}, 'Renews automatically.'],
  [{ willRenew: false }, 'Cancelled. Plus ends with this period, and nothing is deleted.'],
])('describes %j', (changes, expected) => {
  expect(describeSubscription({ ...PAID, ...changes }, formatter).detail).toBe(expected);
});
