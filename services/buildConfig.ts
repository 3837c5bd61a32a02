import Constants from 'expo-constants';
import { z } from 'zod';

export const buildConfigSchema = z.object({
  backendUrl: z.string(),
  /** Mounting Android's map without a Google Maps key crashes the app. */
  hasAndroidMapKey: z.boolean(),
  /** Where "Share the app" sends people. */
  shareUrl: z.string().optional(),
});

export type BuildConfig = z.infer<typeof buildConfigSchema>;

/** The settings that the app config took from the environment at build time. */
export function readBuildConfig(): BuildConfig {
  return buildConfigSchema.parse(Constants.expoConfig?.extra);
}
