import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { SpeciesRoutes } from '../navigation/routes';
import { useStackOptions } from '../navigation/useStackOptions';
import { CoverageScreen } from './CoverageScreen';
import { SpeciesDetailScreen } from './SpeciesDetailScreen';
import { SpeciesScreen } from './SpeciesScreen';

const Stack = createNativeStackNavigator<SpeciesRoutes>();

export function SpeciesStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name='SpeciesList' component={SpeciesScreen} />
      <Stack.Screen name='SpeciesDetail' component={SpeciesDetailScreen} />
      <Stack.Screen name='Coverage' component={CoverageScreen} />
    </Stack.Navigator>
  );
}
