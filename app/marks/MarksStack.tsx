import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MarksRoutes } from '../navigation/routes';
import { useStackOptions } from '../navigation/useStackOptions';
import { TimelineScreen } from '../timeline/TimelineScreen';
import { AddMarkScreen } from './AddMarkScreen';
import { EditMarkScreen } from './EditMarkScreen';
import { MarksMapScreen } from './MarksMapScreen';
import { MarksScreen } from './MarksScreen';

const Stack = createNativeStackNavigator<MarksRoutes>();

export function MarksStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name='MarkList' component={MarksScreen} />
      <Stack.Screen name='AddMark' component={AddMarkScreen} />
      <Stack.Screen name='EditMark' component={EditMarkScreen} />
      <Stack.Screen name='MarksOnMap' component={MarksMapScreen} />
      <Stack.Screen name='Timeline' component={TimelineScreen} />
    </Stack.Navigator>
  );
}
