import * as Switch from '@rn-primitives/switch';
import { View } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { Text } from './text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  return (
    <Switch.Root
      aria-label={label}
      accessibilityHint={description}
      checked={isOn}
      onCheckedChange={onChange}
      className='min-h-11 flex-row items-center gap-4 active:opacity-70'
    >
      <View className='flex-1'>
        <Text variant='strong'>{label}</Text>
        {description !== undefined && <Text variant='detail'>{description}</Text>}
      </View>
      <View
        className={mergeClasses(
          'w-[52px] rounded-full p-1',
          isOn ? 'items-end bg-primary' : 'items-start bg-outline',
        )}
      >
        <Switch.Thumb className='h-6 w-6 rounded-full bg-card' />
      </View>
    </Switch.Root>
  );
}
