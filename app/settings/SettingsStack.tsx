import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { SettingsRoutes } from '../navigation/routes';
import { useStackOptions } from '../navigation/useStackOptions';
import { CoverageScreen } from '../species/CoverageScreen';
import { SettingsScreen } from './SettingsScreen';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name='SettingsHome' component={SettingsScreen} />
      <Stack.Screen name='Coverage' component={CoverageScreen} />
    </Stack.Navigator>
  );
}
