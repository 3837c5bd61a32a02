import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Banner, Button, Skeleton, Text } from '~/components/ui';
import { LegalLinks } from '~/features/settings';
import { useCheckout } from '../hooks/useCheckout';

/** The store's price and terms, the ways to get Plus, and the outcome of the last attempt. */
export function CheckoutPanel({ onStayFree }: { onStayFree: () => void }) {
  const { offer, isOfferLoading, notice, runningAction, startAction } = useCheckout();
  const noticeMessage = notice?.message;

  useEffect(() => {
    if (noticeMessage) AccessibilityInfo.announceForAccessibility(noticeMessage);
  }, [noticeMessage]);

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
      <View className='flex-row flex-wrap justify-center'>
        <Button variant='plain' size='compact' label='Stay on free' onPress={onStayFree} />
        <Button
          variant='plain'
          size='compact'
          label='Restore'
          isBusy={runningAction === 'restore'}
          disabled={runningAction === 'purchase'}
          onPress={() => startAction('restore')}
        />
      </View>
      {offer && (
        <Text variant='caption' className='text-center'>
          {offer.terms}
        </Text>
      )}
      <LegalLinks />
    </View>
  );
}
