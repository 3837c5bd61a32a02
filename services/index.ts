import type { ComponentType } from 'react';
import type { KeyValueStorage } from '~/lib/persistence';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Device } from './device';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { SatelliteMapProps } from './map';
import type { NetworkMonitor } from './network';
import type { Pickers } from './pickers';
import type { ReminderService } from './reminders';

/** Everything outside the app. An entry point hands these to `<App>`. */
export interface Services {
  backend: Backend;
  billing: Billing;
  /** How much of `storage` cached replies may fill, in characters. */
  cacheBudgetChars: number;
  clock: Clock;
  device: Device;
  files: FileService;
  location: LocationService;
  network: NetworkMonitor;
  pickers: Pickers;
  reminders: ReminderService;
  /** `null` in an Android build that has no map key. */
  SatelliteMap: ComponentType<SatelliteMapProps> | null;
  storage: KeyValueStorage;
}
