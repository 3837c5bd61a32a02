import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Changes a small integer by one at a time. */
export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  return (
    <View role='group' aria-label={label} className='flex-row items-center gap-2'>
      <Text variant='strong' className='flex-1'>
        {label}
      </Text>
      <IconButton
        isOutlined
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant='figure' aria-live='polite' className='min-w-7 text-center'>
        {value}
      </Text>
      <IconButton
        isOutlined
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
