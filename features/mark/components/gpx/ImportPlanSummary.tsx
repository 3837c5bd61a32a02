import { View } from 'react-native';
import { Text } from '~/components/ui';
import { formatCount } from '~/lib/text';
import type { ImportPlan } from '../../model/importPlan';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../model/mark';
import { describeSkips } from '../../util/gpx/describeImport';

export interface ImportPlanSummaryProps {
  fileName: string;
  plan: ImportPlan;
}

export function ImportPlanSummary({ fileName, plan }: ImportPlanSummaryProps) {
  return (
    <View className='gap-0.5'>
      <Text variant='strong'>
        {formatCount(plan.waypoints.length, 'new mark')} in {fileName}
      </Text>
      {describeSkips(plan.skipCounts).map(reason => (
        <Text key={reason} variant='detail'>
          {reason}
        </Text>
      ))}
      {plan.truncatedCount > 0 && (
        <Text variant='detail'>
          {formatCount(plan.truncatedCount, 'waypoint')} will be shortened: notes keep{' '}
          {formatCount(MAX_NOTES_LENGTH, 'character')} and names keep {MAX_NAME_LENGTH}.
        </Text>
      )}
    </View>
  );
}
