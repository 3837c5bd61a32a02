import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PlannerRoutes } from '../navigation/routes';
import { useStackOptions } from '../navigation/useStackOptions';
import { TimelineScreen } from '../timeline/TimelineScreen';
import { CompareMarksScreen } from './CompareMarksScreen';
import { PlannerScreen } from './PlannerScreen';

const Stack = createNativeStackNavigator<PlannerRoutes>();

export function PlannerStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name='PlannerHome' component={PlannerScreen} />
      <Stack.Screen name='CompareMarks' component={CompareMarksScreen} />
      <Stack.Screen name='Timeline' component={TimelineScreen} />
    </Stack.Navigator>
  );
}
