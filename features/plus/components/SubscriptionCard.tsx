import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { View } from 'react-native';
import { Banner, Button, Card, Heading, Icon, Text } from '~/components/ui';
import { useFormatter, useSetting } from '~/features/settings';
import { useClockValue } from '~/hooks/useClockValue';
import { useServices } from '~/hooks/useServices';
import { refreshSubscription } from '../api/subscription';
import { useFutureTime } from '../hooks/useFutureTime';
import { useManageSubscription } from '../hooks/useManageSubscription';
import { useTrialEnd } from '../hooks/useTrialEnd';
import { useBillingStatusStore } from '../store/billingStatusStore';
import { describePaymentIssue } from '../util/describePaymentIssue';
import { describeSubscription } from '../util/describeSubscription';

export function SubscriptionCard({ onUpgrade }: { onUpgrade: () => void }) {
  const services = useServices();
  const { storeName } = services.billing;
  const manageSubscription = useManageSubscription();
  const { status, hasRefreshFailed } = useBillingStatusStore();
  const isPlus = useSetting('plus');
  const formatter = useFormatter();
  const subscription = {
    isPlus,
    willRenew: useSetting('willRenew'),
    trialEnd: useTrialEnd(),
    periodEnd: useFutureTime(status?.periodEndsAt ?? null),
  };
  const { title } = describeSubscription(subscription, formatter);
  const detail = useClockValue(() => describeSubscription(subscription, formatter).detail);
  const paymentMessage = status && describePaymentIssue(status, storeName);

  return (
    <Card className='gap-3'>
      <View className='flex-row items-center gap-3'>
        <View className='rounded-full bg-accent p-[12px]'>
          <Icon as={Waves} color='primary' size={24} />
        </View>
        <View className='flex-1'>
          <Heading>{title}</Heading>
          <Text variant='detail'>{detail}</Text>
        </View>
      </View>
      {paymentMessage !== null && (
        <Banner icon={TriangleAlert} tone='warning' message={paymentMessage} />
      )}
      {hasRefreshFailed && (
        <Banner
          icon={TriangleAlert}
          tone='warning'
          message={`Couldn’t update your plan from ${storeName}, so it stays as it was.`}
          action={{ label: 'Retry', onPress: () => void refreshSubscription(services) }}
        />
      )}
      {isPlus || status?.paymentIssue === 'failed' ? (
        <Button variant='tonal' label='Manage subscription' onPress={manageSubscription} />
      ) : (
        <Button label='Upgrade to Plus' onPress={onUpgrade} />
      )}
    </Card>
  );
}
