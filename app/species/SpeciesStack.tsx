import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { SpeciesRoutes } from '../navigation/routes';
import { useStackOptions } from '../navigation/useStackOptions';
import { SpeciesScreen } from './SpeciesScreen';

const Stack = createNativeStackNavigator<SpeciesRoutes>();

export function SpeciesStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name='SpeciesList' component={SpeciesScreen} />
    </Stack.Navigator>
  );
}
