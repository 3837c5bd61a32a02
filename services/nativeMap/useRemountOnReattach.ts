import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Region } from 'react-native-maps';

/**
 * Android detaches a map that another screen covers. On reattachment, react-native-maps fires
 * `onMapReady` again and restores even the markers that were unmounted meanwhile, which React can no
 * longer remove. A new `mapKey` replaces that map with one at the same region.
 */
export function useRemountOnReattach(firstRegion: Region) {
  const [instance, setInstance] = useState({ mapKey: 0, initialRegion: firstRegion });
  const readyMapKey = useRef<number>(null);
  const visibleRegion = useRef(firstRegion);

  function recordMapReady() {
    if (Platform.OS === 'android' && readyMapKey.current === instance.mapKey) {
      setInstance({ mapKey: instance.mapKey + 1, initialRegion: visibleRegion.current });
    }
    readyMapKey.current = instance.mapKey;
  }

  function recordVisibleRegion(region: Region) {
    visibleRegion.current = region;
  }

  return { ...instance, recordMapReady, recordVisibleRegion };
}
