import { showToast } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { refreshSubscription } from '../api/subscription';

/** Opens the store's own subscription page. */
export function useManageSubscription(): () => void {
  const services = useServices();
  const { openSubscriptionSettings, storeName } = services.billing;

  return function manageSubscription() {
    openSubscriptionSettings().then(
      // Apple's sheet closes without a transaction or a change of app state.
      () => refreshSubscription(services),
      () =>
        showToast({
          message: `Couldn’t open your subscription in ${storeName}.`,
          action: { label: 'Retry', onPress: manageSubscription },
        }),
    );
  };
}
