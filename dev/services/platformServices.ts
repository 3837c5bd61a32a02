import type { Services } from '~/services';

/** The services that differ between a browser and Expo Go. The rest are stand-ins on both. */
export type PlatformServices = Omit<Services, 'backend' | 'billing' | 'clock' | 'location'>;
