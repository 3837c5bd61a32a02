import type { ComponentType } from 'react';
import { View } from 'react-native';
import { App } from '~/app/App';
import { refreshSubscription } from '~/features/plus';
import { initializeUnits, settingsTable } from '~/features/settings';
import { DevPanel } from './panel/DevPanel';
import { loadDevSettings } from './panel/devSettings';
import { createDevServices } from './services/createDevServices';

export async function createDevApp(): Promise<ComponentType> {
  await loadDevSettings();
  const services = await createDevServices();
  // Saves the panel's tier as an earlier run would have, so that the first screen already has it.
  await settingsTable.load(services.storage);
  await initializeUnits(services.device.getUnitSystem());
  await refreshSubscription(services);
  return function DevApp() {
    return (
      <View className='flex-1'>
        <App services={services} />
        <DevPanel />
      </View>
    );
  };
}
