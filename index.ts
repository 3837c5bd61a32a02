import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '~/app/App';
import { createStoreBilling } from '~/services/billing/createStoreBilling';
import { readBuildConfig } from '~/services/buildConfig';
import { createNativeServices } from '~/services/createNativeServices';

const nativeServices = createNativeServices(readBuildConfig().backendUrl);
const services = { ...nativeServices, billing: createStoreBilling(nativeServices) };

registerRootComponent(() => createElement(App, { services }));
