import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from '~/hooks/useTheme';
import { ShareScreen } from '../share/ShareScreen';
import { UpgradeScreen } from '../upgrade/UpgradeScreen';
import type { RootRoutes } from './routes';
import { SectionDrawer } from './SectionDrawer';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootRoutes>();

const DOCUMENT_TITLE = { enabled: false };

function useNavigationTheme(): Theme {
  const { scheme, palette } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.card,
        text: palette.foreground,
        border: palette.border,
        notification: palette.destructive,
      },
    }),
    [scheme, palette],
  );
}

export function RootNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={DOCUMENT_TITLE}>
      {/* Modals are cards that slide up: a native iOS modal would cover sheets and toasts. */}
      <Stack.Navigator screenOptions={useStackOptions('slide_from_bottom')}>
        <Stack.Screen name='Sections' component={SectionDrawer} />
        <Stack.Screen name='Upgrade' component={UpgradeScreen} />
        <Stack.Screen name='Share' component={ShareScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
