import { createApp } from './app';
import { runServer } from './runServer';
import { createLiveServices } from './services';

runServer((config, logger) => createApp(createLiveServices(config, logger)));
