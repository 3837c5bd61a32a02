import { View } from 'react-native';
import { Heading, Text } from '~/components/ui';
import type { UpgradeReason } from '../model/tier';
import { GENERAL_HEADLINE, REASON_HEADLINES } from '../model/upgradeHeadlines';
import { TideIllustration } from './TideIllustration';

export function UpgradeHeadline({ reason }: { reason: UpgradeReason | undefined }) {
  const { title, message } = reason ? REASON_HEADLINES[reason] : GENERAL_HEADLINE;
  return (
    <View className='gap-1'>
      <TideIllustration />
      <Heading className='mt-3 text-2xl'>{title}</Heading>
      <Text className='text-muted-foreground'>{message}</Text>
    </View>
  );
}
