import { startTransition } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Runs `onPress` as a transition, so the press shows at once while what it opens is rendering. */
export function ActionPressable({ onPress, ...props }: PressableProps) {
  return <Pressable onPress={event => startTransition(() => onPress?.(event))} {...props} />;
}
