import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '~/hooks/useServices';
import { useLocationRequest } from '../useLocationRequest';

const FIX = { status: 'found', position: { lat: 51.5, lon: -3.2 }, accuracyM: 5 };

function renderLocationRequest() {
  const onFound = jest.fn();
  const services = { location: { requestPosition: () => Promise.resolve(FIX) } };
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const { result } = renderHook(() => useLocationRequest(onFound), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  return { result, onFound, client };
}

it('reports the position that it finds', async () => {
  const { result, onFound } = renderLocationRequest();
  act(() => result.current.start());
  await waitFor(() => expect(result.current.result).toEqual(FIX));
  expect(onFound).toHaveBeenCalledWith(FIX.position);
});

it('drops a position that arrives after the request is cancelled', async () => {
  const { result, onFound, client } = renderLocationRequest();
  act(() => {
    result.current.start();
    result.current.cancel();
  });
  await waitFor(() => expect(client.getMutationCache().getAll()[0].state.data).toEqual(FIX));
  expect(onFound).not.toHaveBeenCalled();
});
