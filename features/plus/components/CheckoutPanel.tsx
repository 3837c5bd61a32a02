import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Banner, Button, Skeleton, Text } from '~/components/ui';
import type { Checkout } from '../hooks/useCheckout';

/** The store's price, the purchase button and the outcome of the last attempt. */
export function CheckoutPanel({ checkout }: { checkout: Checkout }) {
  const { offer, isOfferLoading, notice, runningAction, startAction } = checkout;
  return (
    <View className='gap-2'>
      {notice && (
        <Banner
          icon={notice.onRetry ? TriangleAlert : Info}
          tone={notice.onRetry ? 'warning' : 'info'}
          message={notice.message}
          action={notice.onRetry && { label: 'Retry', onPress: notice.onRetry }}
        />
      )}
      {isOfferLoading && <Skeleton className='h-[108px]' />}
      {offer && (
        <>
          <View accessible>
            <Text className='text-center font-bold text-xl'>{offer.price}</Text>
            <Text variant='detail' className='text-center'>
              {offer.summary}
            </Text>
          </View>
          <Button
            label={offer.buttonLabel}
            isBusy={runningAction === 'purchase'}
            disabled={runningAction === 'restore'}
            onPress={() => startAction('purchase')}
          />
        </>
      )}
    </View>
  );
}
