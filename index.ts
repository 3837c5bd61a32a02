import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '~/app/App';
import { readBuildConfig } from '~/services/buildConfig';
import { createNativeServices } from '~/services/createNativeServices';

const services = createNativeServices(readBuildConfig().backendUrl);

registerRootComponent(() => createElement(App, { services }));
