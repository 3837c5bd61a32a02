import type { LucideIcon } from 'lucide-react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { ActionPressable, type ActionPressableProps } from './action-pressable';
import { Icon, type IconProps } from './icon';

export interface IconButtonProps
  extends Omit<ActionPressableProps, 'children'>, Pick<IconProps, 'color' | 'isFilled'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isFilled,
  isOutlined,
  className,
  ...props
}: IconButtonProps) {
  return (
    <ActionPressable
      role='button'
      aria-label={label}
      feedback='background'
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        isOutlined && 'border border-border bg-card',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon as={icon} color={color} isFilled={isFilled} size={isOutlined ? 20 : 22} />
    </ActionPressable>
  );
}
