import { runServer } from '~/server/runServer';
import { createDevApp } from './devApp';

runServer((_config, logger) => createDevApp(logger));
