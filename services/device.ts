import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Share } from 'react-native';
import type { ColorScheme } from '~/lib/theme/palette';
import type { UnitSystem } from '~/lib/units';

interface CalendarPreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.prototype.getDay`. */
  firstWeekday: number;
}

export interface Device {
  createId: () => string;
  getCalendarPreferences: () => CalendarPreferences;
  getUnitSystem: () => UnitSystem;
  /** Themes the keyboard, pickers and other system views. */
  setColorScheme: (scheme: ColorScheme | 'system') => void;
  /** Opens the share sheet. It resolves alike whether the text is sent or not. */
  shareText: (message: string) => Promise<void>;
}

const MONDAY = 1;

export const nativeDevice: Device = {
  createId: () => randomUUID(),

  getCalendarPreferences() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      uses24HourClock: uses24hourClock ?? true,
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
    };
  },

  // British tide tables and forecasts are metric, so only `us` counts as imperial.
  getUnitSystem: () => (getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric'),

  setColorScheme: scheme => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),

  async shareText(message) {
    await Share.share({ message });
  },
};
