import type { ComponentType } from 'react';
import { View } from 'react-native';
import { App } from '~/app/App';
import { DevPanel } from './panel/DevPanel';
import { loadDevSettings } from './panel/devSettings';
import { createDevServices } from './services/createDevServices';

export async function createDevApp(): Promise<ComponentType> {
  await loadDevSettings();
  const services = await createDevServices();
  return function DevApp() {
    return (
      <View className='flex-1'>
        <App services={services} />
        <DevPanel />
      </View>
    );
  };
}
