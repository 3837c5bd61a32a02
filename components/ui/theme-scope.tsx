import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { PALETTES } from '~/lib/theme/palette';

const ROLE_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Sets the CSS variables behind the role colours. The app's root and each portal need one. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  const { scheme } = useTheme();
  return <View style={ROLE_VARIABLES[scheme]} {...props} />;
}
