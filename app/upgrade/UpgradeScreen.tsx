import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Button, Screen, ScreenHeader, ScreenScroll, showToast, Text } from '~/components/ui';
import { CheckoutPanel, TierComparison, UpgradeHeadline, useCheckout } from '~/features/plus';
import { useSetting } from '~/features/settings';
import { CloseButton } from '../navigation/HeaderButtons';
import type { RootRoutes } from '../navigation/routes';
import { runPendingAction } from './useOpenUpgrade';

export function UpgradeScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'Upgrade'>) {
  const { reason } = route.params;
  const checkout = useCheckout();
  const isPlus = useSetting('plus');

  // Plus can also arrive from the store by itself, as when a pending purchase is approved.
  useEffect(() => {
    if (!isPlus) return;
    navigation.goBack();
    showToast({ message: 'Plus is on. Tight lines!' });
    runPendingAction();
  }, [isPlus, navigation]);

  const header = (
    <ScreenHeader title='Upgrade' leading={<CloseButton />}>
      <Button
        variant='plain'
        size='compact'
        label='Restore'
        isBusy={checkout.runningAction === 'restore'}
        disabled={checkout.runningAction === 'purchase'}
        onPress={() => checkout.startAction('restore')}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={<CheckoutPanel checkout={checkout} />}>
      <ScreenScroll>
        <UpgradeHeadline reason={reason} />
        <TierComparison reason={reason} />
        {checkout.offer && <Text variant='detail'>{checkout.offer.terms}</Text>}
      </ScreenScroll>
    </Screen>
  );
}
