import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Screen, ScreenHeader, ScreenScroll, showToast } from '~/components/ui';
import { CheckoutPanel, TierComparison, UpgradeHeadline } from '~/features/plus';
import { useSetting } from '~/features/settings';
import { CloseButton } from '../navigation/HeaderButtons';
import type { RootRoutes } from '../navigation/routes';
import { runPendingAction } from './useOpenUpgrade';

type UpgradeScreenProps = NativeStackScreenProps<RootRoutes, 'Upgrade'>;

export function UpgradeScreen({ navigation, route }: UpgradeScreenProps) {
  const { reason } = route.params;
  const isPlus = useSetting('plus');

  // Plus can also arrive from the store by itself, as when a pending purchase is approved.
  useEffect(() => {
    if (!isPlus) return;
    navigation.goBack();
    showToast({ message: 'Plus is on. Tight lines!' });
    runPendingAction();
  }, [isPlus, navigation]);

  return (
    <Screen header={<ScreenHeader title='Upgrade' leading={<CloseButton />} />}>
      <ScreenScroll>
        <UpgradeHeadline reason={reason} />
        <TierComparison reason={reason} />
        <CheckoutPanel onStayFree={() => navigation.goBack()} />
      </ScreenScroll>
    </Screen>
  );
}
