import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createEvictingStorage, createReplyCache, ReplyCacheContext } from '~/features/forecast';
import { initializeUnits } from '~/features/settings';
import { useServices } from '~/hooks/useServices';
import { FONT_ASSETS } from '~/lib/theme/fontAssets';
import { STORED_TABLES } from './storedTables';

// expo-splash-screen asks for this call at module scope, before the first render can hide it.
void preventAutoHideAsync();

/** Holds the splash screen until storage and fonts are read, so nothing renders from defaults. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { storage, cacheBudgetChars, device } = useServices();
  const cache = useMemo(
    () => createReplyCache(storage, cacheBudgetChars),
    [storage, cacheBudgetChars],
  );
  const [isStorageLoaded, setIsStorageLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isStorageLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const tableStorage = createEvictingStorage(storage, cache);
    const loads = [cache.load(), ...STORED_TABLES.map(({ table }) => table.load(tableStorage))];
    void Promise.all(loads)
      .then(() => initializeUnits(device.getUnitSystem()))
      // If the settings cannot be written, the app still opens, in the default units.
      .catch(() => undefined)
      .then(() => setIsStorageLoaded(true));
  }, [storage, cache, device]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? <ReplyCacheContext value={cache}>{children}</ReplyCacheContext> : null;
}
