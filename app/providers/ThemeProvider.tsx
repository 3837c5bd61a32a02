import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeScope } from '~/components/ui';
import { useSetting } from '~/features/settings';
import { useServices } from '~/hooks/useServices';
import { ColorSchemeContext } from '~/hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useDeferredValue(preference === 'system' ? systemScheme : preference);
  const barContentStyle = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => device.setColorScheme(preference), [device, preference]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <ThemeScope className='flex-1 bg-background'>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
