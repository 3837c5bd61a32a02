import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '~/hooks/useServices';
import { MINUTE_MS } from '~/lib/time';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries also run offline, because they read the cache in storage before the network.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: MINUTE_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refreshes what is on screen when the signal returns and when the app comes to the front. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { network } = useServices();
  const [client] = useState(createQueryClient);

  useEffect(() => network.subscribe(isOnline => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
