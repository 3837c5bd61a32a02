import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { ActionPressable } from './action-pressable';
import { Icon } from './icon';
import { Text } from './text';

export interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'info' | 'warning';
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ icon, message, tone = 'info', action, className }: BannerProps) {
  const isWarning = tone === 'warning';
  const textColor = isWarning ? 'text-warning-foreground' : 'text-primary';
  return (
    <View
      role='status'
      className={mergeClasses(
        'flex-row items-center gap-2 rounded-xl px-3',
        isWarning ? 'bg-warning' : 'bg-accent',
        className,
      )}
    >
      <Icon as={icon} size={16} color={isWarning ? 'warning-foreground' : 'primary'} />
      <Text className={mergeClasses('flex-1 py-2 text-sm', textColor)}>{message}</Text>
      {action && (
        <ActionPressable
          role='button'
          className='min-h-11 min-w-11 max-w-[40%] justify-center'
          onPress={action.onPress}
        >
          <Text variant='label' className={mergeClasses('text-right underline', textColor)}>
            {action.label}
          </Text>
        </ActionPressable>
      )}
    </View>
  );
}
