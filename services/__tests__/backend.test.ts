import { createHttpBackend } from '../backend';

const EMPTY_REPLY = { credits: [], places: [] };

function createBackend(status, body) {
  const sendRequest = jest.fn(async () => ({ ok: status === 200, status, json: async () => body }));
  return { sendRequest, backend: createHttpBackend('https://backend.test', sendRequest) };
}

test('search text is encoded in the query string', async () => {
  const { backend, sendRequest } = createBackend(200, EMPTY_REPLY);
  await backend.searchPlaces({ q: 'a&b=c #é' });
  expect(sendRequest.mock.calls[0][0]).toBe('https://backend.test/geocode?q=a%26b%3Dc+%23%C3%A9');
});

test('a request times out after 10 seconds', async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');
  const { backend, sendRequest } = createBackend(200, EMPTY_REPLY);
  await backend.searchPlaces({ q: 'Penarth' });
  expect(timeoutSpy).toHaveBeenLastCalledWith(10_000);
  expect(sendRequest.mock.calls[0][1].signal).toBe(timeoutSpy.mock.results.at(-1).value);
});

test('an error status rejects', async () => {
  const { backend } = createBackend(429, EMPTY_REPLY);
  await expect(backend.searchPlaces({ q: 'Penarth' })).rejects.toThrow('status 429');
});

test('a 200 reply that fails the contract rejects', async () => {
  const { backend } = createBackend(200, { error: { code: 'upstream', message: 'No data' } });
  await expect(backend.getTides({ lat: 51.5, lon: -3.2, days: 1 })).rejects.toMatchObject({
    name: 'ZodError',
  });
});
