import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { parseJson } from '~/lib/parseJson';
import { readUrlParameters } from '../readUrlParameters';

const STORAGE_KEY = 'dev.panel';

/** Each is a row of the panel and a URL parameter. The first value is the default. */
export const DEV_CHOICES = {
  /** The store account. `restorable` has Plus, which this device learns of only by Restore. */
  tier: ['free', 'trial', 'plus', 'pending', 'grace', 'on-hold', 'lapsed', 'restorable'],
  renewal: ['on', 'cancelled'],
  storeAnswer: ['success', 'cancelled', 'pending', 'refused', 'unreachable'],
  network: ['online', 'offline', 'slow', 'failing'],
  location: ['granted', 'denied', 'slow'],
  weather: ['changeable', 'calm', 'fresh', 'gale', 'no-swell', 'down'],
} as const;

export type DevChoiceName = keyof typeof DEV_CHOICES;

export const DEV_CHOICE_NAMES = Object.keys(DEV_CHOICES) as DevChoiceName[];

export type DevSettings = { [Name in DevChoiceName]: (typeof DEV_CHOICES)[Name][number] } & {
  /** Added to the real time. The URL parameter `now` sets it from an ISO instant. */
  clockOffsetMs: number;
  /** The store stand-in's current period, and the `tier` that it was started for. */
  billingPeriod: { tier: string; endsAt: number } | null;
};

const devSettingsSchema = z.object({
  ...Object.fromEntries(
    DEV_CHOICE_NAMES.map(name => [name, z.enum(DEV_CHOICES[name]).catch(DEV_CHOICES[name][0])]),
  ),
  clockOffsetMs: z.number().catch(0),
  billingPeriod: z.object({ tier: z.string(), endsAt: z.number() }).nullable().catch(null),
}) as unknown as z.ZodType<DevSettings>;

export const useDevSettings = create(() => devSettingsSchema.parse({}));

/** URL parameters override the settings of the last run, which override the defaults. */
export async function loadDevSettings(): Promise<void> {
  const storedSettings = parseJson(await AsyncStorage.getItem(STORAGE_KEY), devSettingsSchema);
  const { now, ...parameters } = readUrlParameters();
  const clockSetting = now === undefined ? {} : { clockOffsetMs: Date.parse(now) - Date.now() };
  useDevSettings.subscribe(settings => {
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(console.warn);
  });
  useDevSettings.setState(
    devSettingsSchema.parse({ ...storedSettings, ...parameters, ...clockSetting }),
  );
}
