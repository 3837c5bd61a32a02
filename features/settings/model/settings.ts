import { z } from 'zod';
import { instantSchema } from '~/contract';
import { COMFORT_LEVELS } from '~/features/conditions';
import { UNIT_SYSTEMS, WIND_UNITS } from '~/lib/units';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const storedSettingsSchema = z.object({
  comfort: z.enum(COMFORT_LEVELS).default('standard'),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
  windUnit: z.enum(WIND_UNITS).default('kn'),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  /** The last state of "Hide mark name", so that a second picture is as private as the first. */
  hidesSharedName: z.boolean().default(false),
  /** The last tier that the store reported. It holds while the store is unreachable. */
  plus: z.boolean().default(false),
  trialEndsAt: instantSchema.nullable().default(null),
  /** False once the trial or subscription has been cancelled. */
  willRenew: z.boolean().default(true),
});

export type Settings = z.infer<typeof storedSettingsSchema>;
