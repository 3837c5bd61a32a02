import type { LucideIcon } from 'lucide-react-native';
import { useTheme } from '~/hooks/useTheme';
import type { ColorRole } from '~/lib/theme/palette';

export interface IconProps {
  as: LucideIcon;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
}

const FIXED_SIZE = { flexShrink: 0 };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ as: Glyph, color = 'foreground', size = 20, isFilled }: IconProps) {
  const { palette } = useTheme();
  const fill = isFilled ? palette[color] : 'none';
  return <Glyph aria-hidden color={palette[color]} fill={fill} size={size} style={FIXED_SIZE} />;
}
