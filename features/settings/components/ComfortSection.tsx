import { View } from 'react-native';
import { Text } from '~/components/ui';
import { COMFORT_RATINGS, ComfortBadge } from '~/features/conditions';
import { useFormatter } from '../hooks/useFormatter';
import { useSetting } from '../store/settingsStore';
import { describeComfortLimits } from '../util/describeComfortLimits';
import { SettingChoice } from './SettingChoice';
import { SettingsSection } from './SettingsSection';

export function ComfortSection() {
  const descriptions = describeComfortLimits(useSetting('comfort'), useFormatter());
  return (
    <SettingsSection title='Comfort level'>
      <SettingChoice name='comfort' label='Comfort level' />
      <View className='gap-2'>
        {COMFORT_RATINGS.map(rating => (
          <View
            key={rating}
            className='min-h-10 flex-row flex-wrap content-center items-center gap-x-3'
          >
            <View className='min-w-24 items-start'>
              <ComfortBadge rating={rating} windAgainstTide={null} />
            </View>
            <Text className='max-w-full grow basis-36 text-sm'>{descriptions[rating]}</Text>
          </View>
        ))}
      </View>
      <Text variant='detail'>
        Gusts count at 80% of their speed. A rating describes comfort, never safety.
      </Text>
    </SettingsSection>
  );
}
