import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { ActionPressable, type ActionPressableProps } from './action-pressable';
import { Icon } from './icon';
import { Text } from './text';

export interface ListRowProps extends Omit<ActionPressableProps, 'children'> {
  title: string;
  description?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Makes the row one option of a radio group. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  trailing,
  isSelected,
  className,
  ...props
}: ListRowProps) {
  return (
    <ActionPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      feedback='background'
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2',
        isSelected && 'bg-accent',
        className,
      )}
      {...props}
    >
      {icon && <Icon as={icon} color='primary' />}
      <View className='flex-1'>
        <Text variant='strong'>{title}</Text>
        {description !== undefined && <Text variant='detail'>{description}</Text>}
      </View>
      {trailing}
      {isSelected && <Icon as={Check} color='primary' />}
    </ActionPressable>
  );
}
