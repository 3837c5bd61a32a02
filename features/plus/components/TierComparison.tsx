import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { Card, Text } from '~/components/ui';
import { MISSING_VALUE } from '~/lib/format';
import { mergeClasses } from '~/lib/mergeClasses';
import { BENEFITS } from '../model/benefits';
import { TIER_LIMITS, type UpgradeReason } from '../model/tier';

/** Above this, three columns would break words, so the label takes a line of its own. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.25;

interface ComparisonRowProps extends ViewProps {
  label: string;
  freeText: string;
  plusText: string;
}

function ComparisonRow({ label, freeText, plusText, className, ...props }: ComparisonRowProps) {
  const isStacked = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  return (
    <View
      className={mergeClasses('flex-row flex-wrap items-center rounded-xl p-[10px]', className)}
      {...props}
    >
      <Text variant='label' className={isStacked ? 'w-full' : 'grow basis-20'}>
        {label}
      </Text>
      <View className='max-w-full grow-[2] basis-40 flex-row items-center'>
        <Text variant='detail' className='w-1/2 text-center'>
          {freeText}
        </Text>
        <Text variant='label' className='w-1/2 text-center text-primary'>
          {plusText}
        </Text>
      </View>
    </View>
  );
}

/** Free beside Plus, with the row for `reason` highlighted. */
export function TierComparison({ reason }: { reason: UpgradeReason | undefined }) {
  return (
    <Card className='p-1.5'>
      <ComparisonRow aria-hidden label='' freeText='Free' plusText='Plus' className='pb-1' />
      {BENEFITS.map(({ reason: rowReason, label, describeLimit }) => {
        const freeLimit = describeLimit(TIER_LIMITS.free);
        const plusLimit = describeLimit(TIER_LIMITS.plus);
        return (
          <ComparisonRow
            key={rowReason}
            accessible
            role='group'
            aria-label={`${label}. Free: ${freeLimit ?? 'not included'}. Plus: ${plusLimit}.`}
            label={label}
            freeText={freeLimit ?? MISSING_VALUE}
            plusText={plusLimit ?? MISSING_VALUE}
            className={rowReason === reason ? 'bg-accent' : undefined}
          />
        );
      })}
    </Card>
  );
}
