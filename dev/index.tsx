import '../global.css';
import wasmAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Skia binds to CanvasKit when it is first imported, so the app is imported only after this.
async function loadCanvasKit(): Promise<void> {
  if (Platform.OS === 'web') {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  }
}

const DevRoot = lazy(async () => {
  await loadCanvasKit();
  const { createDevApp } = await import('./createDevApp');
  return { default: await createDevApp() };
});

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
