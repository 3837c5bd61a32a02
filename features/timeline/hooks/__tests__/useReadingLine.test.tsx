import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '~/hooks/useServices';
import { HOUR_MS, MINUTE_MS } from '~/lib/time';
import { systemClock } from '~/services/clock';
import { useReadingLine } from '../useReadingLine';

const ADELAIDE = { name: 'Australia/Adelaide', initialOffsetMs: 10.5 * HOUR_MS, transitions: [] };

/** 20:59 in Adelaide. */
const START = Date.parse('2027-01-08T10:29Z');

function ClockProvider({ children }) {
  return <ServicesContext value={{ clock: systemClock }}>{children}</ServicesContext>;
}

function renderReadingLine() {
  jest.useFakeTimers({ now: START });
  return renderHook(() => useReadingLine(ADELAIDE), { wrapper: ClockProvider }).result;
}

test('a line on the current hour moves to the mark’s next clock hour', () => {
  const line = renderReadingLine();
  act(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(line.current.store.getState().time).toBe(START + MINUTE_MS);
});

test('a line on another hour stays there when the hour changes', () => {
  const line = renderReadingLine();
  line.current.store.setState({ time: START + 5 * HOUR_MS });
  act(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(line.current.store.getState().time).toBe(START + 5 * HOUR_MS);
});
