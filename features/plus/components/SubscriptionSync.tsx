import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '~/hooks/useServices';
import { refreshSubscription } from '../api/subscription';

/** Refreshes the tier at launch, on return to the app, on reconnection and on a store event. */
export function SubscriptionSync() {
  const services = useServices();

  useEffect(() => {
    const refreshStatus = () => void refreshSubscription(services);
    const unsubscribeFunctions = [
      services.billing.subscribe(refreshStatus),
      focusManager.subscribe(isFocused => isFocused && refreshStatus()),
      onlineManager.subscribe(isOnline => isOnline && refreshStatus()),
    ];
    refreshStatus();
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [services]);

  return null;
}
