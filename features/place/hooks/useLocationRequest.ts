import { useMutation } from '@tanstack/react-query';
import { useServices } from '~/hooks/useServices';
import type { Position } from '~/lib/geo';
import type { LocationResult } from '~/services/location';

export interface LocationRequest {
  isPending: boolean;
  result: LocationResult | undefined;
  start: () => void;
  /** Discards the result, including one that has not arrived yet. */
  cancel: () => void;
}

export function useLocationRequest(onFound: (position: Position) => void): LocationRequest {
  const { location } = useServices();
  const { mutate, reset, isPending, data } = useMutation({ mutationFn: location.requestPosition });

  function handleResult(result: LocationResult) {
    if (result.status === 'found') onFound(result.position);
  }

  return {
    isPending,
    result: data,
    // Query drops a callback passed to `mutate` after `reset` or an unmount.
    start: () => mutate(undefined, { onSuccess: handleResult }),
    cancel: reset,
  };
}
