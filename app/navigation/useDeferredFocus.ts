import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/** `useIsFocused`, deferred so that what depends on it does not slow a navigation's own render. */
export function useDeferredFocus(): boolean {
  return useDeferredValue(useIsFocused());
}
