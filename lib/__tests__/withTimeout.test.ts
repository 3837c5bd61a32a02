import { withTimeout } from '../withTimeout';

jest.useFakeTimers();

it('resolves with a value that arrives in time', async () => {
  await expect(withTimeout(Promise.resolve(7), 100)).resolves.toBe(7);
});

it('rejects when the timeout passes first', async () => {
  const result = withTimeout(new Promise(() => {}), 100);
  jest.advanceTimersByTime(100);
  await expect(result).rejects.toThrow('Timed out after 100 ms');
});
