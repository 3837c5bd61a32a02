import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '~/hooks/useServices';
import { StorageWriteError } from '~/lib/persistence';
import { purchasePlus, restorePlus } from '../api/subscription';
import { describeOffer } from '../util/describeOffer';
import { describePaymentIssue } from '../util/describePaymentIssue';

type CheckoutAction = 'purchase' | 'restore';

const ACTIONS = { purchase: purchasePlus, restore: restorePlus };

interface CheckoutNotice {
  message: string;
  /** Present for a failure. */
  onRetry?: () => void;
}

/** The store's offer, and the state of a purchase or restore. */
export function useCheckout() {
  const services = useServices();
  const { getOffer, storeName } = services.billing;
  // Not cached: a purchase ends the account's eligibility for the trial.
  const offerQuery = useQuery({ queryKey: ['plusOffer'], queryFn: getOffer, gcTime: 0 });
  const mutation = useMutation({
    mutationFn: (action: CheckoutAction) => ACTIONS[action](services),
  });

  function getNotice(): CheckoutNotice | null {
    if (mutation.isError) {
      return {
        message:
          mutation.error instanceof StorageWriteError
            ? 'Your plan couldn’t be saved. Check that your phone has free space.'
            : `That didn’t go through with ${storeName}. Your plan hasn’t changed.`,
        onRetry: () => mutation.mutate(mutation.variables),
      };
    }
    if (mutation.data?.plus === false) {
      const paymentMessage = describePaymentIssue(mutation.data, storeName);
      return { message: paymentMessage ?? `No Plus subscription was found in ${storeName}.` };
    }
    if (offerQuery.isLoadingError) {
      return {
        message: `Couldn’t reach ${storeName} for the price. Check your signal.`,
        onRetry: () => void offerQuery.refetch(),
      };
    }
    return null;
  }

  return {
    offer: offerQuery.data ? describeOffer(offerQuery.data, storeName) : null,
    isOfferLoading: offerQuery.isLoading,
    runningAction: mutation.isPending ? mutation.variables : null,
    notice: getNotice(),
    startAction: mutation.mutate,
  };
}
