import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MarksRoutes } from '../navigation/routes';
import { useStackOptions } from '../navigation/useStackOptions';
import { MarksScreen } from './MarksScreen';

const Stack = createNativeStackNavigator<MarksRoutes>();

export function MarksStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name='MarkList' component={MarksScreen} />
    </Stack.Navigator>
  );
}
