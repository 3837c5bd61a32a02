import { useRef } from 'react';
import { Platform } from 'react-native';

/** The double-tap timeout, plus time for the render that the pin's press starts. */
const MAX_DUPLICATE_DELAY_MS = 1000;

/**
 * On iOS, react-native-maps reports a tap on a pin as a map press too. The map's event comes second,
 * because its recogniser waits for a double tap to fail, and no field identifies it as a duplicate.
 */
export function useMapPressFilter() {
  const pinPressTime = useRef(-Infinity);

  function recordPinPress() {
    if (Platform.OS === 'ios') pinPressTime.current = performance.now();
  }

  /** Returns whether a map press duplicates the last pin press, at most once for each. */
  function consumePinPress(): boolean {
    const delayMs = performance.now() - pinPressTime.current;
    pinPressTime.current = -Infinity;
    return delayMs < MAX_DUPLICATE_DELAY_MS;
  }

  return { recordPinPress, consumePinPress };
}
