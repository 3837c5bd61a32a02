import { View } from 'react-native';
import { FieldFrame } from '~/components/form';
import { Button } from '~/components/ui';
import { DAY_MS, HOUR_MS } from '~/lib/time';
import { useDevSettings } from './devSettings';

const STEPS = [
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+30 days', durationMs: 30 * DAY_MS },
];

export function ClockControl() {
  const offsetMs = useDevSettings(settings => settings.clockOffsetMs);
  return (
    <FieldFrame label='clock' hint={`${Math.round(offsetMs / HOUR_MS)} hours from the real time`}>
      <View className='flex-row flex-wrap gap-2'>
        {STEPS.map(({ label, durationMs }) => (
          <Button
            key={label}
            variant='outline'
            size='compact'
            label={label}
            onPress={() => useDevSettings.setState({ clockOffsetMs: offsetMs + durationMs })}
          />
        ))}
        <Button
          variant='plain'
          size='compact'
          label='Real time'
          onPress={() => useDevSettings.setState({ clockOffsetMs: 0 })}
        />
      </View>
    </FieldFrame>
  );
}
