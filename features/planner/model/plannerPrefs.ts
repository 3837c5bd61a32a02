import { z } from 'zod';
import { LIGHTS, TIDE_SIZES, TIDE_STATES } from '~/features/conditions';
import { storedTripSchema } from './trip';

export const MAX_HOURS_FROM_TURN = 6;

const hoursFromTurnSchema = z.int().min(0).max(MAX_HOURS_FROM_TURN);

export const storedPrefsSchema = z.object({
  tideMode: z.enum(['any', 'state', 'aroundHW', 'aroundLW']).default('any'),
  tideState: z.enum(TIDE_STATES).default('flood'),
  hoursBefore: hoursFromTurnSchema.default(2),
  hoursAfter: hoursFromTurnSchema.default(2),
  light: z.enum(['any', ...LIGHTS]).default('any'),
  tideSize: z.enum(['any', ...TIDE_SIZES]).default('any'),
  showMoon: z.boolean().default(false),
  trip: storedTripSchema.nullable().default(null),
});

export type PlannerPrefs = z.infer<typeof storedPrefsSchema>;

/** The preferences that can rule an hour out. Each is switched off by the value `any`. */
export const CRITERIA = ['tideMode', 'light', 'tideSize'] as const;
export type Criterion = (typeof CRITERIA)[number];

export const CRITERION_LABELS: Record<Criterion, string> = {
  tideMode: 'Tide',
  light: 'Light',
  tideSize: 'Tide size',
};
