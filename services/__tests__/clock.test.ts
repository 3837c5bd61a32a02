import { AppState } from 'react-native';
import { MINUTE_MS } from '~/lib/time';
import { systemClock } from '../clock';

const firstSubscriber = jest.fn();
const secondSubscriber = jest.fn();
let unsubscribeFirst;
let unsubscribeSecond;

function unsubscribeAll() {
  unsubscribeFirst();
  unsubscribeSecond();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  unsubscribeFirst = systemClock.subscribe(firstSubscriber);
  unsubscribeSecond = systemClock.subscribe(secondSubscriber);
});

afterEach(unsubscribeAll);

test('subscribers share one timer and one AppState listener', () => {
  expect(jest.getTimerCount()).toBe(1);
  expect(AppState.addEventListener).toHaveBeenCalledTimes(1);
});

test('an AppState change notifies every subscriber', () => {
  const [[, listener]] = AppState.addEventListener.mock.calls;
  listener('active');
  expect(firstSubscriber).toHaveBeenCalledTimes(1);
  expect(secondSubscriber).toHaveBeenCalledTimes(1);
});

test('the timer notifies only the remaining subscriber', () => {
  unsubscribeFirst();
  jest.advanceTimersByTime(MINUTE_MS);
  expect(firstSubscriber).not.toHaveBeenCalled();
  expect(secondSubscriber).toHaveBeenCalled();
});

test('the last unsubscribe removes the timer and the listener', () => {
  unsubscribeAll();
  expect(jest.getTimerCount()).toBe(0);
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});

test('a later subscriber restarts the timer', () => {
  unsubscribeAll();
  unsubscribeFirst = systemClock.subscribe(firstSubscriber);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(firstSubscriber).toHaveBeenCalled();
});
