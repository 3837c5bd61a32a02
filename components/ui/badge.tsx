import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { mergeClasses } from '~/lib/mergeClasses';
import type { ColorRole } from '~/lib/theme/palette';
import { Icon } from './icon';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  /** The colour of the label and icon. `className` sets the fill and border. */
  color?: ColorRole;
  className?: string;
}

export function Badge({ label, icon, color = 'primary', className }: BadgeProps) {
  const { palette } = useTheme();
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-1 rounded-lg bg-accent px-2.5 py-1',
        className,
      )}
    >
      {icon && <Icon as={icon} color={color} size={14} />}
      <Text variant='label' className='shrink' style={{ color: palette[color] }}>
        {label}
      </Text>
    </View>
  );
}
