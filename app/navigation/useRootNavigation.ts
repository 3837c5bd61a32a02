import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRoutes } from './routes';

/** Navigation to the modals and across sections. Actions bubble up from the calling screen. */
export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
