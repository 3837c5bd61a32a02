import { nativeDevice, type Device } from '~/services/device';
import { browserFiles } from './browserFiles';

const { hour12, locale } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

// Partial, because Firefox has no `getWeekInfo`.
const localeInfo: Partial<Intl.Locale> = new Intl.Locale(locale);

const calendarPreferences = {
  uses24HourClock: !hour12,
  // `firstDay` numbers Sunday as 7.
  firstWeekday: (localeInfo.getWeekInfo?.().firstDay ?? 1) % 7,
};

export const browserDevice: Device = {
  createId: nativeDevice.createId,
  getCalendarPreferences: () => calendarPreferences,
  getUnitSystem: () => (localeInfo.region === 'US' ? 'imperial' : 'metric'),
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
  shareText: content =>
    browserFiles.shareFile({
      name: 'message.txt',
      mimeType: 'text/plain',
      uti: 'public.plain-text',
      content,
    }),
};
