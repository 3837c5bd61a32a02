import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const START_OFFSET = 40;
const DURATION_MS = 180;
const PANEL_STYLE: ViewStyle = { width: '100%', maxWidth: 560, flexShrink: 1 };

/** Raises a sheet's panel into place. `withTiming` skips the motion when the system reduces it. */
export function SlideIn({ children }: { children: ReactNode }) {
  const offset = useSharedValue(START_OFFSET);
  useEffect(() => offset.set(withTiming(0, { duration: DURATION_MS })), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[PANEL_STYLE, animatedStyle]}>{children}</Animated.View>;
}
