import { View } from 'react-native';
import { Card, Text } from '~/components/ui';
import { MISSING_VALUE } from '~/lib/format';
import { mergeClasses } from '~/lib/mergeClasses';
import { TIER_LIMITS, type UpgradeReason } from '../model/tier';
import { BENEFITS } from '../model/upgradeCopy';

const ROW_CLASSES = 'flex-row items-center gap-1 rounded-xl px-2.5 py-2.5';

/** Free beside Plus, with the row for `reason` highlighted. */
export function TierComparison({ reason }: { reason: UpgradeReason | undefined }) {
  return (
    <Card className='p-1.5'>
      <View aria-hidden className={mergeClasses(ROW_CLASSES, 'pb-1')}>
        <View className='flex-1' />
        <Text variant='label' className='flex-1 text-center text-muted-foreground'>
          Free
        </Text>
        <Text className='flex-1 text-center font-bold text-sm text-primary'>Plus</Text>
      </View>
      {BENEFITS.map(benefit => {
        const freeLimit = benefit.describeLimit(TIER_LIMITS.free);
        const plusLimit = benefit.describeLimit(TIER_LIMITS.plus);
        return (
          <View
            key={benefit.reason}
            accessible
            role='group'
            aria-label={`${benefit.label}. Free: ${freeLimit ?? 'not included'}. Plus: ${plusLimit}.`}
            className={mergeClasses(ROW_CLASSES, benefit.reason === reason && 'bg-accent')}
          >
            <Text variant='label' className='flex-1'>
              {benefit.label}
            </Text>
            <Text variant='detail' className='flex-1 text-center'>
              {freeLimit ?? MISSING_VALUE}
            </Text>
            <Text variant='label' className='flex-1 text-center text-primary'>
              {plusLimit}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
