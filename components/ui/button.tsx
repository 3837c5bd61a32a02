import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { mergeClasses } from '~/lib/mergeClasses';
import type { ColorRole } from '~/lib/theme/palette';
import { ActionPressable, type ActionPressableProps } from './action-pressable';
import { Icon } from './icon';
import { Text } from './text';

const buttonClasses = cva('flex-row items-center justify-center gap-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      tonal: 'bg-accent',
      outline: 'border border-border bg-card',
      plain: '',
      destructive: 'bg-destructive',
    },
    size: {
      regular: 'min-h-[52px] rounded-xl px-5 py-2',
      compact: 'min-h-11 min-w-11 rounded-full px-4 py-1',
    },
  },
});

const CONTENT_COLORS = {
  primary: 'primary-foreground',
  tonal: 'primary',
  outline: 'foreground',
  plain: 'primary',
  destructive: 'destructive-foreground',
} satisfies Record<string, ColorRole>;

export interface ButtonProps extends Omit<ActionPressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  /** `compact` is a pill, for chips and for actions beside content. */
  size?: 'regular' | 'compact';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  numberOfLines?: number;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  numberOfLines,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const color = useTheme().palette[CONTENT_COLORS[variant]];
  return (
    <ActionPressable
      role='button'
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      className={mergeClasses(
        buttonClasses({ variant, size }),
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon as={icon} color={CONTENT_COLORS[variant]} size={18} />}
      <Text
        variant={size === 'regular' ? 'strong' : 'label'}
        numberOfLines={numberOfLines}
        className='shrink text-center'
        style={{ color }}
      >
        {label}
      </Text>
    </ActionPressable>
  );
}
