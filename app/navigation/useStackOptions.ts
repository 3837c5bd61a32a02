import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers, and fade in when the system reduces motion. */
export function useStackOptions(
  animation: NativeStackNavigationOptions['animation'] = 'default',
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : animation,
    // From iOS 26 a back swipe can start anywhere by default, which competes with panning a map.
    fullScreenGestureEnabled: false,
  };
}
