import { HOUR_MS, toIsoInstant } from '~/lib/time';
import { describeOutage } from '../describeOutage';

const replies = { forecast: { fetchedAt: toIsoInstant(0) }, tides: {} };

test.each([
  ['fresh data', {}, []],
  ['no connection', { isOnline: false }, ['Offline · updated 1 hour ago']],
  [
    'a failed refresh',
    { failedEndpoints: ['forecast'] },
    ['Couldn’t refresh · updated 1 hour ago'],
  ],
  ['an expired forecast', { now: 4 * HOUR_MS }, ['Forecast updated 4 hours ago']],
  ['a failed extension of cached tides', { failedEndpoints: ['tides'] }, []],
  [
    'no cached forecast',
    { replies: {}, failedEndpoints: ['forecast'] },
    ['No forecast available offline'],
  ],
  [
    'a wave outage',
    { replies: { forecast: { ...replies.forecast, hasWaveOutage: true } } },
    ['The swell couldn’t be updated'],
  ],
  ['no cached flow', { failedEndpoints: ['flow'] }, ['Tide flow couldn’t be loaded']],
])('describes %s', (_name, input, expectedMessages) => {
  expect(
    describeOutage({ replies, failedEndpoints: [], isOnline: true, now: HOUR_MS, ...input }),
  ).toEqual(expectedMessages);
});
